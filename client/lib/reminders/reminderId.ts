import { getWeekStart, toLocalDate } from "@/lib/dates/localDate";
import type { ReminderTap, ReminderTrigger } from "@/types/adapters/notifications";
import type { LocalDate } from "@/types/dates";

const SEPARATOR = "_";

/** Encodes the whole trigger, so two reminders with equal IDs fire at the same times. */
export function createReminderId(trigger: ReminderTrigger): string {
  const day = trigger.type === "date" ? trigger.date : trigger.weekday;
  return [trigger.type, day, trigger.time].join(SEPARATOR);
}

/** The date that a reminder was due, even when Android delivered it after midnight. */
export function resolveReminderDate({ reminderId, deliveredAt }: ReminderTap): LocalDate {
  const [type, day] = reminderId.split(SEPARATOR);
  const deliveryDate = toLocalDate(deliveredAt);
  if (day === undefined) {
    return deliveryDate;
  }
  return type === "date" ? day : getWeekStart(deliveryDate, Number(day));
}
