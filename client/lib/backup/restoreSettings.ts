import { parseSettings, readSettings, writeSettings } from "@/lib/settings/settingsStorage";
import type { Adapters } from "@/types/adapters";
import type { BackupManifest } from "@/types/backup";
import type { Settings } from "@/types/settings";

const CONSENT_SETTINGS = ["reminderOn", "appLockOn"] as const;

export type ConsentSetting = (typeof CONSENT_SETTINGS)[number];

interface RestoredSettings {
  settings: Settings;
  /** On in the backup, but off until the user enables them on this device. */
  skippedSettings: ConsentSetting[];
}

/** Applies the settings of a full backup. Never prompts, and never disables a local setting. */
export async function restoreSettings(
  adapters: Adapters,
  manifest: BackupManifest,
): Promise<RestoredSettings> {
  const local = await readSettings(adapters);
  const incoming = parseSettings(manifest.settings, local.region);
  const hasPermission = (await adapters.permissions.getStatus("notifications")) === "granted";
  const settings: Settings = {
    ...incoming,
    reminderOn: local.reminderOn || (incoming.reminderOn && hasPermission),
    appLockOn: local.appLockOn,
    lastBackupAt: manifest.createdAt,
    backupPromptDismissedAt: null,
  };
  await writeSettings(adapters, settings);
  return {
    settings,
    skippedSettings: CONSENT_SETTINGS.filter((name) => incoming[name] && !settings[name]),
  };
}
