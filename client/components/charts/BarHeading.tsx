import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "../AppText";

/** The name and figure above a horizontal bar. */
export function BarHeading({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
