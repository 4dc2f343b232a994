import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "@/contexts/LocaleContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { usePermission } from "@/hooks/usePermission";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { createReminderReconciler } from "@/lib/reminders/createReminderReconciler";
import { useSettingsStore } from "@/stores/settingsStore";
import { showToast } from "@/stores/toastStore";

/** Keeps the scheduled reminders current. Call it once, outside any screen. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const [reconcileReminders] = useState(() => createReminderReconciler(notifications));
  const today = useToday();
  const isReminderOn = useSettingsStore((settings) => settings.reminderOn);
  const time = useSettingsStore((settings) => settings.reminderTime);
  const permission = usePermission("notifications");
  const { data: isTodayLogged = false, isLoading } = useRepositoryQuery(
    ["isDateLogged", today],
    ({ incidents }) => incidents.isDateLogged(today),
    { isEnabled: isReminderOn },
  );
  const isEnabled = isReminderOn && permission.isGranted;
  const isReady = permission.status !== undefined && !isLoading;

  function updateSchedule(): void {
    if (!isReady) {
      return;
    }
    const text = t("reminder.notification", { returnObjects: true });
    reconcileReminders({ isEnabled, time, today, isTodayLogged }, text).catch((error: unknown) => {
      console.warn(`reconcileReminders failed with isEnabled ${isEnabled}`, error);
      if (isEnabled) {
        showToast({ tone: "error", message: t("reminder.scheduleFailed") });
      }
    });
  }

  const handleChange = useEffectEvent(updateSchedule);
  useEffect(() => handleChange(), [isReady, isEnabled, time, today, isTodayLogged]);
  useForegroundEffect(updateSchedule);
}
