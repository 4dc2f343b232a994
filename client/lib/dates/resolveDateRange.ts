import { subMonths } from "date-fns/subMonths";

import type { DateRange, DateRangePreset, DateRangeSelection, LocalDate } from "@/types/dates";

import { addDays, toDeviceDate, toLocalDate } from "./localDate";

function getPresetStartDate(preset: Exclude<DateRangePreset, "all">, today: LocalDate): LocalDate {
  switch (preset) {
    case "7days":
      return addDays(today, -6);
    case "4weeks":
      return addDays(today, -27);
    case "30days":
      return addDays(today, -29);
    case "8weeks":
      return addDays(today, -55);
    case "6months":
      return addDays(toLocalDate(subMonths(toDeviceDate(today), 6)), 1);
    case "year":
      return addDays(toLocalDate(subMonths(toDeviceDate(today), 12)), 1);
  }
}

/** `loggedRange` spans the earliest to the latest logged day; null without records. */
export function resolveDateRange(
  selection: DateRangeSelection,
  today: LocalDate,
  loggedRange: DateRange | null,
): DateRange {
  if (typeof selection !== "string") {
    return selection;
  }
  if (selection !== "all") {
    return { startDate: getPresetStartDate(selection, today), endDate: today };
  }
  // A record from a time zone further east can be dated after today.
  const { startDate = today, endDate = today } = loggedRange ?? {};
  return {
    startDate: startDate < today ? startDate : today,
    endDate: endDate > today ? endDate : today,
  };
}
