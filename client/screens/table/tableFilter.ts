import type { CategoryFilter } from "@/components/CategoryFilterSheet";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import type { DateRangeSelection, LocalDate } from "@/types/dates";
import type { Severity } from "@/types/entities";
import type { IncidentFilter } from "@/types/incidentQuery";

export interface TableFilter {
  rangeSelection: DateRangeSelection;
  severities: Severity[];
  categoryFilter: CategoryFilter;
  isMissingDetails: boolean;
}

export const EMPTY_TABLE_FILTER: TableFilter = {
  rangeSelection: "all",
  severities: [],
  categoryFilter: {},
  isMissingDetails: false,
};

export const INITIAL_TABLE_FILTER: TableFilter = {
  ...EMPTY_TABLE_FILTER,
  rangeSelection: "30days",
};

export function toIncidentFilter(
  { rangeSelection, severities, categoryFilter, isMissingDetails }: TableFilter,
  individualId: string,
  today: LocalDate,
): IncidentFilter {
  const dateRange =
    rangeSelection === "all" ? undefined : resolveDateRange(rangeSelection, today, null);
  return { individualId, dateRange, severities, isMissingDetails, ...categoryFilter };
}
