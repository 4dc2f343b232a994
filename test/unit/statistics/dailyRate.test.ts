import { computeDailyRate, summarizePeriod } from "@/lib/statistics/dailyRate";

import { createLoggedDays, getDate } from "./loggedDayFixtures";

const dateRange = { startDate: getDate(0), endDate: getDate(27) };

describe("computeDailyRate", () => {
  const input = {
    dateRange,
    firstLoggedDate: getDate(-10),
    today: getDate(40),
    incidentCount: 42,
    loggedDayCount: 21,
  };

  it("divides by logged days when three quarters of the days are logged", () => {
    expect(computeDailyRate(input).incidentsPerLoggedDay).toBe(2);
  });

  it("returns a null rate below three quarters", () => {
    expect(computeDailyRate({ ...input, loggedDayCount: 20 }).incidentsPerLoggedDay).toBeNull();
  });

  it("excludes days before firstLoggedDate from dayCount", () => {
    expect(computeDailyRate({ ...input, firstLoggedDate: getDate(3) }).dayCount).toBe(25);
  });

  it("excludes days after today from dayCount", () => {
    expect(computeDailyRate({ ...input, today: getDate(23) }).dayCount).toBe(24);
  });

  it.each([null, getDate(35)])("has no days when firstLoggedDate is %s", (firstLoggedDate) => {
    expect(
      computeDailyRate({ ...input, firstLoggedDate, incidentCount: 0, loggedDayCount: 0 }),
    ).toMatchObject({ dayCount: 0, incidentsPerLoggedDay: null });
  });
});

describe("summarizePeriod", () => {
  it("counts a logged day without incidents as zero", () => {
    const loggedDays = createLoggedDays(2, (index) => ({ incidentCount: [3, 0][index] }));

    expect(summarizePeriod(loggedDays, dateRange, getDate(1))).toMatchObject({
      loggedDayCount: 2,
      incidentDayCount: 1,
      incidentsPerLoggedDay: 1.5,
    });
  });

  it("ignores logged days after today", () => {
    expect(summarizePeriod(createLoggedDays(28), dateRange, getDate(9)).loggedDayCount).toBe(10);
  });
});
