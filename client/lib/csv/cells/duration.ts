import { normalizeCell } from "./normalizeCell";

export type DurationFormat = "hoursMinutes" | "minutesSeconds";

const MAX_CELL_LENGTH = 60;
const NUMBER = String.raw`(\d*\.?\d+)`;
const HOURS = "h(?:ou)?r?s?";
const MINUTES = "(?:m(?:in(?:ute)?s?)?|['’])";
const SECONDS = "s(?:ec(?:ond)?s?)?";

const BARE_NUMBER = new RegExp(String.raw`^[-+]?${NUMBER}(e[-+]?\d+)?$`);
// After hours, the minutes need no unit: "1h05".
const UNIT_LIST = new RegExp(
  `^(?:${NUMBER}${HOURS})?(?:${NUMBER}(?:${MINUTES}|$))?(?:${NUMBER}${SECONDS})?$`,
);
const COLON_SEPARATED = new RegExp(
  String.raw`^(\d+):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?(?:(${HOURS})|(${MINUTES}))?$`,
);
const UNDER_A_MINUTE = new RegExp(`^(<|under|lessthan)(1|a|one)${MINUTES}?$`);

/** True for text such as "1:05", which can be hours and minutes or minutes and seconds. */
export function isDurationAmbiguous(cell: string): boolean {
  return /^\d+:[0-5]\d$/.test(normalizeDurationText(cell));
}

export function detectDurationFormat(header: string): DurationFormat | undefined {
  if (/\bh+(rs?|ours?)? ?: ?m/i.test(header)) {
    return "hoursMinutes";
  }
  return /\bm+(ins?|inutes?)? ?: ?s/i.test(header) ? "minutesSeconds" : undefined;
}

/** Minutes per unit of a number that has no unit of its own. */
export function detectDurationUnit(header: string): number {
  const words = header.toLowerCase().split(/[^a-z]+/);
  if (words.some((word) => word.startsWith("min"))) {
    return 1;
  }
  if (words.some((word) => /^sec(ond)?s?$/.test(word)) || / [([]s[)\]]/i.test(header)) {
    return 1 / 60;
  }
  return words.some((word) => /^(h|hrs?|hours?)$/.test(word)) && !header.includes(":") ? 60 : 1;
}

function normalizeDurationText(cell: string): string {
  return (
    normalizeCell(cell)
      .replace(/^(['~]|about|approx(imately)?|around|roughly)\.?/, "")
      .replace(/(\d),(\d\d?)(?!\d)/, "$1.$2")
      .replace(/([a-z])[.,]/g, "$1")
      // A space between two digits stays, so that "5 10" is not read as 510.
      .replace(/\band\b|\s+(?![\s\d])|(?<![\s\d])\s+/g, "")
  );
}

function parseMinutes(
  text: string,
  unitMin: number,
  format: DurationFormat | undefined,
): number | null {
  if (BARE_NUMBER.test(text)) {
    return Number(text) * unitMin;
  }
  const [, first, second, third, hourUnit, minuteUnit] = COLON_SEPARATED.exec(text) ?? [];
  // A spreadsheet rewrites a typed 5:30 as 05:30:00, which could also be a true five and a half hours.
  if (format === "minutesSeconds" && third === "00" && Number(first) > 0) {
    return null;
  }
  if (first !== undefined) {
    const hasHours = Boolean(third ?? hourUnit) || (!minuteUnit && format === "hoursMinutes");
    return hasHours
      ? Number(first) * 60 + Number(second) + Number(third ?? 0) / 60
      : Number(first) + Number(second) / 60;
  }
  const [match, hours = 0, minutes = 0, seconds = 0] = UNIT_LIST.exec(text) ?? [];
  if (match) {
    return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
  }
  return UNDER_A_MINUTE.test(text) ? 0 : null;
}

/** Whole minutes, with 0 for under a minute. Null when the cell is not a single duration. */
export function parseDuration(
  cell: string,
  unitMin: number,
  format: DurationFormat | undefined,
): number | null {
  const minutes =
    cell.length > MAX_CELL_LENGTH
      ? null
      : parseMinutes(normalizeDurationText(cell), unitMin, format);
  if (minutes === null) {
    return null;
  }
  return minutes < 1 ? Math.floor(minutes) : Math.round(minutes);
}
