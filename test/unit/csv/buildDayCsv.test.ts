import { buildDayCsv } from "@/lib/csv/export/buildDayCsv";

import { readRecords } from "./support";
import {
  createTestRepositories,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertIntervention,
} from "../../fixtures";

const DATE = "2026-06-01";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories, { name: "Maya" })).id;
});

async function exportDays(endDate = DATE) {
  const { text } = await buildDayCsv(repositories, { dateRange: { startDate: DATE, endDate } });
  return readRecords(text);
}

it("gives a day's incident count and highest severity", async () => {
  await insertIncident(repositories, { individualId, date: DATE, severity: 2 });
  await insertIncident(repositories, { individualId, date: DATE, severity: 4 });

  expect(await exportDays()).toMatchObject([
    { logged: "yes", incidents: "2", "highest severity": "4" },
  ]);
});

it("counts a logged day without incidents as zero", async () => {
  await insertDailyLog(repositories, { individualId, date: DATE, sleep: "poor" });

  expect(await exportDays()).toMatchObject([
    { logged: "yes", incidents: "0", sleep: "poor", gluten: "" },
  ]);
});

it("leaves the count of a day that was not logged empty", async () => {
  expect(await exportDays()).toMatchObject([{ logged: "no", incidents: "" }]);
});

it("lists an intervention on its date", async () => {
  await insertIntervention(repositories, { individualId, date: "2026-06-02", label: "New class" });

  expect(await exportDays("2026-06-02")).toMatchObject([{ changes: "" }, { changes: "New class" }]);
});

it("writes every date for each individual", async () => {
  await insertIndividual(repositories, { name: "Theo" });

  const records = await exportDays("2026-06-02");

  expect(records.map(({ individual, date }) => `${individual} ${date}`)).toEqual([
    "Maya 2026-06-01",
    "Maya 2026-06-02",
    "Theo 2026-06-01",
    "Theo 2026-06-02",
  ]);
});
