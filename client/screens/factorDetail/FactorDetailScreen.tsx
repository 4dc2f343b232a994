import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useFormatter } from "@/contexts/LocaleContext";
import { useFactorComparisons } from "@/hooks/useComparisons";
import { describeCoOccurrence } from "@/lib/statistics/describeComparisons";
import type { FactorComparison } from "@/types/comparisons";
import type { StackScreenProps } from "@/types/routes";

import { CountsCard } from "./CountsCard";
import { EstimateCard } from "./EstimateCard";
import { OutcomeHeader } from "./OutcomeHeader";
import { RequirementsCard } from "./RequirementsCard";

function FactorDetail({ comparison }: { comparison: FactorComparison }): ReactElement {
  const { t } = useTranslation();
  const coOccurrence = describeCoOccurrence(t, useFormatter(), comparison);
  const { exposed, unexposed } = comparison.totalCounts;
  // tabIndex lets a keyboard scroll content that has no focusable control.
  return (
    <ScrollContent tabIndex={0}>
      <OutcomeHeader comparison={comparison} />
      {coOccurrence !== null && <Notice icon="link" message={coOccurrence} />}
      {exposed.dayCount + unexposed.dayCount > 0 && <CountsCard comparison={comparison} />}
      {comparison.state === "insufficientData" && (
        <RequirementsCard factor={comparison.factor} requirements={comparison.unmetRequirements} />
      )}
      {"estimate" in comparison && <EstimateCard comparison={comparison} />}
      <Card
        icon="help-circle"
        title={t("comparisons.detail.methodTitle")}
        description={t("comparisons.detail.method")}
      />
    </ScrollContent>
  );
}

export function FactorDetailScreen({ route }: StackScreenProps<"FactorDetail">): ReactElement {
  const { t } = useTranslation();
  const { individualId, factor } = route.params;
  const comparisonsQuery = useFactorComparisons(individualId);
  return (
    <Screen title={t(`comparisons.factors.${factor}.title`)}>
      <QueryView query={comparisonsQuery}>
        {(comparisons) => {
          const comparison = comparisons.find((candidate) => candidate.factor === factor);
          return comparison && <FactorDetail comparison={comparison} />;
        }}
      </QueryView>
    </Screen>
  );
}
