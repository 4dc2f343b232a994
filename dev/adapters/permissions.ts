import type {
  PermissionKind,
  PermissionsAdapter,
  PermissionStatus,
} from "@/types/adapters/permissions";

import { lifecycleEvents } from "../simulator/deviceEvents";
import { getDeviceState, updateDeviceState } from "../simulator/deviceState";
import { requestConfirmation } from "../views/requestConfirmation";

async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
  const { deniedPermissions, grantedPermissions, hasLimitedContacts } = getDeviceState();
  if (deniedPermissions.includes(kind)) {
    return "denied";
  }
  if (!grantedPermissions.includes(kind)) {
    return "undetermined";
  }
  return kind === "contacts" && hasLimitedContacts ? "limited" : "granted";
}

function grantPermissions(kinds: PermissionKind[]): void {
  updateDeviceState({ grantedPermissions: [...getDeviceState().grantedPermissions, ...kinds] });
}

export const permissions: PermissionsAdapter = {
  getStatus,
  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    if ((await getStatus(kind)) === "undetermined") {
      grantPermissions([kind]);
    }
    return getStatus(kind);
  },
  async openSettings(): Promise<void> {
    lifecycleEvents.emitEvent("background");
    const isAllowed = await requestConfirmation({
      title: "Phone settings",
      message: "Give Ebbnote the permissions that are switched off?",
      confirmLabel: "Allow all",
    });
    if (isAllowed) {
      grantPermissions(getDeviceState().deniedPermissions);
      updateDeviceState({ deniedPermissions: [] });
    }
    lifecycleEvents.emitEvent("active");
  },
};
