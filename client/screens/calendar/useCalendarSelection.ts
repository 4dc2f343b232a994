import { useState } from "react";

import { useSelectedDate } from "@/hooks/useSelectedDate";
import { getMonthRange } from "@/lib/dates/getMonthRange";
import type { DateRange, LocalDate } from "@/types/dates";

interface CalendarSelection {
  selectedDate: LocalDate;
  visibleMonth: DateRange;
  /** Also shows the month of `date`. */
  selectDate: (date: LocalDate) => void;
  /** Keeps `selectedDate`, so browsing never changes the date of a new incident. */
  shiftMonth: (monthCount: number) => void;
}

export function useCalendarSelection(): CalendarSelection {
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const [monthOffset, setMonthOffset] = useState(0);
  const [previousSelectedDate, setPreviousSelectedDate] = useState(selectedDate);

  // Midnight and navigation change selectedDate without a call to selectDate.
  if (selectedDate !== previousSelectedDate) {
    setPreviousSelectedDate(selectedDate);
    setMonthOffset(0);
  }

  function selectDate(date: LocalDate): void {
    setSelectedDate(date);
    setMonthOffset(0);
  }

  return {
    selectedDate,
    visibleMonth: getMonthRange(selectedDate, monthOffset),
    selectDate,
    shiftMonth: (monthCount) => setMonthOffset((offset) => offset + monthCount),
  };
}
