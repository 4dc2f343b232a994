import { countDays, isDateInRange } from "@/lib/dates/localDate";
import { sumBy } from "@/lib/sumBy";
import type { DailyRate, LoggedDay, PeriodSummary } from "@/types/comparisons";
import type { DateRange, LocalDate } from "@/types/dates";

// Below this coverage, logging only the days with incidents would inflate the rate.
const MIN_COVERAGE = 0.75;

interface DailyRateInput extends Pick<DailyRate, "incidentCount" | "loggedDayCount"> {
  dateRange: DateRange;
  /** The individual's first logged day overall; null when there is none. */
  firstLoggedDate: LocalDate | null;
  today: LocalDate;
}

/** Days of `dateRange` before `firstLoggedDate` or after `today` do not count against coverage. */
export function computeDailyRate(input: DailyRateInput): DailyRate {
  const { incidentCount, loggedDayCount } = input;
  const dayCount = countObservableDays(input);
  const hasCoverage = dayCount > 0 && loggedDayCount >= MIN_COVERAGE * dayCount;
  return {
    dayCount,
    loggedDayCount,
    incidentCount,
    incidentsPerLoggedDay: hasCoverage ? incidentCount / loggedDayCount : null,
  };
}

/** Without `firstLoggedDate`, `loggedDays` must be the individual's whole history, oldest first. */
export function summarizePeriod(
  loggedDays: readonly Pick<LoggedDay, "date" | "incidentCount">[],
  dateRange: DateRange,
  today: LocalDate,
  firstLoggedDate: LocalDate | null = loggedDays[0]?.date ?? null,
): PeriodSummary {
  const days = loggedDays.filter(({ date }) => isDateInRange(date, dateRange) && date <= today);
  return {
    dateRange,
    incidentDayCount: days.filter(({ incidentCount }) => incidentCount > 0).length,
    ...computeDailyRate({
      incidentCount: sumBy(days, ({ incidentCount }) => incidentCount),
      loggedDayCount: days.length,
      dateRange,
      firstLoggedDate,
      today,
    }),
  };
}

function countObservableDays({ dateRange, firstLoggedDate, today }: DailyRateInput): number {
  if (firstLoggedDate === null) return 0;
  const startDate = dateRange.startDate > firstLoggedDate ? dateRange.startDate : firstLoggedDate;
  const endDate = dateRange.endDate < today ? dateRange.endDate : today;
  return Math.max(0, countDays({ startDate, endDate }));
}
