import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChartMark } from "@/components/charts/ChartMark";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { formatPercentage } from "@/lib/statistics/formatNumbers";
import type { CategoryBreakdown, CategoryCount, StatisticsFilter } from "@/types/statistics";

interface CategoryMarkProps {
  filter: StatisticsFilter;
  breakdown: CategoryBreakdown;
  row: CategoryCount;
  /** Appended to the text equivalent. */
  detail?: string;
  children: ReactNode;
}

/** Opens the incidents of one row of `breakdown`. */
export function CategoryMark({
  filter,
  breakdown: { kind, totalCount },
  row: { category, incidentCount },
  detail,
  children,
}: CategoryMarkProps): ReactElement {
  const { t } = useTranslation();
  const openIncidentList = useOpenIncidentList(filter);
  const figures = [
    t("common.incidentCount", { count: incidentCount }),
    formatPercentage(incidentCount, totalCount),
    detail,
  ];
  return (
    <ChartMark
      label={`${category.label}: ${figures.filter(Boolean).join(", ")}`}
      incidentCount={incidentCount}
      onPress={() =>
        openIncidentList(category.label, { requiredCategoryIds: { [kind]: category.id } })
      }
    >
      {children}
    </ChartMark>
  );
}
