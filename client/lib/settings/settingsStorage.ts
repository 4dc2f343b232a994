import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { REGIONS } from "@/constants/regions";
import { DEFAULT_SETTINGS } from "@/constants/settings";
import { localTimeSchema } from "@/lib/validation/common";
import type { Adapters } from "@/types/adapters";
import type { Region, Settings } from "@/types/settings";

export const SETTINGS_KEY = "settings";

/** An invalid field falls back to its default without affecting the other fields. */
export function parseSettings(value: unknown, defaultRegion: Region): Settings {
  const defaults = { ...DEFAULT_SETTINGS, region: defaultRegion };
  return z
    .object({
      region: z.enum(REGIONS).catch(defaults.region),
      theme: z.enum(["system", "light", "dark"]).catch(defaults.theme),
      reminderOn: z.boolean().catch(defaults.reminderOn),
      reminderTime: localTimeSchema.catch(defaults.reminderTime),
      appLockOn: z.boolean().catch(defaults.appLockOn),
      lastBackupAt: z.number().nullable().catch(defaults.lastBackupAt),
      backupPromptDismissedAt: z.number().nullable().catch(defaults.backupPromptDismissedAt),
      senderName: z.string().max(MAX_NAME_LENGTH).catch(defaults.senderName),
    })
    .catch(defaults)
    .parse(value);
}

/** Never rejects: unreadable settings fall back to the defaults. */
export async function readSettings({ keyValue, locale }: Adapters): Promise<Settings> {
  const regionCode = locale.getRegionCode();
  const defaultRegion = REGIONS.find((region) => region === regionCode) ?? DEFAULT_SETTINGS.region;
  const storedValue: unknown = await keyValue
    .getItem(SETTINGS_KEY)
    .then((json) => JSON.parse(json ?? "null"))
    .catch(() => null);
  return parseSettings(storedValue, defaultRegion);
}

export function writeSettings({ keyValue }: Adapters, settings: Settings): Promise<void> {
  return keyValue.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
