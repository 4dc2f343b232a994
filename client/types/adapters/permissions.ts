export type PermissionKind =
  "camera" | "microphone" | "photos" | "photoSaving" | "contacts" | "notifications";

/** `limited` grants access to a user-selected subset of photos or contacts. */
export type PermissionStatus = "undetermined" | "granted" | "limited" | "denied";

export interface PermissionsAdapter {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
