import { getWeekday } from "@/lib/dates/localDate";
import type { ReminderTrigger } from "@/types/adapters/notifications";

/** The times at which `triggers` fire on `date`. */
export function listFiringTimes(triggers: ReminderTrigger[], date: string) {
  return triggers
    .filter((trigger) =>
      trigger.type === "date" ? trigger.date === date : trigger.weekday === getWeekday(date),
    )
    .map(({ time }) => time);
}
