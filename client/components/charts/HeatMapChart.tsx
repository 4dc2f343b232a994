import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter, useRegionConventions } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { describeHourRange } from "@/lib/statistics/describeFigures";
import { HOUR_RANGES } from "@/lib/statistics/heatMap";
import type { IncidentFilter } from "@/types/incidentQuery";
import type { HeatMap, HeatMapCell } from "@/types/statistics";

import { ChartMark } from "./ChartMark";
import { ChartText } from "./ChartText";
import { useChartMetrics } from "./useChartMetrics";

// Opacities from 0.35 to 0.7 are skipped, because neither text colour has a contrast of 4.5 there.
const SHADES = [
  { opacity: 0.14, textColor: "onSurface" },
  { opacity: 0.33, textColor: "onSurface" },
  { opacity: 0.75, textColor: "onPrimary" },
  { opacity: 1, textColor: "onPrimary" },
] as const;
const CELL_GAP = 3;
const WEEKDAY_DIGIT_COUNT = 4;

interface HeatMapChartProps {
  heatMap: HeatMap;
  /** The filter under which `heatMap` was counted. */
  filter: IncidentFilter;
}

export function HeatMapChart({ heatMap, filter }: HeatMapChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { is24Hour } = useRegionConventions();
  const { colors } = useTheme();
  const { digitWidth } = useChartMetrics();
  const openIncidentList = useOpenIncidentList(filter);
  const weekdayStyle = { width: WEEKDAY_DIGIT_COUNT * digitWidth };

  function formatAxisHour(hour: number): string {
    if (is24Hour) return String(hour).padStart(2, "0");
    return t(hour < 12 ? "stats.heatMap.morningHour" : "stats.heatMap.afternoonHour", {
      hour: hour % 12 || 12,
    });
  }

  function renderCell(weekday: number, { hourRange, incidentCount }: HeatMapCell): ReactElement {
    const shade = SHADES[Math.ceil((incidentCount / heatMap.maxCellCount) * SHADES.length) - 1];
    const hours = describeHourRange(t, formatter, hourRange);
    const incidents = t("common.incidentCount", { count: incidentCount });
    return (
      <ChartMark
        key={hourRange.startHour}
        label={`${formatter.formatWeekday(weekday, "long")} ${hours}: ${incidents}`}
        incidentCount={incidentCount}
        onPress={() =>
          openIncidentList(`${formatter.formatWeekday(weekday, "short")} ${hours}`, {
            weekday,
            hourRange,
          })
        }
        style={[styles.cell, { backgroundColor: colors.background }]}
      >
        {shade && (
          <>
            <View
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: colors.primary, opacity: shade.opacity },
              ]}
            />
            <ChartText weight="semibold" color={shade.textColor} adjustsFontSizeToFit>
              {incidentCount}
            </ChartText>
          </>
        )}
      </ChartMark>
    );
  }

  return (
    <View style={styles.grid}>
      {heatMap.rows.map(({ weekday, cells }) => (
        <View key={weekday} style={styles.row}>
          <ChartText aria-hidden style={weekdayStyle}>
            {formatter.formatWeekday(weekday, "short")}
          </ChartText>
          {cells.map((cell) => renderCell(weekday, cell))}
        </View>
      ))}
      <View aria-hidden style={styles.row}>
        <View style={weekdayStyle} />
        {HOUR_RANGES.map(({ startHour }) => (
          <ChartText key={startHour} style={styles.hour}>
            {formatAxisHour(startHour)}
          </ChartText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: "row", alignItems: "center", gap: CELL_GAP },
  cell: {
    flex: 1,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    overflow: "hidden",
  },
  hour: { flex: 1 },
});
