import type { UseQueryResult } from "@tanstack/react-query";

import type { CategoryFilter } from "@/components/CategoryFilterSheet";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useToday } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import { loadOverview } from "@/lib/statistics/loadFigures";
import type { DateRangeSelection } from "@/types/dates";
import type { Overview } from "@/types/statistics";

export function useOverview(
  rangeSelection: DateRangeSelection,
  categoryFilter: CategoryFilter,
): UseQueryResult<Overview> {
  const { id: individualId } = useCurrentIndividual();
  const today = useToday();
  return useRepositoryQuery(
    ["statsOverview", individualId, rangeSelection, categoryFilter, today],
    async (repositories) => {
      const loggedRange =
        rangeSelection === "all"
          ? await repositories.individuals.getLoggedRange(individualId)
          : null;
      const dateRange = resolveDateRange(rangeSelection, today, loggedRange);
      return loadOverview(repositories, { ...categoryFilter, individualId, dateRange }, today);
    },
    { shouldKeepPreviousData: true },
  );
}
