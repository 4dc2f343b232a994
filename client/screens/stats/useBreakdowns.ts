import type { UseQueryResult } from "@tanstack/react-query";

import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { loadDurationBreakdown, loadSeverityBreakdown } from "@/lib/statistics/loadFigures";
import type { CategoryKind } from "@/types/entities";
import type {
  CategoryBreakdown,
  CategoryDurationCount,
  CategorySeverityCount,
  StatisticsFilter,
} from "@/types/statistics";

export function useSeverityBreakdown(
  filter: StatisticsFilter,
  kind: CategoryKind,
): UseQueryResult<CategoryBreakdown<CategorySeverityCount>> {
  return useRepositoryQuery(["severityBreakdown", filter, kind], (repositories) =>
    loadSeverityBreakdown(repositories, filter, kind),
  );
}

export function useDurationBreakdown(
  filter: StatisticsFilter,
  kind: CategoryKind,
): UseQueryResult<CategoryBreakdown<CategoryDurationCount>> {
  return useRepositoryQuery(
    ["durationBreakdown", filter, kind],
    (repositories) => loadDurationBreakdown(repositories, filter, kind),
    { shouldKeepPreviousData: true },
  );
}
