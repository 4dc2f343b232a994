import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import { formatNumber } from "@/lib/i18n/formatNumber";

import { CHART_TEXT_HEIGHT, ChartText } from "./ChartText";

interface ValueAxisProps {
  /** Equally spaced, from 0. */
  ticks: number[];
  plotWidth: number;
  plotHeight: number;
}

/** Grid lines with their values on the right. The plot starts `CHART_TEXT_HEIGHT` from the top. */
export function ValueAxis({ ticks, plotWidth, plotHeight }: ValueAxisProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.axis, { height: plotHeight + CHART_TEXT_HEIGHT }]}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.tick}>
          <View style={{ width: plotWidth, height: 1, backgroundColor: colors.divider }} />
          <ChartText>{formatNumber(tick)}</ChartText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    position: "absolute",
    top: CHART_TEXT_HEIGHT / 2,
    left: 0,
    right: 0,
    flexDirection: "column-reverse",
    justifyContent: "space-between",
  },
  tick: {
    height: CHART_TEXT_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
