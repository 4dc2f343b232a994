import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { Button } from "@/components/Button";
import { Chip, ChipGroup } from "@/components/Chip";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { MAX_DURATION_MIN } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { durationTextSchema } from "@/lib/validation/incident";
import type { IncidentStart } from "@/types/entities";

const PRESET_DURATIONS_MIN = [0, 2, 5, 10, 15, 20, 30, 60];

const formSchema = z.object({ durationMin: durationTextSchema });

interface DurationSheetProps {
  durationMin: number | null;
  start: IncidentStart;
  onChange: (durationMin: number | null) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function DurationSheet({
  durationMin,
  start,
  onChange,
  onClose,
}: DurationSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [elapsedMin] = useState(() => differenceInMinutes(Date.now(), start.startAt));
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { durationMin: String(durationMin ?? "") },
  });

  function applyDuration(nextDurationMin: number | null): void {
    onChange(nextDurationMin);
    onClose();
  }

  const submitForm = handleSubmit((values) => applyDuration(values.durationMin));
  // Dismissing the sheet keeps a valid typed value.
  const dismissSheet = handleSubmit((values) => applyDuration(values.durationMin), onClose);

  return (
    <Sheet
      title={t("incidentEditor.duration.title")}
      onClose={() => dismissSheet()}
      footer={<Button label={t("common.done")} onPress={submitForm} />}
    >
      {start.isTimeKnown && elapsedMin > 0 && elapsedMin <= MAX_DURATION_MIN && (
        <Chip
          icon="clock"
          label={t("incidentEditor.duration.untilNow", {
            duration: formatter.formatDuration(elapsedMin),
          })}
          onPress={() => applyDuration(elapsedMin)}
        />
      )}
      <ChipGroup>
        {PRESET_DURATIONS_MIN.map((presetMin) => (
          <Chip
            key={presetMin}
            role="radio"
            label={formatter.formatDuration(presetMin)}
            isSelected={presetMin === durationMin}
            onPress={() => applyDuration(presetMin)}
            style={[styles.preset, presetMin === 0 && styles.doubleWidth]}
          />
        ))}
      </ChipGroup>
      <View style={styles.input}>
        <FormTextField
          control={control}
          name="durationMin"
          label={t("incidentEditor.duration.custom")}
          hint={t("incidentEditor.duration.hint")}
          inputMode="numeric"
          onSubmitEditing={() => submitForm()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: "30%" },
  doubleWidth: { flexGrow: 2, flexBasis: "62.5%" },
  input: { marginTop: SPACING.sm },
});
