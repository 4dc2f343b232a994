import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { toDeviceDate } from "@/lib/dates/localDate";
import type {
  NotificationsAdapter,
  ReminderTap,
  ReminderTrigger,
} from "@/types/adapters/notifications";

const CHANNEL_ID = "reminder";

function toNativeTrigger(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  if (trigger.type === "date") {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: CHANNEL_ID,
      date: toDeviceDate(trigger.date, trigger.time),
    };
  }
  const [hour, minute] = trigger.time.split(":");
  return {
    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
    channelId: CHANNEL_ID,
    // expo-notifications numbers Sunday as 1.
    weekday: trigger.weekday + 1,
    hour: Number(hour),
    minute: Number(minute),
  };
}

function toReminderTap({ date, request }: Notifications.Notification): ReminderTap {
  // `date` is in seconds on iOS and in milliseconds on Android.
  const deliveredAt = Platform.OS === "ios" ? Math.round(date * 1000) : date;
  return { reminderId: request.identifier, deliveredAt };
}

export const notificationsAdapter: NotificationsAdapter = {
  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async scheduleReminder({ id, title, body, channelName, trigger }) {
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: toNativeTrigger(trigger),
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

  subscribeToTaps(listener) {
    // Without a handler, a reminder that fires in the foreground is discarded.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });

    const deliverTap = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener(toReminderTap(notification));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      deliverTap(launchResponse);
    }
    return () => subscription.remove();
  },
};
