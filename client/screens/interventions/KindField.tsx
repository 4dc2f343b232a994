import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { INTERVENTION_ICONS } from "@/constants/interventionKinds";
import { SPACING } from "@/constants/theme";
import { interventionSchema } from "@/lib/validation/intervention";
import type { InterventionInput } from "@/types/repositories/interventions";

export function KindField({ control }: { control: Control<InterventionInput> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "kind" });
  return (
    <View role="radiogroup" aria-label={t("interventions.editor.kind")} style={styles.field}>
      <AppText variant="label">{t("interventions.editor.kind")}</AppText>
      <ChipGroup>
        {interventionSchema.shape.kind.options.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            icon={INTERVENTION_ICONS[kind]}
            label={t(`interventions.kinds.${kind}`)}
            isSelected={field.value === kind}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
