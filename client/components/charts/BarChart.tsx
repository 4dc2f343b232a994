import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { formatNumber } from "@/lib/i18n/formatNumber";
import { listAxisTicks } from "@/lib/statistics/chartLayout";

import { type BarShape, ChartBars } from "./ChartBars";
import { ChartMark } from "./ChartMark";
import { CHART_TEXT_HEIGHT, ChartText } from "./ChartText";
import { MissingMarker } from "./MissingMarker";
import { useChartMetrics } from "./useChartMetrics";
import { ValueAxis } from "./ValueAxis";

const BAR_WIDTH_RATIO = 0.8;
const MAX_BAR_WIDTH = 44;
const ZERO_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 4;

export interface BarDatum {
  /** The text equivalent. */
  label: string;
  /** Null when nothing was logged. */
  incidentCount: number | null;
  fill: string;
  outline?: string;
  /** Drawn under the bar, inside its touch target. */
  footer?: ReactNode;
  onPress: () => void;
}

interface BarChartProps {
  bars: BarDatum[];
  width: number;
  plotHeight: number;
  /** Absolutely positioned content behind the bars. */
  renderAnnotations?: (plotWidth: number) => ReactNode;
}

/** Vertical bars from zero. Each carries its count; a value axis replaces counts that would collide. */
export function BarChart({
  bars,
  width,
  plotHeight,
  renderAnnotations,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const { digitWidth } = useChartMetrics();
  const maxCount = Math.max(1, ...bars.map(({ incidentCount }) => incidentCount ?? 0));
  const getTextWidth = (count: number): number => formatNumber(count).length * digitWidth;
  const hasAxis = getTextWidth(maxCount) + SPACING.xs > width / bars.length;
  const ticks = listAxisTicks(maxCount);
  const domainMax = hasAxis ? Math.max(...ticks) : maxCount;
  const plotWidth = hasAxis ? width - getTextWidth(domainMax) - SPACING.sm : width;
  const columnWidth = plotWidth / bars.length;
  const columnHeight = plotHeight + CHART_TEXT_HEIGHT;
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.floor(BAR_WIDTH_RATIO * columnWidth));
  const getBarHeight = (count: number): number =>
    count === 0
      ? ZERO_BAR_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, Math.round((count / domainMax) * plotHeight));

  const shapes = bars.flatMap(({ incidentCount, fill, outline }, index): BarShape[] => {
    const left = Math.round((index + 0.5) * columnWidth - barWidth / 2);
    return incidentCount === null
      ? []
      : [{ left, width: barWidth, height: getBarHeight(incidentCount), fill, outline }];
  });

  function renderBarLabel(incidentCount: number | null): ReactNode {
    if (incidentCount === null) {
      return (
        <View style={[styles.barLabel, { height: columnHeight }]}>
          <MissingMarker maxSize={barWidth} />
        </View>
      );
    }
    return (
      !hasAxis && (
        <View style={[styles.barLabel, { height: columnHeight - getBarHeight(incidentCount) }]}>
          <ChartText
            weight="semibold"
            color="onSurface"
            style={{ backgroundColor: colors.surface }}
          >
            {formatNumber(incidentCount)}
          </ChartText>
        </View>
      )
    );
  }

  return (
    <View style={{ width }}>
      {hasAxis && <ValueAxis ticks={ticks} plotWidth={plotWidth} plotHeight={plotHeight} />}
      {renderAnnotations?.(plotWidth)}
      <ChartBars shapes={shapes} width={plotWidth} height={columnHeight} style={styles.bars} />
      <View style={[styles.columns, { width: plotWidth }]}>
        {bars.map(({ label, incidentCount, footer, onPress }, index) => (
          <ChartMark
            key={index}
            label={label}
            incidentCount={incidentCount}
            feedback="highlight"
            onPress={onPress}
            style={[styles.column, { paddingTop: columnHeight }]}
          >
            {renderBarLabel(incidentCount)}
            {footer}
          </ChartMark>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: "absolute" },
  columns: { flexDirection: "row" },
  column: { flex: 1, borderRadius: SPACING.xs },
  barLabel: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
