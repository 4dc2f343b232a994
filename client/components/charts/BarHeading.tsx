import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { AppText } from "../AppText";

/** The name and figure above a horizontal bar. */
export function BarHeading({ label, value }: { label: string; value: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  wrappingRow: { flexWrap: "wrap" },
  value: { flexShrink: 0 },
});
