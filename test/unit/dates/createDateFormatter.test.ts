import { createDateFormatter } from "@/lib/dates/createDateFormatter";

const TODAY = "2027-01-22";

it.each([
  ["GB", "Friday 22 January"],
  ["US", "Friday, January 22"],
])("orders a long date for region %s", (region, expected) => {
  expect(createDateFormatter(region, TODAY).formatLongDate(TODAY)).toBe(expected);
});

it.each([
  ["GB", "15:20"],
  ["AU", "3:20 pm"],
])("formats a time for region %s", (region, expected) => {
  expect(createDateFormatter(region, TODAY).formatTime("15:20")).toBe(expected);
});

it("adds the year to a short date outside the current year", () => {
  expect(createDateFormatter("GB", TODAY).formatShortDate("2026-12-31")).toBe("31 Dec 2026");
});

it("states the year once for a range within one year", () => {
  const dateRange = { startDate: "2027-01-04", endDate: TODAY };

  expect(createDateFormatter("GB", TODAY).formatDateRange(dateRange)).toBe("4 Jan – 22 Jan 2027");
});
