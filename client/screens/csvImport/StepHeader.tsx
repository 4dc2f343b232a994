import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { NUMBERED_STEPS } from "./importSteps";

interface StepHeaderProps {
  stepName: (typeof NUMBERED_STEPS)[number];
  title: string;
  description: string;
}

export function StepHeader({ stepName, title, description }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepIndex = NUMBERED_STEPS.indexOf(stepName);
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.segments}>
        {NUMBERED_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.divider },
            ]}
          />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t("csvImport.step", { stepNumber: stepIndex + 1, stepCount: NUMBERED_STEPS.length })}
      </AppText>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginBottom: SPACING.xs },
  segments: { flexDirection: "row", gap: SPACING.xs, marginBottom: SPACING.md },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
});
