import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { CHART_TEXT_HEIGHT, ChartText } from "./ChartText";
import { useChartMetrics } from "./useChartMetrics";

/** The first and last labels can extend into the card's padding. */
const MAX_OVERFLOW = SPACING.xl;

interface DateAxisProps {
  columnCount: number;
  plotWidth: number;
  getLabel: (columnIndex: number) => string;
}

/** Labels as many columns as fit without overlap. Extends `CHART_TEXT_HEIGHT` below the chart. */
export function DateAxis({ columnCount, plotWidth, getLabel }: DateAxisProps): ReactElement {
  const { colors } = useTheme();
  const { digitWidth } = useChartMetrics();
  const columnWidth = plotWidth / columnCount;
  // Labels differ in length by at most one digit.
  const width = (getLabel(0).length + 1) * digitWidth + SPACING.sm;
  const step = Math.ceil(width / columnWidth);
  const maxLeft = plotWidth + MAX_OVERFLOW - width;
  return (
    <View aria-hidden style={styles.axis}>
      {Array.from({ length: Math.ceil(columnCount / step) }, (_, index) => {
        const centerX = (index * step + 0.5) * columnWidth;
        const left = Math.min(maxLeft, Math.max(-MAX_OVERFLOW, centerX - width / 2));
        return (
          <Fragment key={index}>
            <View style={[styles.tick, { left: centerX, backgroundColor: colors.outline }]} />
            <ChartText align="center" style={[styles.label, { left, width }]}>
              {getLabel(index * step)}
            </ChartText>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -CHART_TEXT_HEIGHT,
    height: CHART_TEXT_HEIGHT,
  },
  tick: { position: "absolute", top: 2, width: 1, height: 3, marginLeft: -0.5 },
  label: { position: "absolute", top: 6 },
});
