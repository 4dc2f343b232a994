import { countDays, isDateInRange } from "@/lib/dates/localDate";
import { sumBy } from "@/lib/sumBy";
import type { LoggedDay, PeriodSummary } from "@/types/comparisons";
import type { DateRange, LocalDate } from "@/types/dates";

// Below this coverage, logging only the days with incidents would inflate the rate.
const MIN_COVERAGE = 0.75;

/** Without `firstLoggedDate`, `loggedDays` must be the individual's whole history, oldest first. */
export function summarizePeriod(
  loggedDays: readonly Pick<LoggedDay, "date" | "incidentCount">[],
  dateRange: DateRange,
  today: LocalDate,
  firstLoggedDate: LocalDate | null = loggedDays[0]?.date ?? null,
): PeriodSummary {
  const days = loggedDays.filter(({ date }) => isDateInRange(date, dateRange) && date <= today);
  const incidentCount = sumBy(days, (day) => day.incidentCount);
  const dayCount = countObservableDays(dateRange, firstLoggedDate, today);
  const hasCoverage = dayCount > 0 && days.length >= MIN_COVERAGE * dayCount;
  return {
    dateRange,
    dayCount,
    loggedDayCount: days.length,
    incidentCount,
    incidentDayCount: days.filter((day) => day.incidentCount > 0).length,
    incidentsPerLoggedDay: hasCoverage ? incidentCount / days.length : null,
  };
}

/** Days of `dateRange` before `firstLoggedDate` or after `today` do not count against coverage. */
function countObservableDays(
  dateRange: DateRange,
  firstLoggedDate: LocalDate | null,
  today: LocalDate,
): number {
  if (firstLoggedDate === null) return 0;
  const startDate = dateRange.startDate > firstLoggedDate ? dateRange.startDate : firstLoggedDate;
  const endDate = dateRange.endDate < today ? dateRange.endDate : today;
  return Math.max(0, countDays({ startDate, endDate }));
}
