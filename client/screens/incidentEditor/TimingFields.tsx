import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

import { FieldError } from "@/components/FieldError";
import { PickerField } from "@/components/PickerField";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";

import { DurationSheet } from "./DurationSheet";
import type { IncidentControl } from "./formTypes";
import { StartSheet } from "./StartSheet";

// At a font scale of 1. The fields stack when they do not fit side by side.
const MIN_START_WIDTH = 156;
const MIN_DURATION_WIDTH = 122;

interface TimingFieldsProps extends Pick<ViewProps, "onLayout"> {
  control: IncidentControl;
  onStartChange: () => void;
}

/** The start and the duration, each of which opens a sheet of presets. */
export function TimingFields({
  control,
  onStartChange,
  onLayout,
}: TimingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<"start" | "duration" | null>(null);
  const {
    field: { value: start, onChange: setStart },
    formState: { errors },
  } = useController({ control, name: "start" });
  const {
    field: { value: durationMin, onChange: setDurationMin },
  } = useController({ control, name: "durationMin" });
  const startError = errors.start?.startAt?.message;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View onLayout={onLayout} style={styles.section}>
      <View style={styles.row}>
        <PickerField
          icon="calendar"
          label={t("incidentEditor.start.label")}
          value={formatter.formatStart(start)}
          isInvalid={startError !== undefined}
          onPress={() => setOpenSheet("start")}
          style={{ flexGrow: 1, flexBasis: MIN_START_WIDTH * fontScale, flexShrink: 1 }}
        />
        <PickerField
          icon="clock"
          label={t("incidentEditor.duration.label")}
          value={
            durationMin === null
              ? t("incidentEditor.duration.unknown")
              : formatter.formatDuration(durationMin)
          }
          onPress={() => setOpenSheet("duration")}
          style={{ flexGrow: 1, flexBasis: MIN_DURATION_WIDTH * fontScale, flexShrink: 1 }}
        />
      </View>
      <FieldError message={startError} />
      {openSheet === "start" && (
        <StartSheet
          start={start}
          error={startError}
          onChange={(nextStart) => {
            setStart(nextStart);
            onStartChange();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === "duration" && (
        <DurationSheet
          durationMin={durationMin}
          start={start}
          onChange={setDurationMin}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
