import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { IndividualPickerSheet } from "@/components/IndividualPickerSheet";
import { useFormatter } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useErrorToast } from "@/hooks/useErrorToast";
import { resolveReminderDate } from "@/lib/reminders/reminderId";
import { cancelDialog } from "@/stores/dialogStore";
import type { ReminderTap } from "@/types/adapters/notifications";
import type { LocalDate } from "@/types/dates";
import type { Individual } from "@/types/entities";

import { useReminderSchedule } from "./useReminderSchedule";

interface PickerRequest {
  date: LocalDate;
  individuals: Individual[];
}

/** Schedules the daily reminder, and opens the daily log of a reminder that the user taps. */
export function ReminderHost(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const { adapters, repositories } = useServices();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const [pickerRequest, setPickerRequest] = useState<PickerRequest | null>(null);
  useReminderSchedule();

  function openDailyLog(individualId: string, date: LocalDate): void {
    setPickerRequest(null);
    navigation.navigate("Individual", { individualId, screen: "DailyLog", params: { date } });
  }

  const handleTap = useEffectEvent((tap: ReminderTap) => {
    cancelDialog();
    const date = resolveReminderDate(tap);
    repositories.individuals.listIndividuals().then((individuals) => {
      if (individuals.length > 1) {
        setPickerRequest({ date, individuals });
      } else if (individuals[0]) {
        openDailyLog(individuals[0].id, date);
      }
    }, showErrorToast);
  });
  useEffect(() => adapters.notifications.subscribeToTaps((tap) => handleTap(tap)), [adapters]);

  return (
    pickerRequest && (
      <IndividualPickerSheet
        title={t("reminder.pickerTitle")}
        description={formatLongDate(pickerRequest.date)}
        individuals={pickerRequest.individuals}
        onSelect={({ id }) => openDailyLog(id, pickerRequest.date)}
        onClose={() => setPickerRequest(null)}
      />
    )
  );
}
