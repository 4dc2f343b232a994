import { createTaskQueue } from "@/lib/createTaskQueue";
import type { NotificationsAdapter, ReminderRequest } from "@/types/adapters/notifications";

import { planReminders, type ReminderConditions } from "./planReminders";
import { createReminderId } from "./reminderId";

type ReminderText = Pick<ReminderRequest, "title" | "body" | "channelName">;

type ReconcileReminders = (conditions: ReminderConditions, text: ReminderText) => Promise<void>;

/** Returns a function that makes the scheduled reminders match the plan. Calls run in order. */
export function createReminderReconciler(notifications: NotificationsAdapter): ReconcileReminders {
  // A reminder from an earlier process is scheduled again: Android still lists an alarm that a
  // force-stop cancelled, and the time zone may have changed.
  const idsScheduledSinceLaunch = new Set<string>();
  const enqueueTask = createTaskQueue();

  async function applyPlan(conditions: ReminderConditions, text: ReminderText): Promise<void> {
    const scheduledIds = await notifications.listScheduledIds();
    const plannedTriggers = new Map(
      planReminders(conditions, Date.now()).map((trigger) => [createReminderId(trigger), trigger]),
    );
    for (const id of scheduledIds) {
      if (!plannedTriggers.has(id)) {
        await notifications.cancelReminder(id);
      }
    }
    for (const [id, trigger] of plannedTriggers) {
      if (!scheduledIds.includes(id) || !idsScheduledSinceLaunch.has(id)) {
        await notifications.scheduleReminder({ id, trigger, ...text });
        idsScheduledSinceLaunch.add(id);
      }
    }
  }

  return (conditions, text) => enqueueTask(() => applyPlan(conditions, text));
}
