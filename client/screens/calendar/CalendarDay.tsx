import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { DayMarker } from "@/components/DayMarker";
import { Touchable } from "@/components/Touchable";
import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { DaySummary } from "@/types/incidentQuery";

import { InterventionMarker } from "./InterventionMarker";

export const MARKER_SIZE = 19;
const CELL_HEIGHT = 50;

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

function SelectableDay({ date, marking, onPress }: Required<CalendarDayProps>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { selected: isSelected, today: isToday, summary, hasIntervention } = marking;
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
      feedback="dim"
      onPress={() => onPress(date)}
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
          <InterventionMarker />
        </View>
      )}
    </Touchable>
  );
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps): ReactNode {
  if (!date || !marking || !onPress) {
    return null;
  }
  // A record from a time zone further east can be dated after today.
  if (marking.inactive && !marking.summary && !marking.hasIntervention) {
    return (
      <AppText
        testID={`calendar-day-${date.dateString}`}
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.futureDay}
      >
        {date.day}
      </AppText>
    );
  }
  return <SelectableDay date={date} marking={marking} onPress={onPress} />;
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: CELL_HEIGHT,
    alignSelf: "stretch",
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: "transparent",
  },
  futureDay: { minHeight: CELL_HEIGHT, paddingTop: SPACING.xs },
  flag: { position: "absolute", top: -5, right: -5 },
});
