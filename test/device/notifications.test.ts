import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notificationsAdapter } from "@/device/notifications";
import type { ReminderRequest } from "@/types/adapters/notifications";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/src/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/src/Notifications.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const remove = jest.fn();
const DELIVERED_AT = Date.parse("2027-01-22T19:30:00Z");

const request: ReminderRequest = {
  id: "weekly-0",
  title: "Ebbnote",
  body: "How was today?",
  channelName: "Daily reminder",
  trigger: { type: "weekly", weekday: 0, time: "08:05" },
};

const response = {
  notification: {
    date: Platform.OS === "ios" ? DELIVERED_AT / 1000 : DELIVERED_AT,
    request: { identifier: "weekly-5" },
  },
} as Notifications.NotificationResponse;

const getScheduledRequest = () => library.scheduleNotificationAsync.mock.lastCall?.[0];

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
});

it("schedules the text under the request ID", async () => {
  await notificationsAdapter.scheduleReminder(request);

  expect(getScheduledRequest()).toMatchObject({
    identifier: "weekly-0",
    content: { title: "Ebbnote", body: "How was today?" },
  });
});

it("numbers Sunday as 1 in a weekly trigger", async () => {
  await notificationsAdapter.scheduleReminder(request);

  expect(getScheduledRequest()?.trigger).toEqual({
    type: "weekly",
    channelId: "reminder",
    weekday: 1,
    hour: 8,
    minute: 5,
  });
});

it("builds a date trigger from wall-clock fields on a DST transition day", async () => {
  await notificationsAdapter.scheduleReminder({
    ...request,
    trigger: { type: "date", date: "2027-03-28", time: "19:30" },
  });

  expect(getScheduledRequest()?.trigger).toEqual({
    type: "date",
    channelId: "reminder",
    date: new Date("2027-03-28T19:30:00+01:00"),
  });
});

it("creates the channel on Android only", async () => {
  await notificationsAdapter.scheduleReminder(request);

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === "android"
      ? [["reminder", expect.objectContaining({ name: "Daily reminder" })]]
      : [],
  );
});

it("lists the scheduled IDs", async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([response.notification.request]);

  expect(await notificationsAdapter.listScheduledIds()).toEqual(["weekly-5"]);
});

it("cancels a reminder by ID", async () => {
  await notificationsAdapter.cancelReminder("weekly-0");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("weekly-0");
});

it("delivers a tap with its delivery time in milliseconds", () => {
  const listener = jest.fn();
  notificationsAdapter.subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener).toHaveBeenCalledWith({ reminderId: "weekly-5", deliveredAt: DELIVERED_AT });
});

it("delivers the launch tap once", () => {
  library.getLastNotificationResponse.mockReturnValue(response);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  notificationsAdapter.subscribeToTaps(listener);
  notificationsAdapter.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("shows a reminder that fires in the foreground", async () => {
  notificationsAdapter.subscribeToTaps(jest.fn());
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(response.notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

it("removes its listener on unsubscribe", () => {
  const unsubscribe = notificationsAdapter.subscribeToTaps(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
