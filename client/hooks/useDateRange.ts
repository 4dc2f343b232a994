import { useToday } from "@/contexts/LocaleContext";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import type { DateRange, DateRangeSelection } from "@/types/dates";

import { useRepositoryQuery } from "./useRepositoryQuery";

/**
 * Resolves `selection` for one individual, or for all when `individualId` is omitted. Undefined only
 * while the bounds of the `all` preset load.
 */
export function useDateRange(
  selection: DateRangeSelection,
  individualId?: string,
): DateRange | undefined {
  const today = useToday();
  const { data: loggedRange } = useRepositoryQuery(
    ["loggedRange", individualId],
    ({ individuals }) => individuals.getLoggedRange(individualId),
  );
  if (selection === "all" && loggedRange === undefined) {
    return undefined;
  }
  return resolveDateRange(selection, today, loggedRange ?? null);
}
