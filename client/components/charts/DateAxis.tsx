import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { CHART_TEXT_HEIGHT, ChartText } from "./ChartText";
import { useChartMetrics } from "./useChartMetrics";

interface DateAxisProps {
  columnCount: number;
  plotWidth: number;
  getLabel: (columnIndex: number) => string;
}

/** Labels as many columns as fit without overlap. Extends `CHART_TEXT_HEIGHT` below the chart. */
export function DateAxis({ columnCount, plotWidth, getLabel }: DateAxisProps): ReactElement {
  const { digitWidth } = useChartMetrics();
  const columnWidth = plotWidth / columnCount;
  // Labels differ in length by at most one digit.
  const step = Math.ceil(((getLabel(0).length + 1) * digitWidth + SPACING.xs) / columnWidth);
  const labelCount = Math.floor(columnCount / step);
  return (
    <View aria-hidden style={styles.axis}>
      {Array.from({ length: labelCount }, (_, index) => (
        <ChartText
          key={index}
          align={step === 1 ? "center" : undefined}
          style={{ width: step * columnWidth }}
        >
          {getLabel(index * step)}
        </ChartText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { position: "absolute", bottom: -CHART_TEXT_HEIGHT, flexDirection: "row" },
});
