import { addMonths } from "date-fns/addMonths";

import type { DateRange, LocalDate } from "@/types/dates";

import { addDays, toDeviceDate, toLocalDate } from "./localDate";

/** The calendar month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset: number): DateRange {
  const firstDay = toDeviceDate(`${date.slice(0, 7)}-01`);
  return {
    startDate: toLocalDate(addMonths(firstDay, monthOffset)),
    endDate: addDays(toLocalDate(addMonths(firstDay, monthOffset + 1)), -1),
  };
}
