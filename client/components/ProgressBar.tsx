import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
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
        <AppText variant="label">{label}</AppText>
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
  labels: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.sm },
  percent: { flexShrink: 0, fontVariant: ["tabular-nums"] },
  bar: { height: 8, borderRadius: RADII.pill },
});
