import type {
  NotificationsAdapter,
  ReminderRequest,
  ReminderTap,
} from "@/types/adapters/notifications";

import { createEventSource } from "./eventSource";

export function createFakeNotifications() {
  const scheduledReminders = new Map<string, ReminderRequest>();
  const taps = createEventSource<ReminderTap>();
  const adapter: NotificationsAdapter = {
    listScheduledIds: async () => [...scheduledReminders.keys()],
    scheduleReminder: async (request) => void scheduledReminders.set(request.id, request),
    cancelReminder: async (id) => void scheduledReminders.delete(id),
    subscribeToTaps: taps.addListener,
  };
  return { ...adapter, scheduledReminders, emitTap: taps.emitEvent };
}
