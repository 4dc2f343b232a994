import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { PermissionNotice } from "@/components/PermissionNotice";
import { PickerField } from "@/components/PickerField";
import { SwitchRow } from "@/components/SwitchRow";
import { useFormatter } from "@/contexts/LocaleContext";
import { useErrorToast } from "@/hooks/useErrorToast";
import { usePermission } from "@/hooks/usePermission";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { pickTime } from "@/stores/dialogStore";
import { useSettingsStore } from "@/stores/settingsStore";

export function ReminderCard(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const updateSettings = useUpdateSettings();
  const showErrorToast = useErrorToast();
  const permission = usePermission("notifications");
  const isRequested = useSettingsStore((settings) => settings.reminderOn);
  const time = useSettingsStore((settings) => settings.reminderTime);
  // The stored choice outlives a revoked permission, so the reminder resumes once it is granted.
  const isRevoked = isRequested && permission.status !== undefined && !permission.isGranted;
  const isOn = isRequested && !isRevoked;

  async function changeReminder(shouldRemind: boolean): Promise<void> {
    updateSettings({ reminderOn: shouldRemind && (await permission.requestAccess()) });
  }

  async function changeTime(): Promise<void> {
    const reminderTime = await pickTime({ title: t("reminder.time"), value: time });
    if (reminderTime !== null) {
      updateSettings({ reminderTime });
    }
  }

  return (
    <Card icon="bell" title={t("reminder.title")}>
      <SwitchRow
        label={t("reminder.switchLabel", { time: formatTime(time) })}
        description={t("reminder.switchDescription")}
        isOn={isOn}
        onChange={(shouldRemind) => changeReminder(shouldRemind).catch(showErrorToast)}
      />
      {isOn && (
        <PickerField
          icon="clock"
          label={t("reminder.time")}
          value={formatTime(time)}
          onPress={changeTime}
        />
      )}
      {(permission.isDenied || isRevoked) && <PermissionNotice kind="notifications" />}
    </Card>
  );
}
