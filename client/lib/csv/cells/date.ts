import { millisecondsInDay } from "date-fns/constants";
import { isExists } from "date-fns/isExists";

import { toLocalDate, toLocalTime } from "@/lib/dates/localDate";
import type { LocalDate } from "@/types/dates";

import { normalizeCell } from "./normalizeCell";
import { parseTimeCell } from "./time";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  /** Null for an order in which the date does not exist. */
  dates: Record<DateOrder, LocalDate | null>;
  /** The rest of the cell, without any weekday. */
  timeText: string;
}

const MAX_CELL_LENGTH = 100;
const MIN_YEAR = 1970;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

const FILLER_WORDS =
  /\b((mon|tues?|wed(nes|s)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|the|of|on|at)\b\.?|@/g;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/g;
const UTC_INSTANT = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d)[\d:.]* ?(z|utc)$/;
const ISO_OFFSET = /(\dt\d\d:\d\d[\d:.]*)[+-]\d\d(:?\d\d)?$/;
const SERIAL_NUMBER = /^[34]\d{4}([.,]\d+)?$/;

const START = String.raw`(?<![\d:.])`;
const GAP = String.raw`[\s\-/.,'\u2019]*`;
const SEPARATOR = String.raw` ?[-/.] ?`;
const MONTH_NAME = `((?:${MONTHS.join("|")})[a-z]*)`;
// The lookahead keeps the hour of "3 Jun 15:20" from being read as a year.
const YEAR = String.raw`(\d{4}|\d\d)(?![\d:]|\.\d| ?[ap]\.?m)`;

const YEAR_MONTH_DAY = new RegExp(
  String.raw`${START}(\d{4})${SEPARATOR}(\d\d?|[a-z]{3,9})${SEPARATOR}(\d\d?)(?!\d)`,
);
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const DAY_MONTH_NAME = new RegExp(String.raw`${START}(\d\d?)${GAP}${MONTH_NAME}${GAP}${YEAR}`);
const MONTH_NAME_DAY = new RegExp(String.raw`${MONTH_NAME}${GAP}(\d\d?)\b${GAP}${YEAR}`);
const NUMERIC_DATE = new RegExp(String.raw`${START}(\d\d?)${SEPARATOR}(\d\d?)${SEPARATOR}${YEAR}`);
const DATE_WITHOUT_YEAR = new RegExp(
  String.raw`^(\d\d?[-/.]\d\d?|\d\d?${GAP}${MONTH_NAME}|${MONTH_NAME}${GAP}\d\d?)( |$)`,
);

function buildDate(
  yearText: string = "",
  monthText: string = "",
  dayText: string = "",
): LocalDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const month = Number(monthText) || MONTHS.indexOf(monthText.slice(0, 3)) + 1;
  return year >= MIN_YEAR && isExists(year, month - 1, Number(dayText))
    ? `${year}-${String(month).padStart(2, "0")}-${dayText.padStart(2, "0")}`
    : null;
}

function applyToAllOrders(date: LocalDate | null): DateCell["dates"] {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

const DATE_FORMATS: [RegExp, (parts: string[]) => DateCell["dates"]][] = [
  [
    NUMERIC_DATE,
    ([first, second, third]) => ({
      dayFirst: buildDate(third, second, first),
      monthFirst: buildDate(third, first, second),
      yearFirst: buildDate(first, second, third),
    }),
  ],
  [DAY_MONTH_NAME, ([day, month, year]) => applyToAllOrders(buildDate(year, month, day))],
  [YEAR_MONTH_DAY, ([year, month, day]) => applyToAllOrders(buildDate(year, month, day))],
  [MONTH_NAME_DAY, ([month, day, year]) => applyToAllOrders(buildDate(year, month, day))],
  [COMPACT_DATE, ([year, month, day]) => applyToAllOrders(buildDate(year, month, day))],
];

/** A spreadsheet stores days since its epoch, with the time as the fraction. */
function formatSerialNumber(dayCount: number): string {
  // The added second compensates for the rounding of the fraction.
  const isoText = new Date(SPREADSHEET_EPOCH + dayCount * millisecondsInDay + 1000).toISOString();
  return isoText.slice(0, Number.isInteger(dayCount) ? 10 : 16).toLowerCase();
}

function normalizeDateText(cell: string): string {
  const text = normalizeCell(cell).replace(/^'/, "");
  if (SERIAL_NUMBER.test(text)) {
    return formatSerialNumber(Number(text.replace(",", ".")));
  }
  const instant = UTC_INSTANT.test(text) ? Date.parse(text.replace(UTC_INSTANT, "$1T$2:00Z")) : NaN;
  if (!Number.isNaN(instant)) {
    return `${toLocalDate(instant)} ${toLocalTime(instant)}`;
  }
  return text
    .replace(ISO_OFFSET, "$1")
    .replace(FILLER_WORDS, " ")
    .replace(ORDINAL_SUFFIX, "$1")
    .replace(/[‐-―]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

/** Null when the cell has no day, month and year. */
export function parseDateCell(cell: string): DateCell | null {
  const text = cell.length > MAX_CELL_LENGTH ? "" : normalizeDateText(cell);
  for (const [pattern, buildDates] of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match) {
      const timeText = text.replace(match[0], " ").replace(/^[\s,.()-]*(t(?=\d))?|[\s,()-]+$/g, "");
      return { dates: buildDates(match.slice(1)), timeText };
    }
  }
  return null;
}

/** True when the cell holds a date, optionally with a time, and nothing else. */
export function isDateCell(cell: string): boolean {
  const timeText = parseDateCell(cell)?.timeText;
  return timeText !== undefined && (timeText === "" || parseTimeCell(timeText) !== null);
}

export function isDateWithoutYear(cell: string): boolean {
  return parseDateCell(cell) === null && DATE_WITHOUT_YEAR.test(normalizeDateText(cell));
}
