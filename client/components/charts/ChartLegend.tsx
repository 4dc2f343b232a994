import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "../AppText";

export const LEGEND_SYMBOL_SIZE = 14;

export interface LegendEntry {
  label: string;
  symbol: ReactElement;
}

/** Hidden from screen readers, since each mark has its own text equivalent. */
export function ChartLegend({ entries }: { entries: LegendEntry[] }): ReactNode {
  if (entries.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, symbol }) => (
        <View key={label} style={styles.entry}>
          {symbol}
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: 6 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6 },
});
