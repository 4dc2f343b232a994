import { compareFactors } from "@/lib/statistics/compareFactors";

import { createLoggedDays, getDate, isWeekend } from "./loggedDayFixtures";

const isEven = (dayIndex) => dayIndex % 2 === 0;

const createGlutenDays = ({
  dayCount = 56,
  isExposed = isEven,
  exposedRate = 1,
  unexposedRate = 1,
}) =>
  createLoggedDays(dayCount, (dayIndex) =>
    isExposed(dayIndex)
      ? { gluten: "some", incidentCount: exposedRate }
      : { gluten: "none", incidentCount: unexposedRate },
  );

const compareGluten = (loggedDays, todayIndex = 56) =>
  compareFactors(loggedDays, getDate(todayIndex))[0];

describe("requirements", () => {
  it("reports insufficient data for every factor of an empty history", () => {
    expect(compareFactors([], getDate(0))).toMatchObject([
      { factor: "gluten", state: "insufficientData", dateRange: null },
      { factor: "casein", state: "insufficientData", dateRange: null },
      { factor: "sleep", state: "insufficientData", dateRange: null },
    ]);
  });

  const compareExposure = (isExposed) => compareGluten(createGlutenDays({ isExposed }));

  describe.each([
    ["elapsedDays", 56, (count) => compareGluten(createGlutenDays({}), count)],
    ["exposedDays", 10, (count) => compareExposure((index) => isEven(index) && index < 2 * count)],
    [
      "unexposedDays",
      10,
      (count) => compareExposure((index) => isEven(index) || index > 2 * count),
    ],
    [
      "switches",
      6,
      (count) => compareExposure((index) => isEven(Math.min(Math.floor(index / 4), count))),
    ],
    [
      "incidents",
      20,
      (count) =>
        compareGluten(
          createGlutenDays({}).map((day, index) => ({
            ...day,
            incidentCount: index < count ? 1 : 0,
          })),
        ),
    ],
  ])("%s", (kind, requiredCount, compareWithCount) => {
    it(`is unmet at ${requiredCount - 1}`, () => {
      expect(compareWithCount(requiredCount - 1)).toMatchObject({
        state: "insufficientData",
        unmetRequirements: [{ kind, actualCount: requiredCount - 1, requiredCount }],
      });
    });

    it(`is met at ${requiredCount}`, () => {
      expect(compareWithCount(requiredCount).state).toBe("noPattern");
    });
  });

  it("counts the days of an incomplete first block as progress", () => {
    expect(compareGluten(createGlutenDays({ dayCount: 12 }), 11).unmetRequirements).toContainEqual({
      kind: "unexposedDays",
      actualCount: 6,
      requiredCount: 10,
    });
  });
});

describe("states", () => {
  it("reports a pattern just below an adjusted p-value of 0.005", () => {
    expect(compareGluten(createGlutenDays({ exposedRate: 6, unexposedRate: 4 }))).toMatchObject({
      state: "pattern",
      direction: "more",
      adjustedPValue: expect.closeTo(0.00495, 5),
    });
  });

  it("reports no pattern just above an adjusted p-value of 0.005", () => {
    expect(compareGluten(createGlutenDays({ exposedRate: 13, unexposedRate: 10 }))).toMatchObject({
      state: "noPattern",
      adjustedPValue: expect.closeTo(0.0053, 4),
    });
  });

  it("reports a lower rate on exposed days as fewer", () => {
    expect(compareGluten(createGlutenDays({ unexposedRate: 4 })).direction).toBe("fewer");
  });

  it.each(["exposedRate", "unexposedRate"])("reports counts only when %s is 0", (rateName) => {
    expect(compareGluten(createGlutenDays({ [rateName]: 0 })).state).toBe("countsOnly");
  });

  it("includes untestable factors in the Holm family", () => {
    const { adjustedPValue, estimate } = compareGluten(createGlutenDays({ exposedRate: 2 }));

    expect(adjustedPValue).toBe(3 * estimate.pValue);
  });
});

describe("blocks and strata", () => {
  it.each([
    ["excludes a block that ends today", 83, 55],
    ["includes a block that ended yesterday", 84, 83],
  ])("%s", (_, todayIndex, expectedEndIndex) => {
    expect(compareGluten(createGlutenDays({ dayCount: 84 }), todayIndex)).toMatchObject({
      dateRange: { startDate: getDate(0), endDate: getDate(expectedEndIndex) },
      retainedCounts: { exposed: { dayCount: (expectedEndIndex + 1) / 2 } },
    });
  });

  it("includes every day through today in totalCounts", () => {
    expect(
      compareGluten(createGlutenDays({ dayCount: 84, exposedRate: 2 }), 59).totalCounts,
    ).toEqual({
      exposed: { dayCount: 30, incidentCount: 60 },
      unexposed: { dayCount: 30, incidentCount: 30 },
    });
  });

  it("does not attribute a difference between blocks to a factor", () => {
    const loggedDays = createGlutenDays({ isExposed: (index) => index < 28, exposedRate: 9 });

    expect(compareGluten(loggedDays).retainedCounts.exposed.dayCount).toBe(0);
  });

  it("does not attribute a weekend effect to a factor that is more common at weekends", () => {
    const loggedDays = createLoggedDays(56, (index) =>
      isWeekend(index)
        ? { incidentCount: 9, gluten: index % 4 === 0 ? "none" : "some" }
        : { incidentCount: 1, gluten: index % 4 === 0 ? "some" : "none" },
    );

    expect(compareGluten(loggedDays).estimate.rateRatio).toBeCloseTo(1, 10);
  });

  it("keeps block boundaries in calendar days when days are unlogged", () => {
    const loggedDays = createGlutenDays({ isExposed: (index) => index < 28 }).filter((_, index) =>
      isEven(index),
    );

    expect(compareGluten(loggedDays).retainedCounts.exposed.dayCount).toBe(0);
  });
});

describe("exposure", () => {
  it.each([
    ["gluten", "some", 1, 0],
    ["gluten", "high", 1, 0],
    ["gluten", "none", 0, 1],
    ["gluten", "unknown", 0, 0],
    ["casein", "high", 1, 0],
    ["casein", "none", 0, 1],
    ["sleep", "poor", 1, 0],
    ["sleep", "ok", 0, 1],
    ["sleep", "good", 0, 1],
    ["sleep", "unknown", 0, 0],
  ])(
    "counts %s %s as %i exposed and %i unexposed days",
    (factor, value, exposedCount, unexposedCount) => {
      const comparisons = compareFactors(
        createLoggedDays(1, () => ({ [factor]: value })),
        getDate(0),
      );

      expect(
        comparisons.find((comparison) => comparison.factor === factor).totalCounts,
      ).toMatchObject({
        exposed: { dayCount: exposedCount },
        unexposed: { dayCount: unexposedCount },
      });
    },
  );
});

describe("coOccurringFactors", () => {
  it.each([
    [
      "includes a factor present on the same days",
      (index) => (isEven(index) ? "some" : "none"),
      ["casein"],
    ],
    ["excludes a factor present on every day", () => "some", []],
    [
      "excludes a factor present on half of the exposed days",
      (index) => (index % 4 === 0 ? "some" : "none"),
      [],
    ],
    [
      "excludes a factor unknown on the unexposed days",
      (index) => (isEven(index) ? "some" : "unknown"),
      [],
    ],
  ])("%s", (_, getCasein, expectedFactors) => {
    const loggedDays = createGlutenDays({}).map((day, index) => ({
      ...day,
      casein: getCasein(index),
    }));

    expect(compareGluten(loggedDays).coOccurringFactors).toEqual(expectedFactors);
  });

  it("is empty with fewer than 10 days in a group", () => {
    const loggedDays = createGlutenDays({ dayCount: 19 }).map((day) => ({
      ...day,
      casein: day.gluten,
    }));

    expect(compareGluten(loggedDays).coOccurringFactors).toEqual([]);
  });
});
