import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { describeEstimate, getGroupNames } from "@/lib/statistics/describeComparisons";
import type { FactorComparison, RateRatioEstimate } from "@/types/comparisons";

interface EstimateCardProps {
  comparison: Extract<FactorComparison, { estimate: RateRatioEstimate }>;
}

export function EstimateCard({ comparison }: EstimateCardProps): ReactElement {
  const { t } = useTranslation();
  const [estimate, intervalCaveat] = describeEstimate(t, comparison);
  return (
    <Card icon="clipboard" title={t("comparisons.detail.estimateTitle")}>
      <AppText variant="bodySmall" weight="medium">
        {estimate}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t("comparisons.detail.estimateDescription", getGroupNames(t, comparison.factor))}
      </AppText>
      {intervalCaveat !== undefined && <Notice message={intervalCaveat} />}
      {comparison.state === "pattern" && <Notice message={t("comparisons.detail.selectionBias")} />}
    </Card>
  );
}
