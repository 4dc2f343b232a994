import type {
  PermissionKind,
  PermissionsAdapter,
  PermissionStatus,
} from "@/types/adapters/permissions";

/** A permission absent from `statuses` is undetermined, and a request grants it. */
export function createFakePermissions() {
  const statuses: Partial<Record<PermissionKind, PermissionStatus>> = {};
  const adapter = {
    getStatus: async (kind) => statuses[kind] ?? "undetermined",
    requestPermission: jest.fn(async (kind: PermissionKind) => (statuses[kind] ??= "granted")),
    openSettings: jest.fn(async () => undefined),
  } satisfies PermissionsAdapter;
  return { ...adapter, statuses };
}
