import { constantFrom } from "fast-check";

export const SEED = 20260610;

/** The extreme and the fractional offsets of the eight regions. Lord Howe's DST is 30 minutes. */
const TIME_ZONES = [
  "Africa/Johannesburg",
  "America/Los_Angeles",
  "America/New_York",
  "America/St_Johns",
  "Asia/Kolkata",
  "Australia/Adelaide",
  "Australia/Lord_Howe",
  "Australia/Perth",
  "Europe/Dublin",
  "Europe/London",
  "Pacific/Auckland",
  "Pacific/Chatham",
  "Pacific/Honolulu",
];

export const timeZoneArbitrary = constantFrom(...TIME_ZONES);

/** Maps each distinct key to its number of occurrences. */
export function countKeys(keys: (string | number)[]) {
  const counts: Record<string, number> = {};
  keys.forEach((key) => (counts[key] = (counts[key] ?? 0) + 1));
  return counts;
}

/** Converts `[key, count]` entries to the form that `countKeys` returns. */
export function omitZeroCounts(entries: [string, number][]) {
  return Object.fromEntries(entries.filter(([, count]) => count > 0));
}
