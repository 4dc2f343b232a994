import { REGION_CONVENTIONS } from "@/constants/regions";
import { listAxisTicks, listPhaseMarkers, listSegmentWidths } from "@/lib/statistics/chartLayout";
import { buildTrend, listPhaseLines, selectTrendUnit } from "@/lib/statistics/trend";

import { buildIntervention } from "../../fixtures";

const MONDAY = 1;

const toLoggedDays = (countsByDate) =>
  Object.entries(countsByDate).map(([date, incidentCount]) => ({ date, incidentCount }));

describe("buildTrend", () => {
  it.each([
    ["GB", [2, 1]],
    ["US", [3]],
  ])("groups a Sunday and a Monday by the first weekday of %s", (region, expectedCounts) => {
    const { buckets } = buildTrend(
      toLoggedDays({ "2026-06-07": 2, "2026-06-08": 1 }),
      { startDate: "2026-06-07", endDate: "2026-06-10" },
      REGION_CONVENTIONS[region].firstWeekday,
    );

    expect(buckets.map(({ incidentCount }) => incidentCount)).toEqual(expectedCounts);
  });

  it("keeps partial and unlogged weeks in order across a year boundary", () => {
    const { buckets } = buildTrend(
      toLoggedDays({ "2025-12-31": 1, "2026-01-01": 1, "2026-01-12": 1 }),
      { startDate: "2025-12-31", endDate: "2026-01-18" },
      MONDAY,
    );

    expect(buckets).toMatchObject([
      { incidentCount: 2, isPartial: true },
      { loggedDayCount: 0 },
      { incidentCount: 1, isPartial: false },
    ]);
  });

  it("ignores logged days outside the range", () => {
    const { buckets } = buildTrend(
      toLoggedDays({ "2026-06-01": 4, "2026-06-02": 1, "2026-06-04": 8 }),
      { startDate: "2026-06-02", endDate: "2026-06-03" },
      MONDAY,
    );

    expect(buckets).toMatchObject([{ incidentCount: 1, loggedDayCount: 1 }]);
  });

  it.each([
    ["month", ["2024-01-31", "2024-02-29", "2024-03-31", "2024-04-02"]],
    ["quarter", ["2024-03-31", "2024-04-02"]],
  ])("ends each %s on its last calendar day", (unit, expectedEndDates) => {
    const dateRange = { startDate: "2024-01-31", endDate: "2024-04-02" };

    const { buckets } = buildTrend([], dateRange, MONDAY, unit);

    expect(buckets.map((bucket) => bucket.dateRange.endDate)).toEqual(expectedEndDates);
  });
});

it.each([
  ["2025-06-11", "week"],
  ["2024-06-11", "month"],
  ["2021-06-11", "quarter"],
  ["2011-06-11", "year"],
])("groups the range from %s to 2026-06-10 by %s", (startDate, expectedUnit) => {
  expect(selectTrendUnit({ startDate, endDate: "2026-06-10" })).toBe(expectedUnit);
});

describe("listPhaseLines", () => {
  const { buckets } = buildTrend([], { startDate: "2026-06-05", endDate: "2026-06-14" }, MONDAY);

  it("draws an intervention on a week's first day at the boundary between the bars", () => {
    const phaseLines = listPhaseLines(buckets, [buildIntervention({ date: "2026-06-08" })]);

    expect(phaseLines).toMatchObject([{ position: 0.5 }]);
  });

  it("omits an intervention outside the buckets", () => {
    expect(listPhaseLines(buckets, [buildIntervention({ date: "2026-06-04" })])).toEqual([]);
  });
});

it("merges the markers of phase lines that would overlap", () => {
  const phaseLines = [0.1, 0.5, 0.5, 0.55, 0.9].map((position) => ({ position }));

  expect(listPhaseMarkers(phaseLines, 0.1).map(({ text }) => text)).toEqual(["1", "2–4", "5"]);
});

it.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [25, [0, 10, 20, 30]],
  [540, [0, 200, 400, 600]],
])("starts the axis for a maximum of %i at zero, with integer ticks", (maxCount, expectedTicks) => {
  expect(listAxisTicks(maxCount)).toEqual(expectedTicks);
});

it.each([
  [[4], [102]],
  [
    [1, 3],
    [25, 75],
  ],
  [
    [1, 1000, 1],
    [2, 94, 2],
  ],
])("keeps a stacked bar's length for the counts %j", (counts, expectedWidths) => {
  expect(listSegmentWidths(counts, 102, 2)).toEqual(expectedWidths);
});
