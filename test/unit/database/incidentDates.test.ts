import { changeStart, getStartTime } from "@/lib/dates/incidentStart";

import { FIRST_PAGE, OLDEST_FIRST, YEAR_2026 } from "./support";
import {
  buildIncident,
  createTestRepositories,
  insertDailyLog,
  insertIncident,
  insertIndividual,
} from "../../fixtures";
import { setTimeZone } from "../../support/timeZone";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

const saveNewIncident = (overrides) =>
  repositories.incidents.saveIncident(buildIncident({ individualId, ...overrides }));
const listDaySummaries = () => repositories.incidents.listDaySummaries(individualId, YEAR_2026);

async function listStarts(filter = {}) {
  const incidents = await repositories.incidents.listIncidents(filter, OLDEST_FIRST, FIRST_PAGE);
  return incidents.map((incident) => `${incident.localDate} ${getStartTime(incident)}`);
}

it("keeps the local date and time after the device changes time zone", async () => {
  setTimeZone("America/New_York");
  await saveNewIncident({ date: "2026-07-10", time: "21:30" });

  setTimeZone("Europe/London");

  expect(await listStarts()).toEqual(["2026-07-10 21:30"]);
});

it("keeps the stored offset when the time is edited in another time zone", async () => {
  setTimeZone("America/New_York");
  const incident = await saveNewIncident({ date: "2026-07-10", time: "21:30" });
  setTimeZone("Europe/London");

  await repositories.incidents.saveIncident({
    ...incident,
    ...changeStart(incident, "2026-07-10", "21:45"),
  });

  expect(await repositories.incidents.getIncident(incident.id)).toMatchObject({
    startAt: Date.parse("2026-07-11T01:45Z"),
    utcOffsetMin: -240,
    localDate: "2026-07-10",
  });
});

it("groups a Sydney morning under its local date", async () => {
  setTimeZone("Australia/Sydney");

  await saveNewIncident({ date: "2026-06-03", time: "07:30" });

  expect(await listDaySummaries()).toMatchObject([{ date: "2026-06-03" }]);
});

it("sorts by instant within the repeated hour at the end of DST", async () => {
  setTimeZone("America/Chicago");

  await saveNewIncident({ startAt: Date.parse("2026-11-01T07:10Z") });
  await saveNewIncident({ startAt: Date.parse("2026-11-01T06:50Z") });

  expect(await listStarts()).toEqual(["2026-11-01 01:50", "2026-11-01 01:10"]);
});

it("keeps days distinct across the start of DST", async () => {
  setTimeZone("America/New_York");

  await saveNewIncident({ date: "2026-03-07", time: "23:30" });
  await saveNewIncident({ date: "2026-03-08", time: "23:30" });
  await saveNewIncident({ date: "2026-03-09", time: "00:30" });

  expect(await listDaySummaries()).toMatchObject([
    { date: "2026-03-07", incidentCount: 1 },
    { date: "2026-03-08", incidentCount: 1 },
    { date: "2026-03-09", incidentCount: 1 },
  ]);
});

it.each(["Europe/London", "Pacific/Kiritimati", "Pacific/Pago_Pago"])(
  "includes both ends of a date range in %s",
  async (timeZone) => {
    setTimeZone(timeZone);
    await saveNewIncident({ date: "2026-05-31", time: "23:59" });
    await saveNewIncident({ date: "2026-06-01", time: "00:00" });
    await saveNewIncident({ date: "2026-06-10", time: "23:59" });
    await saveNewIncident({ date: "2026-06-11", time: "00:00" });

    const starts = await listStarts({
      dateRange: { startDate: "2026-06-01", endDate: "2026-06-10" },
    });

    expect(starts).toEqual(["2026-06-01 00:00", "2026-06-10 23:59"]);
  },
);

it("summarizes only the individual's logged days", async () => {
  await saveNewIncident({ date: "2026-06-01", severity: 4 });
  await saveNewIncident({ date: "2026-06-01", severity: 2 });
  await insertDailyLog(repositories, { individualId, date: "2026-06-01" });
  await insertIncident(repositories, { date: "2026-06-02" });
  await insertDailyLog(repositories, { individualId, date: "2026-06-03" });

  expect(await listDaySummaries()).toEqual([
    { date: "2026-06-01", incidentCount: 2, highestSeverity: 4 },
    { date: "2026-06-03", incidentCount: 0, highestSeverity: null },
  ]);
});

it.each([
  ["2026-06-01", true],
  ["2026-06-02", true],
  ["2026-06-03", false],
])("isDateLogged(%s) is %s", async (date, expected) => {
  await insertIncident(repositories, { date: "2026-06-01" });
  await insertDailyLog(repositories, { date: "2026-06-02" });

  expect(await repositories.incidents.isDateLogged(date)).toBe(expected);
});
