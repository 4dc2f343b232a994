import { estimateRateRatio } from "@/lib/statistics/estimateRateRatio";

/** Assigns consecutive day indexes to rows of `[stratum, isExposed, incidentCounts]`. */
const createObservations = (rows) =>
  rows
    .flatMap(([stratum, isExposed, incidentCounts]) =>
      incidentCounts.map((incidentCount) => ({ incidentCount, isExposed, stratum })),
    )
    .map((observation, dayIndex) => ({ dayIndex, ...observation }));

const expandTotal = (incidentCount, dayCount) => Array(dayCount).fill(0).fill(1, 0, incidentCount);

// R's `warpbreaks` data set: wool B is the exposure and tension is the stratum.
const WARPBREAKS_ROWS = [
  ["low", false, [26, 30, 54, 25, 70, 52, 51, 26, 67]],
  ["medium", false, [18, 21, 29, 17, 12, 18, 35, 30, 36]],
  ["high", false, [36, 21, 24, 18, 10, 43, 28, 15, 26]],
  ["low", true, [27, 14, 29, 19, 29, 31, 41, 20, 44]],
  ["medium", true, [42, 26, 19, 16, 39, 28, 21, 39, 29]],
  ["high", true, [20, 21, 24, 17, 13, 15, 15, 16, 28]],
];
const warpbreaks = createObservations(WARPBREAKS_ROWS);

describe("reference values", () => {
  // Rothman, Greenland and Lash (2008), as reproduced in the tests of the R package metafor.
  it("matches Modern Epidemiology, Table 15-2", () => {
    const observations = createObservations([
      [1, true, expandTotal(32, 52407)],
      [2, true, expandTotal(104, 43248)],
      [3, true, expandTotal(206, 28612)],
      [4, true, expandTotal(186, 12663)],
      [5, true, expandTotal(102, 5317)],
      [1, false, expandTotal(2, 18790)],
      [2, false, expandTotal(12, 10673)],
      [3, false, expandTotal(28, 5710)],
      [4, false, expandTotal(28, 2585)],
      [5, false, expandTotal(31, 1462)],
    ]);
    const criticalValueAt90Percent = 1.6448536;

    const { rateRatio, poissonVariance } = estimateRateRatio(observations);

    const errorFactor = Math.exp(criticalValueAt90Percent * Math.sqrt(poissonVariance));
    expect(rateRatio).toBeCloseTo(1.4247, 4);
    expect(rateRatio / errorFactor).toBeCloseTo(1.1944, 4);
    expect(rateRatio * errorFactor).toBeCloseTo(1.6994, 4);
  });

  it("matches R's glm and sandwich on warpbreaks", () => {
    expect(estimateRateRatio(warpbreaks)).toMatchObject({
      rateRatio: expect.closeTo(0.8138425, 7),
      poissonVariance: expect.closeTo(0.00265959, 8),
      quasiPoissonVariance: expect.closeTo(0.01133391, 8),
      neweyWestVariance: expect.closeTo(0.01114605, 8),
    });
  });

  it("matches SciPy's t distribution for the warpbreaks p-value and interval", () => {
    expect(estimateRateRatio(warpbreaks)).toMatchObject({
      degreesOfFreedom: 50,
      pValue: expect.closeTo(0.058673, 5),
      confidenceInterval: {
        lower: expect.closeTo(0.657164, 5),
        upper: expect.closeTo(1.007875, 5),
      },
    });
  });
});

describe("strata", () => {
  it.each([true, false])("drops a stratum in which isExposed is always %s", (isExposed) => {
    const observations = createObservations([...WARPBREAKS_ROWS, ["extra", isExposed, [90, 80]]]);

    expect(estimateRateRatio(observations)).toEqual(estimateRateRatio(warpbreaks));
  });

  it("counts a stratum without incidents only in the dispersion's degrees of freedom", () => {
    const observations = createObservations([
      ...WARPBREAKS_ROWS,
      ["zero", true, [0]],
      ["zero", false, [0]],
    ]);

    expect(estimateRateRatio(observations).quasiPoissonVariance).toBeCloseTo(
      (0.01133391 * 50) / 51,
      7,
    );
  });

  it("returns the counts of the retained strata", () => {
    expect(estimateRateRatio(warpbreaks).retainedCounts).toEqual({
      exposed: { dayCount: 27, incidentCount: 682 },
      unexposed: { dayCount: 27, incidentCount: 838 },
    });
  });
});

describe("Newey-West lags", () => {
  const getVarianceAtSpacing = (spacingDays) =>
    estimateRateRatio(warpbreaks.map((day) => ({ ...day, dayIndex: day.dayIndex * spacingDays })))
      .neweyWestVariance;

  it("follows dayIndex regardless of array order", () => {
    const reordered = [...warpbreaks].sort(
      (first, second) => first.incidentCount - second.incidentCount,
    );

    expect(estimateRateRatio(reordered).neweyWestVariance).toBeCloseTo(0.01114605, 8);
  });

  it("includes the covariance of observations 7 days apart", () => {
    expect(getVarianceAtSpacing(7)).not.toBe(getVarianceAtSpacing(100));
  });

  it("excludes the covariance of observations 8 days apart", () => {
    expect(getVarianceAtSpacing(8)).toBe(getVarianceAtSpacing(100));
  });
});

describe("one stratum", () => {
  const estimateFromCounts = (exposedCounts, unexposedCounts) =>
    estimateRateRatio(
      createObservations([
        [0, true, exposedCounts],
        [0, false, unexposedCounts],
      ]),
    );

  it.each([
    ["poissonVariance", [4, 4, 4, 4]],
    ["quasiPoissonVariance", [0, 20, 0, 20, 0, 20]],
    ["neweyWestVariance", [...Array(20).fill(0), ...Array(20).fill(4)]],
  ])("takes standardError from %s when it is the largest", (varianceName, exposedCounts) => {
    const estimate = estimateFromCounts(exposedCounts, Array(exposedCounts.length).fill(2));

    expect(estimate.standardError).toBe(Math.sqrt(estimate[varianceName]));
  });

  it("caps pValue at 1 for equal rates", () => {
    expect(estimateFromCounts([1, 1], [1]).pValue).toBe(1);
  });

  it.each([
    ["observations", [], []],
    ["exposed incidents", [0, 0], [1, 2]],
    ["unexposed incidents", [1, 2], [0, 0]],
    ["degrees of freedom", [1], [2]],
  ])("returns null without %s", (_, exposedCounts, unexposedCounts) => {
    expect(estimateFromCounts(exposedCounts, unexposedCounts)).toBeNull();
  });
});
