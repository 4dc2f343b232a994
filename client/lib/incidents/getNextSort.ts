import type { IncidentSort, IncidentSortColumn } from "@/types/incidentQuery";

const INITIAL_DIRECTIONS: Record<IncidentSortColumn, IncidentSort["direction"]> = {
  date: "descending",
  severity: "descending",
  location: "ascending",
  precipitators: "ascending",
  duration: "descending",
};

/** Reverses `sort` when `column` is already its column; otherwise uses the column's initial direction. */
export function getNextSort(sort: IncidentSort, column: IncidentSortColumn): IncidentSort {
  if (column !== sort.column) {
    return { column, direction: INITIAL_DIRECTIONS[column] };
  }
  return { column, direction: sort.direction === "ascending" ? "descending" : "ascending" };
}
