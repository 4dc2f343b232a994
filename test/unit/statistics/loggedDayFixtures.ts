import { addDays } from "@/lib/dates/localDate";

const MONDAY = "2026-01-05";

/** Day 0 is a Monday. */
export const getDate = (dayIndex) => addDays(MONDAY, dayIndex);

export const isWeekend = (dayIndex) => dayIndex % 7 >= 5;

/** `getOverrides` returns null for an unlogged day. */
export function createLoggedDays(dayCount, getOverrides = () => ({})) {
  const defaults = { incidentCount: 1, gluten: "unknown", casein: "unknown", sleep: "unknown" };
  return Array.from({ length: dayCount }).flatMap((_, dayIndex) => {
    const overrides = getOverrides(dayIndex);
    return overrides ? [{ date: getDate(dayIndex), ...defaults, ...overrides }] : [];
  });
}
