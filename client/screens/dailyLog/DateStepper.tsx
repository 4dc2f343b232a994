import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { addDays, getWeekday } from "@/lib/dates/localDate";
import { pickDate } from "@/stores/dialogStore";
import type { LocalDate } from "@/types/dates";

interface DateStepperProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateStepper({ date, onChange }: DateStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const dayName =
    date === today ? t("common.today") : formatter.formatWeekday(getWeekday(date), "short");
  const label = `${dayName}, ${formatter.formatShortDate(date)}`;

  async function openDatePicker(): Promise<void> {
    const pickedDate = await pickDate({
      title: t("dailyLog.chooseDay"),
      value: date < today ? date : today,
      maximumDate: today,
    });
    if (pickedDate !== null) {
      onChange(pickedDate);
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t("dailyLog.previousDay")}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Chip
        icon="calendar"
        label={label}
        aria-label={t("dailyLog.dateButton", { date: label })}
        onPress={openDatePicker}
        style={styles.date}
      />
      <IconButton
        icon="chevron-right"
        label={t("dailyLog.nextDay")}
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  // minWidth keeps the arrows in one position as the label changes.
  date: { minWidth: 200, flexShrink: 1 },
});
