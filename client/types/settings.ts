import type { LocalTime, Timestamp } from "./dates";

export type Region = "US" | "GB" | "CA" | "AU" | "NZ" | "IE" | "ZA" | "IN";

export type Spelling = "en-GB" | "en-US" | "en-CA";

export type PaperSize = "A4" | "Letter";

export type ThemeSetting = "system" | "light" | "dark";

export interface Settings {
  region: Region;
  theme: ThemeSetting;
  reminderOn: boolean;
  reminderTime: LocalTime;
  appLockOn: boolean;
  /** Time of the last verified backup. */
  lastBackupAt: Timestamp | null;
  backupPromptDismissedAt: Timestamp | null;
  /** Sender name written into files for other caregivers. */
  senderName: string;
}
