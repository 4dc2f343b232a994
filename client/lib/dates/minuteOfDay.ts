import { minutesInHour } from "date-fns/constants";

import type { LocalTime } from "@/types/dates";

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
