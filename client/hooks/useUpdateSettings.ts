import { useAdapters } from "@/contexts/ServicesContext";
import { writeSettings } from "@/lib/settings/settingsStorage";
import { useSettingsStore } from "@/stores/settingsStore";
import type { Settings } from "@/types/settings";

import { useErrorToast } from "./useErrorToast";

/** Returns a function that applies changes at once and reverts them when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const adapters = useAdapters();
  const showErrorToast = useErrorToast();
  return (changes) => {
    const previousSettings = useSettingsStore.getState();
    useSettingsStore.setState(changes);
    writeSettings(adapters, useSettingsStore.getState()).catch((error: unknown) => {
      useSettingsStore.setState(previousSettings);
      showErrorToast(error);
    });
  };
}
