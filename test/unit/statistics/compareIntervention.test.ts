import { compareIntervention } from "@/lib/statistics/compareIntervention";

import { createLoggedDays, getDate, isWeekend } from "./loggedDayFixtures";

const intervention = { id: "subject", date: getDate(56) };

const createStepChange = (rateBefore, rateAfter) =>
  createLoggedDays(84, (index) => ({ incidentCount: index < 56 ? rateBefore : rateAfter }));

const compareDays = (loggedDays, todayIndex = 84) =>
  compareIntervention(intervention, [intervention], loggedDays, getDate(todayIndex));

describe("periods", () => {
  it("summarises the 56 days before the intervention and the 28 days from its date", () => {
    expect(compareDays(createStepChange(2, 1))).toMatchObject({
      before: { dayCount: 56, loggedDayCount: 56, incidentCount: 112, incidentsPerLoggedDay: 2 },
      after: { dayCount: 28, loggedDayCount: 28, incidentCount: 28, incidentsPerLoggedDay: 1 },
    });
  });

  it("ignores days outside both periods", () => {
    const loggedDays = createStepChange(2, 1);
    const createOutlier = (dayIndex) => ({ date: getDate(dayIndex), incidentCount: 50 });

    expect(compareDays([createOutlier(-1), ...loggedDays, createOutlier(84)], 200)).toEqual(
      compareDays(loggedDays),
    );
  });

  it("lists the other interventions dated within either period", () => {
    const others = [-1, 0, 56, 83, 84].map((index) => ({
      id: `day${index}`,
      date: getDate(index),
    }));

    const comparison = compareIntervention(
      intervention,
      [intervention, ...others],
      [],
      getDate(84),
    );

    expect(comparison.overlappingInterventions.map(({ id }) => id)).toEqual([
      "day0",
      "day56",
      "day83",
    ]);
  });

  it("does not attribute unlogged weekends to the intervention", () => {
    const loggedDays = createLoggedDays(84, (index) => {
      if (!isWeekend(index)) return { incidentCount: 1 };
      return index < 63 ? { incidentCount: 9 } : null;
    });

    expect(compareDays(loggedDays).estimate.rateRatio).toBeCloseTo(1, 10);
  });
});

describe("incomplete after period", () => {
  it.each([
    ["before the intervention", 30, 54],
    ["on the first day", 56, 28],
    ["on the last day", 83, 1],
  ])("is waiting %s", (_, todayIndex, remainingDayCount) => {
    expect(compareDays(createStepChange(9, 1), todayIndex)).toMatchObject({
      state: "waiting",
      remainingDayCount,
    });
  });

  it("reports counts only when the completed before period has too few logged days", () => {
    expect(compareDays(createLoggedDays(60).slice(50), 60)).toMatchObject({
      state: "countsOnly",
      unmetRequirements: [{ kind: "loggedDaysBefore", actualCount: 6, requiredCount: 42 }],
    });
  });
});

describe.each([
  ["loggedDaysBefore", 42, (count) => createLoggedDays(84).slice(56 - count)],
  ["loggedDaysAfter", 21, (count) => createLoggedDays(56 + count)],
  [
    "incidents",
    20,
    (count) =>
      createLoggedDays(84, (index) => ({
        incidentCount: index % 4 === 0 && index < 4 * count ? 1 : 0,
      })),
  ],
])("requirement %s", (kind, requiredCount, createDaysWithCount) => {
  it(`is unmet at ${requiredCount - 1}`, () => {
    expect(compareDays(createDaysWithCount(requiredCount - 1))).toMatchObject({
      state: "countsOnly",
      unmetRequirements: [{ kind, actualCount: requiredCount - 1, requiredCount }],
    });
  });

  it(`is met at ${requiredCount}`, () => {
    expect(compareDays(createDaysWithCount(requiredCount)).state).toBe("ordinary");
  });
});

describe("states", () => {
  it("is significant just below a p-value of 0.01", () => {
    expect(compareDays(createStepChange(11, 9))).toMatchObject({
      state: "significant",
      direction: "fewer",
      estimate: { pValue: expect.closeTo(0.00883, 5) },
    });
  });

  it("is ordinary just above a p-value of 0.01", () => {
    expect(compareDays(createStepChange(3, 2))).toMatchObject({
      state: "ordinary",
      estimate: { pValue: expect.closeTo(0.01028, 5) },
    });
  });

  it("reports a higher rate after the intervention as more", () => {
    expect(compareDays(createStepChange(1, 3)).direction).toBe("more");
  });

  it("reports counts only when a period has no incidents", () => {
    expect(compareDays(createStepChange(2, 0))).toMatchObject({
      state: "countsOnly",
      unmetRequirements: [],
    });
  });
});
