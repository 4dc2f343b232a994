import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { listDates } from "@/lib/dates/localDate";
import { describeIntakeDay } from "@/lib/statistics/describeFigures";
import { INTAKE_FACTORS } from "@/lib/statistics/intake";
import type { DateRange } from "@/types/dates";
import type { Overview } from "@/types/statistics";

import { BarChart, type BarDatum } from "./BarChart";
import { ChartLegend, LEGEND_SYMBOL_SIZE } from "./ChartLegend";
import { ChartText } from "./ChartText";
import { IntakeCell } from "./IntakeCell";
import { useChartMetrics } from "./useChartMetrics";

const LEGEND_LEVELS = ["none", "some", "high", "unknown", undefined] as const;
const PLOT_HEIGHT = 56;
const ROW_HEIGHT = 22;
const ROW_LABEL_DIGIT_COUNT = 7.5;

interface IntakeChartProps {
  overview: Overview;
  /** The days to draw, one column each. */
  dateRange: DateRange;
}

/** Each day's incident bar above its gluten and casein levels. */
export function IntakeChart({ overview, dateRange }: IntakeChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { width, digitWidth } = useChartMetrics();
  const openIncidentList = useOpenIncidentList(overview.filter);
  const labelWidth = ROW_LABEL_DIGIT_COUNT * digitWidth;
  const rowLabels = [
    t("stats.intake.incidents"),
    ...INTAKE_FACTORS.map((factor) => t(`comparisons.factors.${factor}.title`)),
  ];

  const bars = listDates(dateRange).map((date): BarDatum => {
    const day = overview.loggedDays.find((loggedDay) => loggedDay.date === date);
    const title = formatter.formatLongDate(date);
    return {
      label: `${title}: ${describeIntakeDay(t, day)}`,
      incidentCount: day?.incidentCount ?? null,
      fill: colors.primary,
      onPress: () => openIncidentList(title, { dateRange: { startDate: date, endDate: date } }),
      footer: INTAKE_FACTORS.map((factor) => (
        <IntakeCell key={factor} level={day?.[factor]} style={styles.cell} />
      )),
    };
  });

  return (
    <>
      <View style={styles.chart}>
        <View aria-hidden style={{ width: labelWidth }}>
          {rowLabels.map((label) => (
            <View key={label} style={styles.rowLabel}>
              <ChartText>{label}</ChartText>
            </View>
          ))}
        </View>
        <BarChart bars={bars} width={width - labelWidth} plotHeight={PLOT_HEIGHT} />
      </View>
      <ChartLegend
        entries={LEGEND_LEVELS.map((level) => ({
          label: level ? t(`stats.intake.levels.${level}`) : t("stats.notLogged"),
          symbol: <IntakeCell level={level} style={styles.legendSymbol} />,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  rowLabel: { height: ROW_HEIGHT, justifyContent: "flex-end" },
  cell: { height: ROW_HEIGHT - SPACING.xs, marginTop: SPACING.xs, marginHorizontal: 1.5 },
  legendSymbol: { width: LEGEND_SYMBOL_SIZE, height: LEGEND_SYMBOL_SIZE },
});
