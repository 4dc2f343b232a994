import { millisecondsInMinute } from "date-fns/constants";

import type { LocalDate, LocalTime, Timestamp } from "@/types/dates";
import type { IncidentStart } from "@/types/entities";

import { toDeviceDate } from "./localDate";

type OffsetInstant = Pick<IncidentStart, "startAt" | "utcOffsetMin">;

function getDeviceOffsetMin(instant: Date | Timestamp): number {
  // Subtraction avoids the -0 that negation yields in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

function toWallClockIso({ startAt, utcOffsetMin }: OffsetInstant): string {
  return new Date(startAt + utcOffsetMin * millisecondsInMinute).toISOString();
}

function createStartAtOffset(
  date: LocalDate,
  time: LocalTime | null,
  utcOffsetMin: number,
): IncidentStart {
  const startAt =
    Date.parse(`${date}T${time ?? "00:00"}:00Z`) - utcOffsetMin * millisecondsInMinute;
  return { startAt, utcOffsetMin, isTimeKnown: time !== null };
}

/** Calendar date where the incident happened, whatever the current device time zone. */
export function getStartDate(start: OffsetInstant): LocalDate {
  return toWallClockIso(start).slice(0, 10);
}

/** Wall-clock time where the incident happened; null when unknown. */
export function getStartTime(start: IncidentStart): LocalTime | null {
  return start.isTimeKnown ? toWallClockIso(start).slice(11, 16) : null;
}

export function createStartFromInstant(startAt: Timestamp): IncidentStart {
  return { startAt, utcOffsetMin: getDeviceOffsetMin(startAt), isTimeKnown: true };
}

/** Interprets `date` and `time` in the device time zone. A null `time` is unknown. */
export function createStartFromWallClock(date: LocalDate, time: LocalTime | null): IncidentStart {
  return createStartAtOffset(date, time, getDeviceOffsetMin(toDeviceDate(date, time ?? "00:00")));
}

/**
 * Applies an edited date and time. The stored offset is kept, unless `start` is in the device time
 * zone and the edit crosses one of that zone's DST transitions.
 */
export function changeStart(
  start: IncidentStart,
  date: LocalDate,
  time: LocalTime | null,
): IncidentStart {
  const editedStart = createStartAtOffset(date, time, start.utcOffsetMin);
  const crossesTransition =
    getDeviceOffsetMin(start.startAt) === start.utcOffsetMin &&
    getDeviceOffsetMin(editedStart.startAt) !== start.utcOffsetMin;
  return crossesTransition ? createStartFromWallClock(date, time) : editedStart;
}
