import { minutesInDay } from "date-fns/constants";

import { fromMinuteOfDay } from "@/lib/dates/minuteOfDay";
import type { LocalTime } from "@/types/dates";

import { normalizeCell } from "./normalizeCell";

export type DayPeriod = "am" | "pm";

interface ClockTime {
  minuteOfDay: number;
  /** `unmarked` is an hour from 1 to 12 without am, pm or a leading zero. */
  notation: "12hour" | "24hour" | "unmarked";
}

export interface TimeCell {
  start: ClockTime;
  /** Set for a range such as "10:15-10:30". */
  end: ClockTime | null;
}

const MAX_CELL_LENGTH = 60;
const HALF_DAY_MIN = minutesInDay / 2;
const FIRST_DAYTIME_MIN = 7 * 60;

const CLOCK_TIME =
  /^(\d\d?)(?: ?[:.h]? ?([0-5]\d)(?:[:.][0-5]\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|(h|hrs?|o['’]?clock))?$/;
const DAY_FRACTION = /^0[.,]\d{3,}$/;
const APPROXIMATION = /^(['~]|about|approx\.?|around|at) ?/;
// The wall-clock time is what Ebbnote records, so a zone suffix is discarded.
const TIME_ZONE = / ?((gmt|utc) ?[+-][\d:]+|\+\d\d:?\d\d|\b(gmt|[a-z]{1,2}[sd]t))$/;
const NEGATIVE_OFFSET = /(:\d\d:\d\d) ?-\d\d:?\d\d$/;
const RANGE_SEPARATOR = / ?(?:[-–—]|to|until) ?/;

function computeModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

function parseClockTime(text: string): ClockTime | null {
  if (DAY_FRACTION.test(text)) {
    const minuteOfDay = Math.round(Number(text.replace(",", ".")) * minutesInDay);
    return { minuteOfDay: Math.min(minuteOfDay, minutesInDay - 1), notation: "24hour" };
  }
  const clockText = text
    .replace(/^(12 ?)?(noon|midday)$/, "12pm")
    .replace(/^(12 ?)?midnight$/, "12am");
  const [, hourText, minuteText, period, suffix] = CLOCK_TIME.exec(clockText) ?? [];
  const hour = Number(hourText);
  const isBareNumber = !minuteText && !period && !suffix;
  if (hourText === undefined || isBareNumber || hour > 23 || (period === "a" && hour > 12)) {
    return null;
  }
  const minuteOfDay = hour * 60 + Number(minuteText ?? 0);
  if (period) {
    return {
      minuteOfDay: (minuteOfDay % HALF_DAY_MIN) + (period === "p" ? HALF_DAY_MIN : 0),
      notation: "12hour",
    };
  }
  return { minuteOfDay, notation: hour > 12 || hourText.startsWith("0") ? "24hour" : "unmarked" };
}

/** Minutes until the next occurrence of `end`. */
export function countMinutesBetween(start: ClockTime, end: ClockTime): number {
  const isPeriodUnknown = start.notation === "unmarked" || end.notation === "unmarked";
  return computeModulo(
    end.minuteOfDay - start.minuteOfDay,
    isPeriodUnknown ? HALF_DAY_MIN : minutesInDay,
  );
}

/** Null when the cell is neither a time nor a range of times. */
export function parseTimeCell(cell: string): TimeCell | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = normalizeCell(cell)
    .replace(APPROXIMATION, "")
    .replace(TIME_ZONE, "")
    .replace(NEGATIVE_OFFSET, "$1");
  const [start, end, ...otherTimes] = text.split(RANGE_SEPARATOR).map(parseClockTime);
  if (!start || end === null || otherTimes.length > 0) {
    return null;
  }
  if (start.notation === "unmarked" && end?.notation === "12hour") {
    const minuteOfDay = computeModulo(
      end.minuteOfDay - countMinutesBetween(start, end),
      minutesInDay,
    );
    return { start: { minuteOfDay, notation: "12hour" }, end };
  }
  return { start, end: end ?? null };
}

/** True for a time such as "2:15", which on a 12-hour sheet usually means the afternoon. */
export function isPeriodAmbiguous({ minuteOfDay, notation }: ClockTime): boolean {
  return notation === "unmarked" && minuteOfDay < FIRST_DAYTIME_MIN;
}

export function formatClockTime(time: ClockTime, dayPeriod: DayPeriod = "am"): LocalTime {
  const offsetMin = dayPeriod === "pm" && isPeriodAmbiguous(time) ? HALF_DAY_MIN : 0;
  return fromMinuteOfDay(time.minuteOfDay + offsetMin);
}
