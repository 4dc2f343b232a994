import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import type { DateRange, LocalDate, LocalTime, Timestamp } from "@/types/dates";

/** A Sunday without a DST transition in any time zone, for formatting a bare weekday or time. */
export const REFERENCE_SUNDAY: LocalDate = "2023-01-01";

/** Calendar date of `instant` in the device time zone. */
export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Wall-clock time of `instant` in the device time zone. */
export function toLocalTime(instant: Date | Timestamp): LocalTime {
  return lightFormat(instant, "HH:mm");
}

/** Instant of `date` and `time` in the device time zone. Noon exists on every DST transition day. */
export function toDeviceDate(date: LocalDate, time: LocalTime = "12:00"): Date {
  return parseISO(`${date}T${time}`);
}

export function getToday(): LocalDate {
  return toLocalDate(Date.now());
}

/** Days since 1970-01-01. Date-only ISO strings parse as UTC, so no time zone affects it. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function countDays({ startDate, endDate }: DateRange): number {
  return toEpochDay(endDate) - toEpochDay(startDate) + 1;
}

export function listDates(dateRange: DateRange): LocalDate[] {
  const firstDay = toEpochDay(dateRange.startDate);
  return Array.from({ length: countDays(dateRange) }, (_, index) => fromEpochDay(firstDay + index));
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}
