import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { useFormatter, useRegionConventions, useToday } from "@/contexts/LocaleContext";
import { listDates } from "@/lib/dates/localDate";
import type { LocalDate } from "@/types/dates";

import { CalendarDay, type DayMarking } from "./CalendarDay";
import type { MonthRecords } from "./useCalendarRecords";

const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];
/** The largest scale at which "Wed" fits a column on a 320-point screen. */
const WEEKDAY_MAX_FONT_SCALE = 1.25;
// Calendar reads its theme only on mount, so the theme must not hold a light or dark colour.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** Hidden from screen readers, because each day's accessible name includes its weekday. */
function WeekdayHeader(): ReactElement {
  const formatter = useFormatter();
  const { firstWeekday } = useRegionConventions();
  return (
    <View aria-hidden style={styles.weekdays}>
      {COLUMN_INDEXES.map((columnIndex) => (
        <AppText
          key={columnIndex}
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={WEEKDAY_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatter.formatWeekday((firstWeekday + columnIndex) % 7, "short")}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps {
  records: MonthRecords;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthGrid({ records, selectedDate, onSelectDate }: MonthGridProps): ReactElement {
  const today = useToday();
  const { firstWeekday } = useRegionConventions();
  const { month, daySummaries, interventionDates } = records;

  function createMarking(date: LocalDate): DayMarking {
    return {
      selected: date === selectedDate,
      today: date === today,
      inactive: date > today,
      summary: daySummaries.find((summary) => summary.date === date),
      hasIntervention: interventionDates.includes(date),
    };
  }

  return (
    <Calendar
      // Calendar reads `current` only on mount; its `initialDate` would render each month twice.
      key={month.startDate}
      current={month.startDate}
      testID="month-grid"
      firstDay={firstWeekday}
      hideExtraDays
      markedDates={Object.fromEntries(listDates(month).map((date) => [date, createMarking(date)]))}
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      theme={CALENDAR_THEME}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: "row", paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
