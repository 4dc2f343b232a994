import { toDeviceDate } from "@/lib/dates/localDate";
import { createReminderId, resolveReminderDate } from "@/lib/reminders/reminderId";

import { setTimeZone } from "../../support/timeZone";

const SUNDAY = "2026-06-07";
const WEEKLY_TRIGGER = { type: "weekly", weekday: 0, time: "23:50" };
const DATE_TRIGGER = { type: "date", date: SUNDAY, time: "23:50" };

const resolveDelivery = (trigger, date, time) =>
  resolveReminderDate({
    reminderId: createReminderId(trigger),
    deliveredAt: toDeviceDate(date, time).getTime(),
  });

it.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "resolves the local date of delivery in %s",
  (timeZone) => {
    setTimeZone(timeZone);

    expect(resolveDelivery(WEEKLY_TRIGGER, SUNDAY, "23:50")).toBe(SUNDAY);
  },
);

it.each([WEEKLY_TRIGGER, DATE_TRIGGER])(
  "resolves the due date of a $type reminder delivered after midnight",
  (trigger) => {
    expect(resolveDelivery(trigger, "2026-06-08", "00:05")).toBe(SUNDAY);
  },
);
