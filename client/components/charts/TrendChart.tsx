import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { describeBucket, formatBucketStart } from "@/lib/statistics/describeFigures";
import { listPhaseLines } from "@/lib/statistics/trend";
import type { Intervention } from "@/types/entities";
import type { IncidentFilter } from "@/types/incidentQuery";
import type { Trend } from "@/types/statistics";

import { BarChart, type BarDatum } from "./BarChart";
import { ChartBars } from "./ChartBars";
import { ChartLegend, LEGEND_SYMBOL_SIZE, type LegendEntry } from "./ChartLegend";
import { CHART_TEXT_HEIGHT } from "./ChartText";
import { DateAxis } from "./DateAxis";
import { MissingMarker } from "./MissingMarker";
import { PhaseLegend, PhaseLines } from "./PhaseLines";
import { useChartMetrics } from "./useChartMetrics";

const SYMBOL_SIZE = { width: LEGEND_SYMBOL_SIZE, height: LEGEND_SYMBOL_SIZE };

interface TrendChartProps {
  trend: Trend;
  /** The filter under which `trend` was counted. */
  filter: IncidentFilter;
  interventions: Intervention[];
  plotHeight: number;
}

export function TrendChart({
  trend: { unit, buckets },
  filter,
  interventions,
  plotHeight,
}: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { width } = useChartMetrics();
  const openIncidentList = useOpenIncidentList(filter);
  const phaseLines = listPhaseLines(buckets, interventions);
  const partialColors = { fill: colors.primaryContainer, outline: colors.primary };

  const bars = buckets.map((bucket): BarDatum => {
    const dates = formatter.formatDateRange(bucket.dateRange);
    return {
      ...(bucket.isPartial ? partialColors : { fill: colors.primary }),
      label: `${dates}: ${describeBucket(t, bucket, unit)}`,
      incidentCount: bucket.loggedDayCount === 0 ? null : bucket.incidentCount,
      onPress: () => openIncidentList(dates, { dateRange: bucket.dateRange }),
    };
  });

  const legendEntries: LegendEntry[] = [];
  if (buckets.some(({ isPartial, loggedDayCount }) => isPartial && loggedDayCount > 0)) {
    legendEntries.push({
      label: t(`stats.trend.${unit}.partial`),
      symbol: (
        <ChartBars {...SYMBOL_SIZE} shapes={[{ left: 0, ...SYMBOL_SIZE, ...partialColors }]} />
      ),
    });
  }
  if (buckets.some(({ loggedDayCount }) => loggedDayCount === 0)) {
    legendEntries.push({ label: t("stats.notLogged"), symbol: <MissingMarker /> });
  }

  function getAxisLabel(index: number): string {
    const bucket = buckets[index];
    return bucket ? formatBucketStart(formatter, bucket, unit) : "";
  }

  return (
    <>
      <View style={[styles.chart, phaseLines.length > 0 && styles.phaseLabelSpace]}>
        <BarChart
          bars={bars}
          width={width}
          plotHeight={plotHeight}
          renderAnnotations={(plotWidth) => (
            <>
              <PhaseLines phaseLines={phaseLines} plotWidth={plotWidth} />
              <DateAxis columnCount={bars.length} plotWidth={plotWidth} getLabel={getAxisLabel} />
            </>
          )}
        />
      </View>
      <ChartLegend entries={legendEntries} />
      {phaseLines.length > 1 && <PhaseLegend phaseLines={phaseLines} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: CHART_TEXT_HEIGHT },
  phaseLabelSpace: { paddingTop: CHART_TEXT_HEIGHT },
});
