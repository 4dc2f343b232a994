import type { NotificationsAdapter, ReminderRequest } from "@/types/adapters/notifications";

import { reminderTapEvents } from "../simulator/deviceEvents";
import { getDeviceState, updateDeviceState } from "../simulator/deviceState";

function listOtherReminders(excludedId: string): ReminderRequest[] {
  return getDeviceState().scheduledReminders.filter(({ id }) => id !== excludedId);
}

export const notifications: NotificationsAdapter = {
  listScheduledIds: async () => getDeviceState().scheduledReminders.map(({ id }) => id),
  scheduleReminder: async (request) =>
    updateDeviceState({ scheduledReminders: [...listOtherReminders(request.id), request] }),
  cancelReminder: async (id) => updateDeviceState({ scheduledReminders: listOtherReminders(id) }),
  subscribeToTaps: reminderTapEvents.addListener,
};
