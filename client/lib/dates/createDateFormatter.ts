import { format } from "date-fns/format";

import { REGION_CONVENTIONS } from "@/constants/regions";
import type { DateRange, LocalDate, LocalTime } from "@/types/dates";
import type { Region } from "@/types/settings";

import { addDays, REFERENCE_SUNDAY, toDeviceDate } from "./localDate";

/** Examples show region GB. */
export interface DateFormatter {
  /** "22 Jan" */
  formatDayMonth(date: LocalDate): string;
  /** "22 Jan 2027" */
  formatDate(date: LocalDate): string;
  /** "22 Jan", with the year when it is not the current one. */
  formatShortDate(date: LocalDate): string;
  /** "Friday 22 January", with the year when it is not the current one. */
  formatLongDate(date: LocalDate): string;
  /** "22/01/2027" */
  formatNumericDate(date: LocalDate): string;
  /** "January 2027" */
  formatMonth(date: LocalDate): string;
  /** "Jan 2027" */
  formatShortMonth(date: LocalDate): string;
  /** "4 Jan – 22 Jan 2027" */
  formatDateRange(dateRange: DateRange): string;
  /** `weekday` 0 is Sunday: "S", "Sun" or "Sunday". */
  formatWeekday(weekday: number, width: keyof typeof WEEKDAY_PATTERNS): string;
  /** "15:20" */
  formatTime(time: LocalTime): string;
}

const WEEKDAY_PATTERNS = { narrow: "EEEEE", short: "EEE", long: "EEEE" };
const NUMERIC_PATTERNS = {
  dayFirst: "dd/MM/yyyy",
  monthFirst: "MM/dd/yyyy",
  yearFirst: "yyyy-MM-dd",
};

export function createDateFormatter(region: Region, today: LocalDate): DateFormatter {
  const { isMonthNameFirst, is24Hour, numericDateOrder } = REGION_CONVENTIONS[region];
  const dayMonthPattern = isMonthNameFirst ? "MMM d" : "d MMM";
  const longDatePattern = isMonthNameFirst ? "EEEE, MMMM d" : "EEEE d MMMM";
  const yearPattern = isMonthNameFirst ? ", yyyy" : " yyyy";

  const applyPattern = (date: LocalDate, pattern: string): string =>
    format(toDeviceDate(date), pattern);
  const formatWithDifferingYear = (date: LocalDate, pattern: string, other: LocalDate): string =>
    applyPattern(date, date.slice(0, 4) === other.slice(0, 4) ? pattern : pattern + yearPattern);
  const formatDate = (date: LocalDate): string => applyPattern(date, dayMonthPattern + yearPattern);

  return {
    formatDate,
    formatDayMonth: (date) => applyPattern(date, dayMonthPattern),
    formatShortDate: (date) => formatWithDifferingYear(date, dayMonthPattern, today),
    formatLongDate: (date) => formatWithDifferingYear(date, longDatePattern, today),
    formatNumericDate: (date) => applyPattern(date, NUMERIC_PATTERNS[numericDateOrder]),
    formatMonth: (date) => applyPattern(date, "MMMM yyyy"),
    formatShortMonth: (date) => applyPattern(date, "MMM yyyy"),
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(endDate)
        : `${formatWithDifferingYear(startDate, dayMonthPattern, endDate)} – ${formatDate(endDate)}`,
    formatWeekday: (weekday, width) =>
      applyPattern(addDays(REFERENCE_SUNDAY, weekday), WEEKDAY_PATTERNS[width]),
    formatTime: (time) =>
      is24Hour ? time : format(toDeviceDate(REFERENCE_SUNDAY, time), "h:mm aaa"),
  };
}
