import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { listAxisTicks } from "@/lib/statistics/chartLayout";

import { ChartBar } from "./ChartBar";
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
  /** The text equivalent; unique within the chart. */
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
  const getTextWidth = (count: number): number => String(count).length * digitWidth;
  const hasAxis = getTextWidth(maxCount) + SPACING.xs > width / bars.length;
  const ticks = listAxisTicks(maxCount);
  const domainMax = hasAxis ? Math.max(...ticks) : maxCount;
  const plotWidth = hasAxis ? width - getTextWidth(domainMax) - SPACING.sm : width;
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.floor((BAR_WIDTH_RATIO * plotWidth) / bars.length));
  const getBarHeight = (count: number): number =>
    count === 0
      ? ZERO_BAR_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, Math.round((count / domainMax) * plotHeight));

  return (
    <View style={{ width }}>
      {hasAxis && <ValueAxis ticks={ticks} plotWidth={plotWidth} plotHeight={plotHeight} />}
      {renderAnnotations?.(plotWidth)}
      <View style={[styles.columns, { width: plotWidth }]}>
        {bars.map(({ fill, outline, footer, ...mark }) => (
          <ChartMark key={mark.label} {...mark} style={styles.column}>
            <View style={[styles.plot, { height: plotHeight + CHART_TEXT_HEIGHT }]}>
              {mark.incidentCount !== null && !hasAxis && (
                <ChartText
                  weight="semibold"
                  color="onSurface"
                  style={{ backgroundColor: colors.surface }}
                >
                  {mark.incidentCount}
                </ChartText>
              )}
              {mark.incidentCount === null ? (
                <MissingMarker maxSize={barWidth} />
              ) : (
                <ChartBar
                  width={barWidth}
                  height={getBarHeight(mark.incidentCount)}
                  fill={fill}
                  outline={outline}
                />
              )}
            </View>
            {footer}
          </ChartMark>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1 },
  plot: { alignItems: "center", justifyContent: "flex-end" },
});
