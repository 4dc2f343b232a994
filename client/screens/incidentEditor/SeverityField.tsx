import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { FieldError } from "@/components/FieldError";
import { Section } from "@/components/Section";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Touchable } from "@/components/Touchable";
import { SEVERITIES } from "@/constants/severities";
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useSeverityDescriptions } from "@/hooks/useSeverityDescriptions";
import type { Individual } from "@/types/entities";

import type { IncidentControl } from "./formTypes";

interface SeverityFieldProps extends Pick<ViewProps, "onLayout"> {
  control: IncidentControl;
  individual: Individual | undefined;
}

export function SeverityField({ control, individual, onLayout }: SeverityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const descriptions = useSeverityDescriptions(individual);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "severity" });
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <Section testID="severity-field" title={t("severity.title")} onLayout={onLayout}>
      <View
        role="radiogroup"
        aria-label={t("severity.title")}
        style={[styles.row, error && { backgroundColor: colors.errorContainer }]}
      >
        {SEVERITIES.map((severity) => (
          <Touchable
            key={severity}
            role="radio"
            aria-label={formatter.formatSeverity(severity)}
            accessibilityHint={descriptions[severity]}
            aria-checked={severity === value}
            feedback="dim"
            onPress={() => onChange(severity)}
            style={[styles.option, severity === value && selectedStyle]}
          >
            <SeverityBadge severity={severity} />
            <AppText
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`severity.names.level${severity}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error.message} />
      ) : (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {value === null ? t("incidentEditor.severityHint") : descriptions[value]}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", borderRadius: RADII.tile },
  // No fixed width, because "Moderate" does not fit a fifth of a 320-point screen.
  option: {
    flexShrink: 1,
    minWidth: "19%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: "transparent",
  },
});
