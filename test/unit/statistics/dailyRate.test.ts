import { summarizePeriod } from "@/lib/statistics/dailyRate";

import { createLoggedDays, getDate } from "./loggedDayFixtures";

const dateRange = { startDate: getDate(0), endDate: getDate(27) };

function summarizeDays({
  loggedDayCount = 0,
  today = getDate(40),
  firstLoggedDate = getDate(-10),
}) {
  const loggedDays = createLoggedDays(loggedDayCount, () => ({ incidentCount: 2 }));
  return summarizePeriod(loggedDays, dateRange, today, firstLoggedDate);
}

it("divides by logged days when three quarters of the days are logged", () => {
  expect(summarizeDays({ loggedDayCount: 21 }).incidentsPerLoggedDay).toBe(2);
});

it("returns a null rate below three quarters", () => {
  expect(summarizeDays({ loggedDayCount: 20 }).incidentsPerLoggedDay).toBeNull();
});

it("excludes days before firstLoggedDate from dayCount", () => {
  expect(summarizeDays({ firstLoggedDate: getDate(3) }).dayCount).toBe(25);
});

it("excludes days after today from dayCount", () => {
  expect(summarizeDays({ today: getDate(23) }).dayCount).toBe(24);
});

it("ignores logged days after today", () => {
  expect(summarizeDays({ loggedDayCount: 28, today: getDate(9) }).loggedDayCount).toBe(10);
});

it.each([null, getDate(35)])("has no days when firstLoggedDate is %s", (firstLoggedDate) => {
  expect(summarizeDays({ firstLoggedDate })).toMatchObject({
    dayCount: 0,
    incidentsPerLoggedDay: null,
  });
});

it("counts a logged day without incidents as zero", () => {
  const loggedDays = createLoggedDays(2, (index) => ({ incidentCount: [3, 0][index] }));

  expect(summarizePeriod(loggedDays, dateRange, getDate(1))).toMatchObject({
    loggedDayCount: 2,
    incidentDayCount: 1,
    incidentsPerLoggedDay: 1.5,
  });
});
