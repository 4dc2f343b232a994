import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerField } from "@/components/PickerField";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { pickDate } from "@/stores/dialogStore";
import type { InterventionInput } from "@/types/repositories/interventions";

export function DateField({ control }: { control: Control<InterventionInput> }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: "date" });
  const label = t("interventions.editor.date");

  async function editDate(): Promise<void> {
    const date = await pickDate({ title: label, value: field.value, maximumDate: today });
    if (date !== null) {
      field.onChange(date);
    }
  }

  return (
    <PickerField
      icon="calendar"
      label={label}
      value={formatter.formatLongDate(field.value)}
      error={fieldState.error?.message}
      onPress={editDate}
    />
  );
}
