import { create } from "zustand";

import { DEFAULT_SETTINGS } from "@/constants/settings";
import type { Settings } from "@/types/settings";

/** Loaded at startup. Write through `useUpdateSettings`, which persists the change. */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
