import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CollapsibleList } from "@/components/charts/CollapsibleList";
import { ShareBar } from "@/components/charts/ShareBar";
import { useFormatter } from "@/contexts/LocaleContext";
import { formatShare } from "@/lib/statistics/describeFigures";
import type {
  CategoryBreakdown,
  CategoryDurationCount,
  StatisticsFilter,
} from "@/types/statistics";

import { CategoryMark } from "./CategoryMark";

interface CategoryCountListProps {
  filter: StatisticsFilter;
  breakdown: CategoryBreakdown<CategoryDurationCount>;
  collapsedRowCount?: number;
}

export function CategoryCountList({
  filter,
  breakdown,
  collapsedRowCount,
}: CategoryCountListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, rows, totalCount } = breakdown;

  function renderRow(row: CategoryDurationCount): ReactElement {
    const { category, incidentCount, medianDurationMin } = row;
    const duration =
      medianDurationMin === null || kind === "resolution"
        ? undefined
        : t("stats.medianDuration", {
            duration: formatter.formatDuration(medianDurationMin).toLowerCase(),
          });
    return (
      <CategoryMark
        key={category.id}
        filter={filter}
        breakdown={breakdown}
        row={row}
        detail={duration}
      >
        <ShareBar
          label={category.label}
          value={formatShare(t, incidentCount, totalCount)}
          fraction={incidentCount / totalCount}
          caption={duration}
        />
      </CategoryMark>
    );
  }

  return (
    <CollapsibleList collapsedRowCount={collapsedRowCount}>{rows.map(renderRow)}</CollapsibleList>
  );
}
