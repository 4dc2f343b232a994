import type { ReminderRequest } from "@/types/adapters/notifications";
import type { PermissionKind } from "@/types/adapters/permissions";
import type { MailMessage } from "@/types/adapters/sharing";
import { createStore } from "zustand";

import type { DeviceSwitches } from "./previewOptions";

const STORAGE_KEY = "preview.deviceState";

/** What a phone's operating system would store outside the app. */
export interface DeviceState extends DeviceSwitches {
  grantedPermissions: PermissionKind[];
  scheduledReminders: ReminderRequest[];
  composedMail: MailMessage[];
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  deniedPermissions: [],
  hasLimitedContacts: false,
  isDiskFull: false,
  hasPasscode: true,
  hasMailAccount: true,
  databaseFailure: "none",
  fontScale: 1,
  grantedPermissions: [],
  scheduledReminders: [],
  composedMail: [],
};

function readStoredState(): DeviceState {
  return { ...INITIAL_DEVICE_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") };
}

export const deviceStore = createStore(readStoredState);

export function getDeviceState(): DeviceState {
  return deviceStore.getState();
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  deviceStore.setState(changes);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(getDeviceState()));
}

// The panel and the app run in separate documents; each receives the other's writes here.
window.addEventListener("storage", () => deviceStore.setState(readStoredState()));
