import { createReminderReconciler } from "@/lib/reminders/createReminderReconciler";

import { createFakeNotifications } from "../../fakes/notifications";

const CONDITIONS = { isEnabled: true, time: "20:00", today: "2026-06-10", isTodayLogged: false };
const TEXT = { title: "Title", body: "Body", channelName: "Channel" };

let notifications;
let reconcileReminders;

beforeEach(() => {
  notifications = createFakeNotifications();
  reconcileReminders = createReminderReconciler(notifications);
});

const listScheduledTimes = () =>
  [...notifications.scheduledReminders.values()].map(({ trigger }) => trigger.time);

it("leaves only the last plan after overlapping calls", async () => {
  await Promise.all([
    reconcileReminders(CONDITIONS, TEXT),
    reconcileReminders({ ...CONDITIONS, time: "18:15" }, TEXT),
  ]);

  expect(listScheduledTimes()).toEqual(Array(7).fill("18:15"));
});

it("schedules nothing when the plan is unchanged", async () => {
  await reconcileReminders(CONDITIONS, TEXT);
  const scheduleReminder = jest.spyOn(notifications, "scheduleReminder");

  await reconcileReminders(CONDITIONS, TEXT);

  expect(scheduleReminder).not.toHaveBeenCalled();
});

it("schedules the reminders of an earlier launch again", async () => {
  await reconcileReminders(CONDITIONS, TEXT);
  const scheduleReminder = jest.spyOn(notifications, "scheduleReminder");

  await createReminderReconciler(notifications)(CONDITIONS, TEXT);

  expect(scheduleReminder).toHaveBeenCalledTimes(7);
});

it("completes the plan on the call after a failure", async () => {
  jest.spyOn(notifications, "scheduleReminder").mockRejectedValueOnce(new Error("Alarm refused"));
  await expect(reconcileReminders(CONDITIONS, TEXT)).rejects.toThrow("Alarm refused");

  await reconcileReminders(CONDITIONS, TEXT);

  expect(listScheduledTimes()).toEqual(Array(7).fill("20:00"));
});
