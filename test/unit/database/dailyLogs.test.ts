import { YEAR_2026 } from "./support";
import {
  buildMedicationDose,
  createTestRepositories,
  insertDailyLog,
  insertIndividual,
} from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

const DATE = "2026-06-10";

const saveDailyLog = (date, changes) =>
  repositories.dailyLogs.saveDailyLog(individualId, date, changes);
const saveDoses = (date, doses) =>
  saveDailyLog(date, { medicationDoses: doses.map((dose) => buildMedicationDose(dose)) });
const getDailyLog = (date) => repositories.dailyLogs.getDailyLog(individualId, date);

it("creates a log with unknown values", async () => {
  await saveDailyLog(DATE, {});

  expect(await getDailyLog(DATE)).toMatchObject({
    gluten: "unknown",
    casein: "unknown",
    sleep: "unknown",
    medicationDoses: [],
  });
});

it("applies concurrent changes to one log", async () => {
  await Promise.all([
    saveDailyLog(DATE, { gluten: "high" }),
    saveDoses(DATE, [{ name: "Iron" }]),
    saveDailyLog(DATE, { sleep: "poor" }),
  ]);

  expect(await getDailyLog(DATE)).toMatchObject({
    gluten: "high",
    sleep: "poor",
    medicationDoses: [{ name: "Iron" }],
  });
});

it("replaces the doses and keeps their order", async () => {
  await saveDoses(DATE, [{ name: "Melatonin" }]);
  const doses = [
    { name: "Zinc", dose: "50 µg", time: "20:00" },
    { name: "Iron", dose: "", time: null },
  ];

  await saveDoses(DATE, doses);

  expect((await getDailyLog(DATE)).medicationDoses).toMatchObject(doses);
});

it("lists the logs of a date range oldest first", async () => {
  const last = await saveDailyLog("2026-12-31", {});
  const first = await saveDailyLog("2026-01-01", {});
  await saveDailyLog("2025-12-31", {});
  await insertDailyLog(repositories, { date: DATE });

  expect(await repositories.dailyLogs.listDailyLogs(individualId, YEAR_2026)).toEqual([
    first,
    last,
  ]);
});

it("lists each medication once with its latest dose", async () => {
  await saveDoses("2026-06-03", [
    { name: "Iron", dose: "15 mg", time: "20:00" },
    { name: "Iron", dose: "10 mg", time: "08:00" },
  ]);
  await saveDoses("2026-06-02", [{ name: "Zinc", dose: "1 mg" }]);
  await saveDoses("2026-06-01", [{ name: "iron", dose: "5 mg" }]);

  expect(await repositories.dailyLogs.listMedications(individualId)).toEqual([
    { name: "Iron", dose: "15 mg" },
    { name: "Zinc", dose: "1 mg" },
  ]);
});

it("takes previous doses from the latest earlier log that has any", async () => {
  await saveDoses("2026-06-07", [{ name: "Zinc" }]);
  await saveDoses("2026-06-08", [{ name: "Iron" }]);
  await saveDoses("2026-06-09", []);
  await saveDoses("2026-06-10", [{ name: "Melatonin" }]);

  expect(await repositories.dailyLogs.listPreviousDoses(individualId, "2026-06-10")).toMatchObject([
    { name: "Iron" },
  ]);
});
