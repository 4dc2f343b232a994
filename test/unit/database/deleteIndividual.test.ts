import { selectValues } from "@/database/statements";

import { openTestDatabase, readDatabaseFiles, setUpDatabaseFile } from "./support";
import {
  buildIncident,
  buildMedicationDose,
  findCategory,
  insertDailyLog,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertIntervention,
  insertMedia,
  insertNote,
} from "../../fixtures";
import { injectDiskFull } from "../../support/sqlFaults";

const MARKER = "Zebediah";
const file = setUpDatabaseFile();

let driver;
let repositories;
let individualId;
let filePaths;

async function listPopulatedTables() {
  const tableNames = await selectValues(
    driver,
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const queries = tableNames.map((name) => `SELECT '${name}' FROM ${name}`);
  return selectValues(driver, `${queries.join(" UNION ")} ORDER BY 1`, []);
}

beforeEach(async () => {
  ({ driver, repositories } = await openTestDatabase(file.path));
  const individual = await insertIndividual(repositories, {
    name: MARKER,
    photoUri: "photos/a.jpg",
  });
  individualId = individual.id;
  const behaviourIds = [(await findCategory(repositories, "Crying")).id];
  const incident = await insertIncident(repositories, { individualId, behaviourIds });
  const draft = await insertDraft(repositories, { individualId, values: { note: MARKER } });
  const media = [
    await insertMedia(repositories, { incidentId: incident.id }),
    await insertMedia(repositories, { draftId: draft.id }),
  ];
  filePaths = [
    individual.photoUri,
    ...media.flatMap(({ fileUri, thumbUri }) => [fileUri, thumbUri]),
  ].sort();
  await insertNote(repositories, { incidentId: incident.id, body: MARKER.repeat(3000) });
  await insertDailyLog(repositories, {
    individualId,
    medicationDoses: [buildMedicationDose({ name: MARKER })],
  });
  await insertIntervention(repositories, { individualId, label: MARKER });
  await repositories.timers.startTimer({ individualId, startAt: Date.now(), utcOffsetMin: 0 });
  await repositories.notes.deleteNote((await insertNote(repositories, { individualId })).id);
});

afterEach(() => driver.closeConnection());

it("leaves no row of the individual in any table", async () => {
  await repositories.individuals.deleteIndividual(individualId);

  expect(await listPopulatedTables()).toEqual(["categories", "file_deletions"]);
});

it("returns the path of each of the individual's files", async () => {
  await repositories.fileDeletions.enqueuePaths(["media/unrelated.jpg"]);

  expect((await repositories.individuals.deleteIndividual(individualId)).sort()).toEqual(filePaths);
});

it("leaves no readable text in the database file or its write-ahead log", async () => {
  expect(readDatabaseFiles(file.path).includes(MARKER)).toBe(true);

  await repositories.individuals.deleteIndividual(individualId);

  expect(readDatabaseFiles(file.path).includes(MARKER)).toBe(false);
});

it("keeps the records of another individual", async () => {
  const note = await insertNote(repositories);

  await repositories.individuals.deleteIndividual(individualId);

  expect(await repositories.notes.getNote(note.id)).toEqual(note);
});

it("retries a failed purge at the next launch", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  injectDiskFull(driver, /VACUUM/);
  await repositories.individuals.deleteIndividual(individualId);
  expect(await listPopulatedTables()).toContain("purge_requests");
  await driver.closeConnection();

  ({ driver } = await openTestDatabase(file.path));

  expect(await listPopulatedTables()).not.toContain("purge_requests");
});

it("keeps the tombstones of another individual", async () => {
  const note = await insertNote(repositories);
  await repositories.notes.deleteNote(note.id);

  await repositories.individuals.deleteIndividual(individualId);

  expect(await selectValues(driver, "SELECT id FROM tombstones", [])).toEqual([note.id]);
});

describe("with several batches of incidents", () => {
  beforeEach(() =>
    repositories.records.writeRecords({
      incidents: Array.from({ length: 999 }, () => buildIncident({ individualId })),
    }),
  );

  it("reports progress between the batches", async () => {
    const onProgress = jest.fn();

    await repositories.individuals.deleteIndividual(individualId, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.45, 0.9, 0.95, 1]);
  });

  it("restores the deleted batches after an abort", async () => {
    const expectedSnapshot = await repositories.backup.readSnapshot();
    const controller = new AbortController();

    const result = repositories.individuals.deleteIndividual(individualId, {
      signal: controller.signal,
      onProgress: (fraction) => fraction > 0 && controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(await repositories.backup.readSnapshot()).toEqual(expectedSnapshot);
    expect(await repositories.fileDeletions.listQueuedPaths()).toEqual([]);
  });
});
