import { millisecondsInDay } from "date-fns/constants";

import type { DateRange, LocalDate } from "@/types/dates";

import { fromEpochDay } from "./localDate";

/** The calendar month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: LocalDate, monthOffset: number): DateRange {
  const monthIndex = new Date(date).getUTCMonth() + monthOffset;
  const getFirstEpochDay = (index: number): number =>
    new Date(date).setUTCMonth(index, 1) / millisecondsInDay;
  return {
    startDate: fromEpochDay(getFirstEpochDay(monthIndex)),
    endDate: fromEpochDay(getFirstEpochDay(monthIndex + 1) - 1),
  };
}
