import { millisecondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip, ChipGroup } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { PickerField } from "@/components/PickerField";
import { Sheet } from "@/components/Sheet";
import { SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import {
  changeStart,
  createStartFromInstant,
  getStartDate,
  getStartTime,
} from "@/lib/dates/incidentStart";
import { pickDate, pickTime } from "@/stores/dialogStore";
import type { IncidentStart } from "@/types/entities";

const PRESET_OFFSETS_MIN = [0, 5, 15, 30];
const UNKNOWN_TIME_PICKER_VALUE = "12:00";

interface StartSheetProps {
  start: IncidentStart;
  error: string | undefined;
  onChange: (start: IncidentStart) => void;
  onClose: () => void;
}

function createPresetStart(offsetMin: number): IncidentStart {
  return createStartFromInstant(Date.now() - offsetMin * millisecondsInMinute);
}

export function StartSheet({ start, error, onChange, onClose }: StartSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const date = getStartDate(start);
  const time = getStartTime(start);

  function applyPreset(offsetMin: number): void {
    onChange(createPresetStart(offsetMin));
    onClose();
  }

  async function editDate(): Promise<void> {
    const title = t("incidentEditor.start.date");
    const pickedDate = await pickDate({ title, value: date, maximumDate: today });
    if (pickedDate !== null && pickedDate !== date) {
      onChange(changeStart(start, pickedDate, time));
    }
  }

  async function editTime(): Promise<void> {
    const title = t("incidentEditor.start.time");
    const pickedTime = await pickTime({ title, value: time ?? UNKNOWN_TIME_PICKER_VALUE });
    if (pickedTime !== null && pickedTime !== time) {
      onChange(changeStart(start, date, pickedTime));
    }
  }

  return (
    <Sheet
      title={t("incidentEditor.start.title")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <ChipGroup>
        {PRESET_OFFSETS_MIN.map((offsetMin) => (
          <Chip
            key={offsetMin}
            label={
              offsetMin === 0
                ? t("incidentEditor.start.now")
                : t("incidentEditor.start.minutesAgo", { count: offsetMin })
            }
            onPress={() => applyPreset(offsetMin)}
            style={styles.preset}
          />
        ))}
      </ChipGroup>
      <AppText variant="label" style={styles.customLabel}>
        {t("incidentEditor.start.custom")}
      </AppText>
      <View style={styles.fields}>
        <PickerField
          icon="calendar"
          label={t("incidentEditor.start.date")}
          value={formatter.formatRelativeDate(date)}
          onPress={editDate}
          style={styles.field}
        />
        <PickerField
          icon="clock"
          label={t("incidentEditor.start.time")}
          value={formatter.formatStartTime(start)}
          onPress={editTime}
          style={styles.field}
        />
      </View>
      <FieldError message={error} />
      {time !== null && (
        <Button
          isCompact
          variant="text"
          label={t("incidentEditor.start.clearTime")}
          onPress={() => onChange(changeStart(start, date, null))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  customLabel: { marginTop: SPACING.sm },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 160 },
  preset: { flexGrow: 1, flexBasis: "40%" },
});
