import type { LocalDate, LocalTime, Timestamp } from "../dates";
import type { Unsubscribe } from "./system";

/** `weekday` 0 is Sunday. */
export type ReminderTrigger =
  | { type: "weekly"; weekday: number; time: LocalTime }
  | { type: "date"; date: LocalDate; time: LocalTime };

export interface ReminderRequest {
  id: string;
  title: string;
  body: string;
  /** Name of the Android notification channel. */
  channelName: string;
  trigger: ReminderTrigger;
}

export interface ReminderTap {
  reminderId: string;
  deliveredAt: Timestamp;
}

export interface NotificationsAdapter {
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled reminder of the same ID. */
  scheduleReminder(request: ReminderRequest): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Also delivers, once, the tap that launched the app. */
  subscribeToTaps(listener: (tap: ReminderTap) => void): Unsubscribe;
}
