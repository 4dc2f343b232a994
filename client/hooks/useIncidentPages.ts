import type { IncidentFilter, IncidentListItem, IncidentSort } from "@/types/incidentQuery";

import { type PagedQuery, usePagedQuery } from "./usePagedQuery";
import { useRepositoryQuery } from "./useRepositoryQuery";

export function useIncidentPages(
  filter: IncidentFilter,
  sort: IncidentSort,
): PagedQuery<IncidentListItem> {
  return usePagedQuery(["incidentPages", filter, sort], ({ incidents }, page) =>
    incidents.listIncidents(filter, sort, page),
  );
}

/** Undefined until the first read; keeps the previous count while a changed `filter` loads. */
export function useIncidentCount(filter: IncidentFilter): number | undefined {
  return useRepositoryQuery(
    ["incidentCount", filter],
    ({ incidents }) => incidents.countIncidents(filter),
    { shouldKeepPreviousData: true },
  ).data;
}
