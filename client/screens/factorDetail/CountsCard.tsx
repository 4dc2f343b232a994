import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { BarHeading } from "@/components/charts/BarHeading";
import { ShareBar } from "@/components/charts/ShareBar";
import { useFormatter } from "@/contexts/LocaleContext";
import { describeGroupCounts } from "@/lib/statistics/describeComparisons";
import { formatRate } from "@/lib/statistics/formatNumbers";
import type { FactorComparison, GroupCounts } from "@/types/comparisons";

const GROUPS = ["exposed", "unexposed"] as const;

function computeRate({ incidentCount, dayCount }: GroupCounts): number {
  return incidentCount / dayCount;
}

/** Draws rates only for a tested comparison, because bars from a few days would suggest a pattern. */
export function CountsCard({ comparison }: { comparison: FactorComparison }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { factor, state, dateRange, totalCounts, retainedCounts } = comparison;
  const isCompared = state !== "insufficientData" && dateRange !== null;
  const counts = isCompared ? retainedCounts : totalCounts;

  function renderGroup(group: (typeof GROUPS)[number]): ReactElement {
    const label = t("comparisons.detail.group", {
      name: t(`comparisons.factors.${factor}.${group}`),
    });
    const countsText = describeGroupCounts(t, counts[group]);
    if (!("estimate" in comparison)) {
      return <BarHeading key={group} label={label} value={countsText} />;
    }
    const rate = computeRate(counts[group]);
    return (
      <ShareBar
        key={group}
        label={label}
        value={t("comparisons.detail.rate", { rate: formatRate(rate) })}
        fraction={rate / Math.max(computeRate(counts.exposed), computeRate(counts.unexposed))}
        caption={countsText}
      />
    );
  }

  return (
    <Card
      icon="bar-chart-2"
      title={t("comparisons.detail.countsTitle")}
      description={
        isCompared
          ? t("comparisons.detail.comparedDays", { dates: formatter.formatDateRange(dateRange) })
          : t("comparisons.detail.allDays")
      }
    >
      {GROUPS.map(renderGroup)}
    </Card>
  );
}
