import { openTestDatabase } from "./support";
import {
  buildCategory,
  buildDailyLog,
  buildIncident,
  buildIndividual,
  buildIntervention,
  buildMedia,
  buildMedicationDose,
  buildNote,
  insertIndividual,
} from "../../fixtures";

let driver;
let repositories;
let individualId;

beforeEach(async () => {
  ({ driver, repositories } = await openTestDatabase());
  individualId = (await insertIndividual(repositories)).id;
});

const buildIncidents = (length) => Array.from({ length }, () => buildIncident({ individualId }));

it("stores every field of every record type", async () => {
  const individual = buildIndividual({
    id: individualId,
    photoUri: "photos/a.jpg",
    contactId: "42",
    birthDate: "2018-02-28",
    severityDescriptions: { 2: "Hides" },
  });
  const category = buildCategory({ archived: true, order: 12 });
  const incident = buildIncident({
    individualId,
    time: null,
    durationMin: 600,
    precipitatorIds: [category.id],
    receivedFrom: "Ms Rao",
  });
  const dailyLog = buildDailyLog({
    individualId,
    gluten: "high",
    casein: "none",
    medicationDoses: [buildMedicationDose()],
  });
  const note = buildNote({ individualId, incidentId: incident.id });
  const media = buildMedia({
    individualId,
    type: "video",
    durationSec: 12.5,
    sizeBytes: 5e9,
    isCompressionPending: true,
  });
  const intervention = buildIntervention({ individualId });

  await repositories.records.writeRecords({
    individuals: [individual],
    categories: [category],
    incidents: [incident],
    dailyLogs: [dailyLog],
    notes: [note],
    media: [media],
    interventions: [intervention],
  });

  expect(await repositories.individuals.getIndividual(individualId)).toEqual(individual);
  expect(await repositories.categories.getCategory(category.id)).toEqual(category);
  expect(await repositories.incidents.getIncident(incident.id)).toMatchObject(incident);
  expect(await repositories.dailyLogs.getDailyLog(individualId, dailyLog.date)).toEqual(dailyLog);
  expect(await repositories.notes.getNote(note.id)).toEqual(note);
  expect(await repositories.media.getMedia(media.id)).toEqual(media);
  expect(await repositories.interventions.getIntervention(intervention.id)).toEqual(intervention);
});

it("replaces a NUL or lone surrogate without truncating the text", async () => {
  const note = buildNote({ individualId, body: "a\0b\uD83Dc\uDE00d😀" });

  await repositories.records.writeRecords({ notes: [note] });

  expect((await repositories.notes.getNote(note.id)).body).toBe("a\uFFFDb\uFFFDc\uFFFDd😀");
});

it("writes 2,500 incidents in fewer than 10 statements", async () => {
  const executeStatement = jest.spyOn(driver, "executeStatement");

  await repositories.records.writeRecords({ incidents: buildIncidents(2500) });

  expect(executeStatement.mock.calls.length).toBeLessThan(10);
  expect(await repositories.incidents.countIncidents({})).toBe(2500);
});

it("reports progress after each batch", async () => {
  const onProgress = jest.fn();

  await repositories.records.writeRecords({ incidents: buildIncidents(2500) }, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

it.each([1, 2500])(
  "rolls back when aborted during a write of %i incidents",
  async (incidentCount) => {
    const controller = new AbortController();

    const result = repositories.records.writeRecords(
      { incidents: buildIncidents(incidentCount) },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(await repositories.incidents.countIncidents({})).toBe(0);
  },
);

it.each([
  ["incidents", { severity: 6 }, buildIncident],
  ["incidents", { durationMin: 601 }, buildIncident],
  ["incidents", { behaviourIds: ["absent"] }, buildIncident],
  ["dailyLogs", { date: "2026-02-30" }, buildDailyLog],
  ["notes", { body: "" }, buildNote],
  ["categories", { label: "a;b" }, buildCategory],
])("rejects %s with %j by a SQL constraint", async (recordType, overrides, buildRecord) => {
  const records = { [recordType]: [buildRecord({ individualId, ...overrides })] };

  await expect(repositories.records.writeRecords(records)).rejects.toThrow("constraint failed");
});
