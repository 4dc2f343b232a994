import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SEVERITIES } from "@/constants/severities";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { formatNumber } from "@/lib/i18n/formatNumber";
import { listSegmentWidths } from "@/lib/statistics/chartLayout";
import { sumBy } from "@/lib/sumBy";
import type { Severity } from "@/types/entities";
import type { SeverityCounts } from "@/types/statistics";

import { SeverityBadge } from "../SeverityBadge";
import { type BarShape, ChartBars } from "./ChartBars";
import { ChartMark } from "./ChartMark";
import { ChartText } from "./ChartText";
import { useChartMetrics } from "./useChartMetrics";

const BAR_HEIGHT = 24;
const BAR_RADIUS = 6;
const SEGMENT_GAP = 2;

interface StackedBarProps {
  label: string;
  severityCounts: SeverityCounts;
  /** The count that spans the chart. */
  maxCount: number;
  onPressSegment: (severity: Severity) => void;
}

/** Segments in severity order. A count that is wider than its segment follows the bar instead. */
export function StackedBar({
  label,
  severityCounts,
  maxCount,
  onPressSegment,
}: StackedBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { severityColors } = useTheme();
  const { width: chartWidth, digitWidth } = useChartMetrics();
  const severities = SEVERITIES.filter((severity) => severityCounts[severity] > 0);
  const counts = severities.map((severity) => severityCounts[severity]);
  const barWidth = Math.floor((sumBy(counts, (count) => count) / maxCount) * chartWidth);
  const widths = listSegmentWidths(counts, barWidth, SEGMENT_GAP);
  const segments = severities.map((severity, index) => {
    const count = severityCounts[severity];
    const width = widths[index] ?? 0;
    const isCountInside = width > formatNumber(count).length * digitWidth + 1;
    return { severity, count, width, isCountInside };
  });
  const getSegmentLeft = (index: number): number =>
    sumBy(widths.slice(0, index), (width) => width + SEGMENT_GAP);
  const shapes = segments.map(({ severity, width }, index): BarShape => ({
    left: getSegmentLeft(index),
    width,
    height: BAR_HEIGHT,
    fill: severityColors[severity].fill,
    startRadius: index === 0 ? BAR_RADIUS : 0,
    endRadius: index === segments.length - 1 ? BAR_RADIUS : 0,
  }));

  return (
    <View style={styles.row}>
      <View style={styles.segments}>
        <ChartBars
          isHorizontal
          shapes={shapes}
          width={getSegmentLeft(segments.length) - SEGMENT_GAP}
          height={BAR_HEIGHT}
          style={styles.bars}
        />
        {segments.map(({ severity, count, width, isCountInside }) => (
          <ChartMark
            key={severity}
            label={`${label}, ${formatter.formatSeverity(severity)}: ${t("common.incidentCount", { count })}`}
            incidentCount={count}
            feedback="highlight"
            onPress={() => onPressSegment(severity)}
            style={[styles.segment, { width }]}
          >
            {isCountInside && (
              <ChartText weight="semibold" style={{ color: severityColors[severity].text }}>
                {formatNumber(count)}
              </ChartText>
            )}
          </ChartMark>
        ))}
      </View>
      {segments
        .filter(({ isCountInside }) => !isCountInside)
        .map(({ severity, count }) => (
          <View key={severity} aria-hidden style={styles.outerCount}>
            <SeverityBadge severity={severity} size={16} />
            <ChartText>{`×${formatNumber(count)}`}</ChartText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  segments: { flexDirection: "row", gap: SEGMENT_GAP },
  bars: { position: "absolute" },
  segment: { height: BAR_HEIGHT, alignItems: "center", justifyContent: "center" },
  outerCount: { flexDirection: "row", alignItems: "center", gap: 2 },
});
