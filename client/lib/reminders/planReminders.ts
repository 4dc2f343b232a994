import { addDays, getWeekday, toDeviceDate } from "@/lib/dates/localDate";
import type { ReminderTrigger } from "@/types/adapters/notifications";
import type { LocalDate, LocalTime, Timestamp } from "@/types/dates";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const REPLACEMENT_WEEK_COUNT = 8;

export interface ReminderConditions {
  isEnabled: boolean;
  time: LocalTime;
  today: LocalDate;
  isTodayLogged: boolean;
}

/**
 * Weekly triggers keep firing while the app stays closed, but cannot skip an occurrence. To skip
 * today, its weekday is replaced by single dates until the next reconciliation restores it.
 */
export function planReminders(
  { isEnabled, time, today, isTodayLogged }: ReminderConditions,
  now: Timestamp,
): ReminderTrigger[] {
  if (!isEnabled) {
    return [];
  }
  const shouldSkipToday = isTodayLogged && now < toDeviceDate(today, time).getTime();
  return WEEKDAYS.flatMap((weekday): ReminderTrigger[] =>
    shouldSkipToday && weekday === getWeekday(today)
      ? Array.from({ length: REPLACEMENT_WEEK_COUNT }, (_, index) => ({
          type: "date",
          date: addDays(today, 7 * (index + 1)),
          time,
        }))
      : [{ type: "weekly", weekday, time }],
  );
}
