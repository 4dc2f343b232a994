import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { DayMarker } from "@/components/DayMarker";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { COMPACT_MAX_FONT_SCALE, RADII } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { DaySummary } from "@/types/incidentQuery";

export const MARKER_SIZE = 19;

/** Calendar re-renders a day only when its marking differs by deep comparison. */
export interface DayMarking {
  selected?: boolean;
  today?: boolean;
  /** True for a future date. */
  inactive?: boolean;
  summary?: DaySummary;
  hasIntervention?: boolean;
}

interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

function describeSummary(t: TFunction, summary: DaySummary | undefined): string {
  if (summary === undefined) {
    return t("calendar.day.notLogged");
  }
  const { incidentCount, highestSeverity } = summary;
  return highestSeverity === null
    ? t("calendar.day.noIncidents")
    : t("calendar.day.incidents", { count: incidentCount, severity: highestSeverity });
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  if (!date || !marking) {
    return null;
  }
  const { selected: isSelected, today: isToday, inactive: isFuture } = marking;
  const { summary, hasIntervention } = marking;
  const accessibleName = [
    isToday && t("common.today"),
    formatter.formatLongDate(date.dateString),
    describeSummary(t, summary),
    hasIntervention && t("calendar.day.intervention"),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      testID={`calendar-day-${date.dateString}`}
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      // A record from a time zone further east can be dated after today.
      disabled={isFuture && !summary && !hasIntervention}
      feedback="dim"
      onPress={() => onPress?.(date)}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.primaryContainer },
        isSelected && { backgroundColor: colors.background, borderColor: colors.primary },
      ]}
    >
      <AppText
        variant="bodySmall"
        weight={isSelected || isToday ? "bold" : "medium"}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {date.day}
      </AppText>
      {summary && <DayMarker summary={summary} size={MARKER_SIZE} />}
      {hasIntervention && (
        <View style={styles.flag}>
          <Icon name="flag" size={11} color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 50,
    alignSelf: "stretch",
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: "transparent",
  },
  flag: { position: "absolute", top: 5, left: "76%" },
});
