import { getMonthRange } from "@/lib/dates/getMonthRange";
import { addDays, countDays, getWeekStart, isDateInRange } from "@/lib/dates/localDate";
import type { LoggedDay } from "@/types/comparisons";
import type { DateRange, LocalDate } from "@/types/dates";
import type { Intervention } from "@/types/entities";
import type { Trend, TrendBucket, TrendUnit } from "@/types/statistics";

const DAYS_PER_LEAP_YEAR = 366;
const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

export interface PhaseLine {
  intervention: Intervention;
  /** Start of the intervention's date, as a fraction of the width of equally wide buckets. */
  position: number;
}

/** The shortest unit whose bars stay legible across a phone screen. */
export function selectTrendUnit(dateRange: DateRange): TrendUnit {
  const yearCount = countDays(dateRange) / DAYS_PER_LEAP_YEAR;
  if (yearCount <= 1) return "week";
  if (yearCount <= 3) return "month";
  return yearCount <= 9 ? "quarter" : "year";
}

function getUnitRange(date: LocalDate, unit: TrendUnit, firstWeekday: number): DateRange {
  if (unit === "week") {
    const startDate = getWeekStart(date, firstWeekday);
    return { startDate, endDate: addDays(startDate, 6) };
  }
  const startOffset = -(new Date(date).getUTCMonth() % MONTH_COUNTS[unit]);
  return {
    startDate: getMonthRange(date, startOffset).startDate,
    endDate: getMonthRange(date, startOffset + MONTH_COUNTS[unit] - 1).endDate,
  };
}

/** `loggedDays` must be oldest first. Those outside `dateRange` are ignored. */
export function buildTrend(
  loggedDays: readonly Pick<LoggedDay, "date" | "incidentCount">[],
  dateRange: DateRange,
  firstWeekday: number,
  unit: TrendUnit = selectTrendUnit(dateRange),
): Trend {
  const days = loggedDays.filter(({ date }) => isDateInRange(date, dateRange));
  const buckets: TrendBucket[] = [];
  let dayIndex = 0;
  let { startDate } = dateRange;
  while (startDate <= dateRange.endDate) {
    const unitRange = getUnitRange(startDate, unit, firstWeekday);
    const endDate = unitRange.endDate < dateRange.endDate ? unitRange.endDate : dateRange.endDate;
    const bucket = {
      dateRange: { startDate, endDate },
      isPartial: startDate !== unitRange.startDate || endDate !== unitRange.endDate,
      loggedDayCount: 0,
      incidentCount: 0,
    };
    for (let day = days[dayIndex]; day && day.date <= endDate; day = days[dayIndex]) {
      bucket.loggedDayCount += 1;
      bucket.incidentCount += day.incidentCount;
      dayIndex += 1;
    }
    buckets.push(bucket);
    startDate = addDays(endDate, 1);
  }
  return { unit, buckets };
}

/** Omits the interventions dated outside `buckets`. */
export function listPhaseLines(
  buckets: readonly TrendBucket[],
  interventions: readonly Intervention[],
): PhaseLine[] {
  return buckets.flatMap(({ dateRange }, bucketIndex) =>
    interventions
      .filter(({ date }) => isDateInRange(date, dateRange))
      .map((intervention) => {
        const dayIndex = countDays({ ...dateRange, endDate: intervention.date }) - 1;
        const position = (bucketIndex + dayIndex / countDays(dateRange)) / buckets.length;
        return { intervention, position };
      }),
  );
}
