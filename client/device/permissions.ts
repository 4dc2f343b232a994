import type { PermissionResponse } from "expo";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  PermissionKind,
  PermissionsAdapter,
  PermissionStatus,
} from "@/types/adapters/permissions";

import { loadCamera, loadContacts, loadMediaLibrary } from "./lazyModules";

type NativeResponse = PermissionResponse & { accessPrivileges?: "all" | "limited" | "none" };
type Operation = "get" | "request";

const IS_WRITE_ONLY = true;

const NATIVE_CALLS: Record<PermissionKind, Record<Operation, () => Promise<NativeResponse>>> = {
  camera: {
    get: () => loadCamera().Camera.getCameraPermissionsAsync(),
    request: () => loadCamera().Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    get: () => loadCamera().Camera.getMicrophonePermissionsAsync(),
    request: () => loadCamera().Camera.requestMicrophonePermissionsAsync(),
  },
  photos: {
    get: () => ImagePicker.getMediaLibraryPermissionsAsync(),
    request: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
  },
  photoSaving: {
    get: () => loadMediaLibrary().getPermissionsAsync(IS_WRITE_ONLY),
    request: () => loadMediaLibrary().requestPermissionsAsync(IS_WRITE_ONLY),
  },
  contacts: {
    get: () => loadContacts().getPermissionsAsync(),
    request: () => loadContacts().requestPermissionsAsync(),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    request: () =>
      Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      }),
  },
};

const kindsDeniedSinceLaunch = new Set<PermissionKind>();

async function resolveStatus(
  kind: PermissionKind,
  operation: Operation,
): Promise<PermissionStatus> {
  // From Android 11 (API level 30), adding to the media store needs no permission.
  if (kind === "photoSaving" && Platform.OS === "android" && Platform.Version >= 30) {
    return "granted";
  }
  const { granted, accessPrivileges, canAskAgain } = await NATIVE_CALLS[kind][operation]();
  if (granted) {
    return accessPrivileges === "limited" ? "limited" : "granted";
  }
  // Android's own status is "denied" for an expired one-time grant and for notifications that were
  // never requested. Both can still show the system prompt.
  return canAskAgain && !kindsDeniedSinceLaunch.has(kind) ? "undetermined" : "denied";
}

export const permissionsAdapter: PermissionsAdapter = {
  getStatus: (kind) => resolveStatus(kind, "get"),

  async requestPermission(kind) {
    // On Android even a redundant request can pause the activity, which engages the app lock.
    for (const operation of ["get", "request"] as const) {
      const status = await resolveStatus(kind, operation);
      if (status === "granted" || status === "limited") {
        return status;
      }
    }
    kindsDeniedSinceLaunch.add(kind);
    return "denied";
  },

  openSettings: () => openSettings(),
};
