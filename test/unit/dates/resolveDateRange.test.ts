import { resolveDateRange } from "@/lib/dates/resolveDateRange";

const TODAY = "2026-06-28";

it("counts today as one of a preset's days", () => {
  expect(resolveDateRange("4weeks", TODAY, null)).toEqual({
    startDate: "2026-06-01",
    endDate: TODAY,
  });
});

it("extends all time to a record dated after today", () => {
  const loggedRange = { startDate: "2025-01-01", endDate: "2026-06-29" };

  expect(resolveDateRange("all", TODAY, loggedRange)).toEqual(loggedRange);
});

it("limits all time to today when nothing is logged", () => {
  expect(resolveDateRange("all", TODAY, null)).toEqual({ startDate: TODAY, endDate: TODAY });
});
