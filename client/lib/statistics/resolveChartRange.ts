import { addDays, getWeekStart } from "@/lib/dates/localDate";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import type { DateRange, DateRangeSelection, LocalDate } from "@/types/dates";

/** Like `resolveDateRange`, but a week preset covers calendar weeks, the current one included. */
export function resolveChartRange(
  selection: DateRangeSelection,
  today: LocalDate,
  loggedRange: DateRange | null,
  firstWeekday: number,
): DateRange {
  const dateRange = resolveDateRange(selection, today, loggedRange);
  return selection === "4weeks" || selection === "8weeks"
    ? { ...dateRange, startDate: getWeekStart(addDays(dateRange.startDate, 6), firstWeekday) }
    : dateRange;
}
