import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { describeFactorRequirement } from "@/lib/statistics/describeComparisons";
import type { Factor, FactorRequirement } from "@/types/comparisons";

interface RequirementsCardProps {
  factor: Factor;
  requirements: FactorRequirement[];
}

export function RequirementsCard({ factor, requirements }: RequirementsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="check-circle" title={t("comparisons.detail.requirementsTitle")}>
      {requirements.map((requirement) => (
        <ProgressBar
          key={requirement.kind}
          label={describeFactorRequirement(t, factor, requirement)}
          fraction={requirement.actualCount / requirement.requiredCount}
        />
      ))}
      <Notice message={t("comparisons.detail.requirementsDescription")} />
    </Card>
  );
}
