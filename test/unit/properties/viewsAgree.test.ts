import { assert, asyncProperty } from "fast-check";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { buildDayCsv } from "@/lib/csv/export/buildDayCsv";
import { getStartTime } from "@/lib/dates/incidentStart";
import { loadReportData } from "@/lib/report/loadReportData";
import { loadOverview, loadSeverityBreakdown } from "@/lib/statistics/loadFigures";

import {
  conditionsArbitrary,
  historyArbitrary,
  INDIVIDUAL,
  listExpectedDays,
  listExpectedIncidents,
  scopeArbitrary,
  writeHistory,
} from "./history";
import { countKeys, omitZeroCounts, SEED } from "./support";
import { buildReportRequest } from "../../fixtures/report";
import { exportRecords, readRecords } from "../csv/support";
import { openTestDatabase } from "../database/support";

const TODAY = "2026-06-10";
const SORT_COLUMNS = ["date", "severity", "location", "precipitators", "duration"];
const PAGE_SIZE = 3;

function assertForAnyHistory(checkViews) {
  const property = asyncProperty(
    historyArbitrary,
    scopeArbitrary,
    conditionsArbitrary,
    async (history, scope, conditions) => {
      const { driver, repositories } = await openTestDatabase();
      await writeHistory(repositories, history);
      await checkViews({ repositories, history, scope, filter: { ...scope, ...conditions } });
      await driver.closeConnection();
    },
  );
  return assert(property, { seed: SEED, numRuns: 15 });
}

function countRows(rows) {
  return countKeys(
    rows.map(({ date, time, severity, durationMin }) => [date, time, severity, durationMin].join()),
  );
}

function countStoredRows(incidents) {
  return countRows(
    incidents.map((incident) => ({
      ...incident,
      date: incident.localDate,
      time: getStartTime(incident),
    })),
  );
}

function toDayEntries(days) {
  return days.map(({ date, incidentCount }) => [date, incidentCount]);
}

async function readAllPages({ incidents }, filter, sort) {
  const rows = [];
  for (let offset = 0; rows.length === offset; offset += PAGE_SIZE) {
    rows.push(...(await incidents.listIncidents(filter, sort, { offset, limit: PAGE_SIZE })));
  }
  return rows;
}

it("has the same logged days in Calendar, Stats and the day CSV", () =>
  assertForAnyHistory(async ({ repositories, history, scope }) => {
    const expectedDays = listExpectedDays(history, scope);

    const calendarDays = await repositories.incidents.listDaySummaries(
      INDIVIDUAL.id,
      scope.dateRange,
    );
    const overview = await loadOverview(repositories, scope, TODAY);
    const csvDays = readRecords((await buildDayCsv(repositories, scope)).text)
      .filter(({ logged }) => logged === "yes")
      .map(({ date, incidents }) => [date, Number(incidents)]);

    expect(toDayEntries(calendarDays)).toEqual(expectedDays);
    expect(toDayEntries(overview.loggedDays)).toEqual(expectedDays);
    expect(csvDays).toEqual(expectedDays);
  }));

it("lists each incident of the range once in the incident CSV", () =>
  assertForAnyHistory(async ({ repositories, history, scope }) => {
    const expectedRows = countRows(listExpectedIncidents(history, scope));

    const csvRows = await exportRecords(repositories, scope);

    expect(countRows(csvRows.map((row) => ({ ...row, durationMin: row.duration })))).toEqual(
      expectedRows,
    );
  }));

it("gives the report the overview of Stats and the incidents of the range", () =>
  assertForAnyHistory(async ({ repositories, history, scope }) => {
    const report = await loadReportData(repositories, buildReportRequest(INDIVIDUAL, scope));

    expect(report.overview).toEqual(await loadOverview(repositories, scope, TODAY));
    expect(countStoredRows(report.incidents)).toEqual(
      countRows(listExpectedIncidents(history, scope)),
    );
  }));

it("lists each matching incident once in Table, under every sort", () =>
  assertForAnyHistory(async ({ repositories, history, filter }) => {
    const expectedIncidents = listExpectedIncidents(history, filter);

    expect(await repositories.incidents.countIncidents(filter)).toBe(expectedIncidents.length);
    for (const column of SORT_COLUMNS) {
      const rows = await readAllPages(repositories, filter, { column, direction: "descending" });
      expect(countStoredRows(rows)).toEqual(countRows(expectedIncidents));
    }
  }));

it("counts the matching incidents by date, severity and time in Stats", () =>
  assertForAnyHistory(async ({ repositories: { statistics }, history, filter }) => {
    const countExpected = (getKey) => countKeys(listExpectedIncidents(history, filter).map(getKey));

    const dayEntries = toDayEntries(await statistics.listLoggedDays(filter));
    const severityEntries = Object.entries(await statistics.countBySeverity(filter));
    const timeEntries = (await statistics.countByTime(filter)).map(
      ({ weekday, hour, incidentCount }) => [`${weekday} ${hour}`, incidentCount],
    );

    expect(omitZeroCounts(dayEntries)).toEqual(countExpected(({ date }) => date));
    expect(omitZeroCounts(severityEntries)).toEqual(countExpected(({ severity }) => severity));
    expect(omitZeroCounts(timeEntries)).toEqual(
      countExpected(
        ({ date, time }) => `${new Date(date).getUTCDay()} ${time && parseInt(time, 10)}`,
      ),
    );
  }));

it("counts the matching incidents by category in Stats, with and without conditions", () =>
  assertForAnyHistory(async ({ repositories, history, scope, filter }) => {
    for (const statsFilter of [scope, filter]) {
      const incidents = listExpectedIncidents(history, statsFilter);
      for (const kind of CATEGORY_KINDS) {
        const { rows } = await loadSeverityBreakdown(repositories, statsFilter, kind);

        expect(omitZeroCounts(rows.map((row) => [row.category.id, row.incidentCount]))).toEqual(
          countKeys(incidents.flatMap(({ categoryIds }) => getCategoryIds(categoryIds, kind))),
        );
      }
    }
  }));
