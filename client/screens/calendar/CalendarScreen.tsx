import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { preloadCategoryFont } from "@/components/CategoryIcon";
import { QueryView } from "@/components/QueryView";
import { ScrollContent } from "@/components/ScrollContent";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/contexts/LocaleContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import { useIdleEffect } from "@/hooks/useIdleEffect";
import { isDateInRange } from "@/lib/dates/localDate";
import type { TabScreenProps } from "@/types/routes";

import { CalendarLegend } from "./CalendarLegend";
import { DayHeading } from "./DayHeading";
import { DayRecordList } from "./DayRecordList";
import { MonthGrid } from "./MonthGrid";
import { MonthHeader } from "./MonthHeader";
import { MonthSwipeArea } from "./MonthSwipeArea";
import { useDayRecords, useMonthRecords } from "./useCalendarRecords";
import { useCalendarSelection } from "./useCalendarSelection";

export function CalendarScreen({ navigation }: TabScreenProps<"Calendar">): ReactElement {
  const today = useToday();
  const { selectedDate, visibleMonth, selectDate, shiftMonth } = useCalendarSelection();
  // Reads run in this order, so the grid loads first and the labels load before the incidents.
  const monthQuery = useMonthRecords(visibleMonth);
  const categoryLabels = useCategoryLabels();
  const { data, isError, refetch } = useDayRecords(selectedDate);
  // Deferred, so that the day's rows never delay the grid's paint.
  const dayQuery = { data: useDeferredValue(data), isError, refetch };
  const isShowingToday = selectedDate === today && isDateInRange(today, visibleMonth);
  useIdleEffect(preloadCategoryFont);
  useIdleEffect(() => navigation.preload("Stats"));

  return (
    <QueryView query={monthQuery}>
      {(monthRecords) => (
        <ScrollContent hasFloatingButton contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <MonthHeader
              month={monthRecords.month}
              selectedDate={selectedDate}
              onShiftMonth={shiftMonth}
              onSelectDate={selectDate}
            />
            <MonthSwipeArea onShiftMonth={shiftMonth}>
              <MonthGrid
                records={monthRecords}
                selectedDate={selectedDate}
                onSelectDate={selectDate}
              />
            </MonthSwipeArea>
            <CalendarLegend hasInterventions={monthRecords.interventionDates.length > 0} />
          </Card>
          <DayHeading
            date={selectedDate}
            onShowToday={isShowingToday ? undefined : () => selectDate(today)}
          />
          <QueryView query={dayQuery} isInline>
            {(dayRecords) => <DayRecordList records={dayRecords} categoryLabels={categoryLabels} />}
          </QueryView>
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  card: { gap: 0, padding: SPACING.sm, paddingBottom: SPACING.lg },
});
