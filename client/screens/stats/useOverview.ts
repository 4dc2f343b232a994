import type { UseQueryResult } from "@tanstack/react-query";

import type { CategoryFilter } from "@/components/CategoryFilterSheet";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useRegionConventions, useToday } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { loadOverview } from "@/lib/statistics/loadFigures";
import { resolveChartRange } from "@/lib/statistics/resolveChartRange";
import type { DateRangeSelection } from "@/types/dates";
import type { Overview } from "@/types/statistics";

export function useOverview(
  rangeSelection: DateRangeSelection,
  categoryFilter: CategoryFilter,
): UseQueryResult<Overview> {
  const { id: individualId } = useCurrentIndividual();
  const today = useToday();
  const { firstWeekday } = useRegionConventions();
  return useRepositoryQuery(
    ["statsOverview", individualId, rangeSelection, categoryFilter, today, firstWeekday],
    async (repositories) => {
      const loggedRange =
        rangeSelection === "all"
          ? await repositories.individuals.getLoggedRange(individualId)
          : null;
      const dateRange = resolveChartRange(rangeSelection, today, loggedRange, firstWeekday);
      return loadOverview(repositories, { ...categoryFilter, individualId, dateRange }, today);
    },
    { shouldKeepPreviousData: true },
  );
}
