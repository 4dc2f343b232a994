import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import { loadOverview } from "@/lib/statistics/loadFigures";
import type { PeriodSummary } from "@/types/comparisons";
import type { DateRangeSelection } from "@/types/dates";

export function useReportPeriod(
  individualId: string,
  rangeSelection: DateRangeSelection,
): UseQueryResult<PeriodSummary> {
  const today = useToday();
  return useRepositoryQuery(
    ["reportPeriod", individualId, rangeSelection, today],
    async (repositories) => {
      const loggedRange = await repositories.individuals.getLoggedRange(individualId);
      const dateRange = resolveDateRange(rangeSelection, today, loggedRange);
      return (await loadOverview(repositories, { individualId, dateRange }, today)).period;
    },
  );
}
