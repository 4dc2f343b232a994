import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHasDelayElapsed } from "@/hooks/useHasDelayElapsed";

import { AppText } from "./AppText";

const SPINNER_DELAY_MS = 1000;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Shows activity during a step that reports no progress, such as a commit or printing. */
function DelayedSpinner(): ReactNode {
  const { colors } = useTheme();
  const isVisible = useHasDelayElapsed(SPINNER_DELAY_MS);
  return (
    isVisible && <ActivityIndicator aria-hidden testID="progress-spinner" color={colors.primary} />
  );
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.column}
    >
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <DelayedSpinner key={percent} />
        <AppText variant="label" color="onSurfaceVariant" style={styles.percent}>
          {`${percent}%`}
        </AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  labels: { flexDirection: "row", gap: SPACING.sm },
  label: { flexGrow: 1 },
  percent: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  bar: { height: 8, borderRadius: RADII.pill },
});
