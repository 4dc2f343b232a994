import type { PermissionKind } from "@/types/adapters/permissions";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { deviceStore, updateDeviceState } from "../simulator/deviceState";
import { PERMISSION_KINDS } from "../simulator/previewOptions";

const DEVICE_SWITCHES = [
  ["isDiskFull", "Full disk"],
  ["hasPasscode", "Passcode"],
  ["hasLimitedContacts", "Limit contacts"],
  ["hasMailAccount", "Mail account"],
] as const;

const PERMISSION_LABELS: Record<PermissionKind, string> = {
  camera: "Camera",
  microphone: "Microphone",
  photos: "Photos",
  photoSaving: "Saving photos",
  contacts: "Contacts",
  notifications: "Notifications",
};

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label>
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
      {label}
    </label>
  );
}

export function DeviceSwitches(): ReactElement {
  const deviceState = useStore(deviceStore);
  return (
    <div className="panel-switches">
      {DEVICE_SWITCHES.map(([key, label]) => (
        <Switch
          key={key}
          label={label}
          isOn={deviceState[key]}
          onChange={(isOn) => updateDeviceState({ [key]: isOn })}
        />
      ))}
    </div>
  );
}

export function PermissionSwitches(): ReactElement {
  const { deniedPermissions } = useStore(deviceStore);

  function setDenied(kind: PermissionKind, isDenied: boolean): void {
    const otherKinds = deniedPermissions.filter((deniedKind) => deniedKind !== kind);
    updateDeviceState({ deniedPermissions: isDenied ? [...otherKinds, kind] : otherKinds });
  }

  return (
    <div className="panel-switches">
      {PERMISSION_KINDS.map((kind) => (
        <Switch
          key={kind}
          label={PERMISSION_LABELS[kind]}
          isOn={deniedPermissions.includes(kind)}
          onChange={(isDenied) => setDenied(kind, isDenied)}
        />
      ))}
    </div>
  );
}
