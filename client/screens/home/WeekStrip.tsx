import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { DayMarker } from "@/components/DayMarker";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { getWeekday, listDates } from "@/lib/dates/localDate";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import type { DaySummary } from "@/types/incidentQuery";

const MARKER_SIZE = 26;

export function WeekStrip({ individualId }: { individualId: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const dateRange = resolveDateRange("7days", today, null);
  const { data: summaries } = useRepositoryQuery(
    ["daySummaries", individualId, dateRange],
    ({ incidents }) => incidents.listDaySummaries(individualId, dateRange),
  );
  const days = listDates(dateRange).map((date) => ({
    isToday: date === today,
    weekday: getWeekday(date),
    summary: summaries?.find((summary) => summary.date === date),
  }));

  function describeDay(weekday: number, summary: DaySummary | undefined): string {
    const day = formatter.formatWeekday(weekday, "long");
    if (summary === undefined) {
      return t("home.week.notLogged", { day });
    }
    return summary.highestSeverity === null
      ? t("home.week.noIncidents", { day })
      : t("home.week.incidents", {
          day,
          count: summary.incidentCount,
          severity: summary.highestSeverity,
        });
  }

  const dayDescriptions = summaries
    ? days.map(({ weekday, summary }) => describeDay(weekday, summary))
    : [];
  return (
    <View
      accessible
      role="img"
      aria-label={[t("home.week.title"), ...dayDescriptions].join(". ")}
      style={styles.strip}
    >
      {days.map(({ isToday, weekday, summary }) => (
        <View key={weekday} style={styles.day}>
          <View style={styles.marker}>
            {summaries && <DayMarker summary={summary} size={MARKER_SIZE} />}
          </View>
          <AppText
            variant="caption"
            weight={isToday ? "bold" : "medium"}
            color={isToday ? "onSurface" : "onSurfaceVariant"}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatter.formatWeekday(weekday, "narrow")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 6 },
  day: { alignItems: "center", gap: SPACING.xs },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
});
