import type { Settings } from "@/types/settings";

import { FALLBACK_REGION } from "./regions";

export const DEFAULT_SETTINGS: Settings = {
  region: FALLBACK_REGION,
  theme: "system",
  reminderOn: false,
  reminderTime: "19:30",
  appLockOn: false,
  lastBackupAt: null,
  backupPromptDismissedAt: null,
  senderName: "",
};
