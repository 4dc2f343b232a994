/** Calendar date without a time zone, formatted `YYYY-MM-DD`. Sorts lexicographically. */
export type LocalDate = string;

/** Wall-clock time without a time zone, formatted `HH:mm`. */
export type LocalTime = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type DateRangePreset = "7days" | "30days" | "4weeks" | "8weeks" | "6months" | "year" | "all";

/** A preset that ends today, or a fixed range. */
export type DateRangeSelection = DateRangePreset | DateRange;
