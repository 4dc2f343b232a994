import {
  describeCoverage,
  describeHeatMap,
  describeIntake,
  listHeadlineFigures,
} from "@/lib/statistics/describeFigures";
import { formatPercentage, formatRate } from "@/lib/statistics/formatNumbers";
import { buildHeatMap } from "@/lib/statistics/heatMap";
import { loadOverview, loadSequences } from "@/lib/statistics/loadFigures";

import { formatter, t } from "./localeFixtures";
import {
  createTestRepositories,
  findCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
} from "../../fixtures";
import { setTimeZone } from "../../support/timeZone";

const TODAY = "2026-06-10";

describe("figures of a date range", () => {
  let repositories;
  let filter;

  beforeEach(async () => {
    repositories = await createTestRepositories();
    const { id: individualId } = await insertIndividual(repositories);
    filter = { individualId, dateRange: { startDate: "2026-06-01", endDate: TODAY } };
  });

  const addIncident = (date, overrides = {}) =>
    insertIncident(repositories, { individualId: filter.individualId, date, ...overrides });
  const addDailyLog = (date, overrides = {}) =>
    insertDailyLog(repositories, { individualId: filter.individualId, date, ...overrides });
  const getOverview = (today = TODAY) => loadOverview(repositories, filter, today);

  it("includes the first and last minute of the range and nothing beyond", async () => {
    await addIncident("2026-05-31", { time: "23:59" });
    await addIncident("2026-06-01", { time: "00:00" });
    await addIncident("2026-06-10", { time: "23:59" });
    await addIncident("2026-06-11", { time: "00:00" });

    expect(await getOverview()).toMatchObject({
      period: { incidentCount: 2 },
      loggedDays: [{ date: "2026-06-01" }, { date: "2026-06-10" }],
    });
  });

  it("keeps a Sydney morning on its local date, weekday and hour", async () => {
    setTimeZone("Australia/Sydney");
    await addIncident("2026-06-03", { time: "07:30" });
    setTimeZone("America/New_York");

    expect((await getOverview()).loggedDays).toMatchObject([{ date: "2026-06-03" }]);
    expect(await repositories.statistics.countByTime(filter)).toEqual([
      { weekday: 3, hour: 7, incidentCount: 1 },
    ]);
  });

  it("keeps one incident on each day around a DST transition", async () => {
    setTimeZone("America/New_York");
    filter.dateRange = { startDate: "2026-03-07", endDate: "2026-03-09" };
    await addIncident("2026-03-07", { time: "23:30" });
    await addIncident("2026-03-08", { time: "23:30" });
    await addIncident("2026-03-09", { time: "00:30" });

    const { loggedDays } = await getOverview();

    expect(loggedDays.map(({ incidentCount }) => incidentCount)).toEqual([1, 1, 1]);
  });

  it("counts an incident dated after the device's date", async () => {
    await addIncident("2026-06-10");

    expect((await getOverview("2026-06-09")).period.incidentCount).toBe(1);
  });

  it("shows the rate when three quarters of the days since the first record are logged", async () => {
    await addIncident("2026-06-07");
    await addDailyLog("2026-06-08");
    await addDailyLog("2026-06-09");

    const overview = await getOverview();

    expect(listHeadlineFigures(t, formatter, overview)).toContainEqual({
      value: "0.3",
      label: "per logged day",
    });
    expect(describeCoverage(t, overview.period)).toBe("3 of 4 days logged since the first record");
  });

  it("shows days with incidents instead of the rate when too few days are logged", async () => {
    await addDailyLog("2026-05-01");
    await addIncident("2026-06-09");
    await addIncident("2026-06-10");

    const [, figure] = listHeadlineFigures(t, formatter, await getOverview());

    expect(figure).toEqual({ value: "2", label: "days with incidents" });
  });

  it("never counts an unknown intake as none", async () => {
    await addIncident("2026-06-02");
    await addDailyLog("2026-06-03", { casein: "none" });

    expect(describeIntake(t, await getOverview(), "casein")).toEqual([
      "0 incidents on 1 day without casein",
      "1 day with casein not filled in",
    ]);
  });

  it("omits a sequence that occurs only once", async () => {
    const findIds = async (label) => [(await findCategory(repositories, label)).id];
    await addIncident(TODAY, {
      precipitatorIds: await findIds("Transition"),
      behaviourIds: await findIds("Crying"),
      responseIds: await findIds("Gave space"),
    });

    expect(await loadSequences(repositories, filter)).toEqual([]);
  });
});

describe("heat map", () => {
  const buildSundayHeatMap = (...hours) =>
    buildHeatMap(
      hours.map((hour) => ({ weekday: 0, hour, incidentCount: 1 })),
      0,
    );

  it("starts on the region's first weekday", () => {
    expect(buildHeatMap([], 1).rows.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });

  it("assigns a boundary hour to the later column", () => {
    const [{ cells }] = buildSundayHeatMap(0, 5, 6, 23).rows;

    expect(cells.map(({ incidentCount }) => incidentCount)).toEqual([2, 1, 0, 0, 0, 0, 1]);
  });

  it("counts an unknown time separately from midnight", () => {
    expect(buildSundayHeatMap(null)).toMatchObject({ maxCellCount: 0, unknownTimeCount: 1 });
  });

  it.each([
    [[9, 15, 17], "Most often between 15:00 and 18:00"],
    [[9, 15], "No single time of day stands out"],
  ])("describes the hours %j as %p", (hours, expectedSentence) => {
    expect(describeHeatMap(t, formatter, buildSundayHeatMap(...hours))).toBe(expectedSentence);
  });
});

it.each([
  [22, 54, "40.7%"],
  [23, 80, "28.8%"],
  [3, 3, "100.0%"],
])("formats %i of %i as %s", (count, totalCount, expectedText) => {
  expect(formatPercentage(count, totalCount)).toBe(expectedText);
});

it("never rounds a positive rate to zero", () => {
  expect(formatRate(1 / 56)).toBe("0.02");
});
