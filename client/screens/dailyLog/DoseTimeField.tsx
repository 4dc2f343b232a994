import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { PickerField } from "@/components/PickerField";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { toLocalTime } from "@/lib/dates/localDate";
import { pickTime } from "@/stores/dialogStore";
import type { MedicationDose } from "@/types/entities";

export function DoseTimeField({ control }: { control: Control<MedicationDose> }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    field: { value: time, onChange },
  } = useController({ control, name: "time" });

  async function openTimePicker(): Promise<void> {
    Keyboard.dismiss();
    const pickedTime = await pickTime({
      title: t("dailyLog.doseSheet.timePickerTitle"),
      value: time ?? toLocalTime(Date.now()),
    });
    if (pickedTime !== null) {
      onChange(pickedTime);
    }
  }

  return (
    <PickerField
      icon="clock"
      label={t("dailyLog.doseSheet.time")}
      value={time === null ? t("dailyLog.doseSheet.timeNotSet") : formatter.formatTime(time)}
      onPress={openTimePicker}
      onClear={time === null ? undefined : () => onChange(null)}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm },
});
