import { getMonthRange } from "@/lib/dates/getMonthRange";

it.each([
  ["2026-06-10", 0, "2026-06-01", "2026-06-30"],
  ["2026-01-31", 1, "2026-02-01", "2026-02-28"],
  ["2028-03-31", -1, "2028-02-01", "2028-02-29"],
  ["2026-01-01", -1, "2025-12-01", "2025-12-31"],
])("maps %s with monthOffset %i to %s through %s", (date, monthOffset, startDate, endDate) => {
  expect(getMonthRange(date, monthOffset)).toEqual({ startDate, endDate });
});
