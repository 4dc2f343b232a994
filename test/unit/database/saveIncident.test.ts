import { createId } from "@/lib/createId";

import { openTestDatabase } from "./support";
import {
  buildIncident,
  buildNote,
  findCategory,
  insertCategory,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertMedia,
  insertNote,
} from "../../fixtures";
import { injectDiskFull } from "../../support/sqlFaults";

let driver;
let repositories;
let individualId;

beforeEach(async () => {
  ({ driver, repositories } = await openTestDatabase());
  individualId = (await insertIndividual(repositories)).id;
});

const saveNewIncident = (overrides, options) =>
  repositories.incidents.saveIncident(buildIncident({ individualId, ...overrides }), options);

it("returns the stored incident", async () => {
  const locationId = (await findCategory(repositories, "Home")).id;

  const incident = await saveNewIncident({ locationId, durationMin: 0 });

  expect(await repositories.incidents.getIncident(incident.id)).toMatchObject({
    ...incident,
    locationId,
    durationMin: 0,
  });
});

it("rejects a start in the future", async () => {
  await expect(saveNewIncident({ startAt: Date.now() + 3_600_000 })).rejects.toThrow(
    "validation.startInFuture",
  );
});

it("appends a revision ID on update and keeps createdAt and receivedFrom", async () => {
  const incident = await insertIncident(repositories, { createdAt: 1000, receivedFrom: "Ms Rao" });

  expect(await repositories.incidents.saveIncident(incident)).toMatchObject({
    createdAt: 1000,
    receivedFrom: "Ms Rao",
    revisionIds: [...incident.revisionIds, expect.any(String)],
  });
});

it("stores one incident and one note after three concurrent saves", async () => {
  const id = createId();
  const note = buildNote();

  await Promise.all([1, 2, 3].map(() => saveNewIncident({ id }, { notes: [note] })));

  expect(await repositories.individuals.countRecords(individualId)).toMatchObject({
    incidentCount: 1,
    noteCount: 1,
  });
});

describe("categories", () => {
  it("replaces the previous selection", async () => {
    const previous = await insertCategory(repositories);
    const next = await insertCategory(repositories);
    const incident = await saveNewIncident({ precipitatorIds: [previous.id] });

    await repositories.incidents.saveIncident({ ...incident, precipitatorIds: [next.id] });

    expect((await repositories.incidents.getIncident(incident.id)).precipitatorIds).toEqual([
      next.id,
    ]);
  });

  it("reads IDs in display order", async () => {
    const second = await insertCategory(repositories, { order: 21 });
    const first = await insertCategory(repositories, { order: 20 });

    const { id } = await saveNewIncident({ precipitatorIds: [second.id, first.id] });

    expect((await repositories.incidents.getIncident(id)).precipitatorIds).toEqual([
      first.id,
      second.id,
    ]);
  });

  it("keeps an archived category on an edited incident", async () => {
    const { id } = await findCategory(repositories, "Transition");
    const incident = await saveNewIncident({ precipitatorIds: [id] });
    await repositories.categories.removeCategory(id);

    await repositories.incidents.saveIncident({ ...incident, severity: 5 });

    expect((await repositories.incidents.getIncident(incident.id)).precipitatorIds).toEqual([id]);
  });

  it("omits a category that was deleted during the entry", async () => {
    const { id } = await findCategory(repositories, "Home");
    await repositories.categories.removeCategory(id);

    expect(await saveNewIncident({ locationId: id })).toMatchObject({ locationId: null });
  });
});

describe("notes option", () => {
  it("does not revise an unchanged note", async () => {
    const incident = await saveNewIncident();
    const note = await insertNote(repositories, { incidentId: incident.id });

    await repositories.incidents.saveIncident({ ...incident, severity: 5 }, { notes: [note] });

    expect(await repositories.notes.getNote(note.id)).toEqual(note);
  });

  it("deletes the note when its body is blank", async () => {
    const incident = await saveNewIncident();
    const { id } = await insertNote(repositories, { incidentId: incident.id });

    await repositories.incidents.saveIncident(incident, { notes: [{ id, body: " \n" }] });

    expect(await repositories.notes.getNote(id)).toBeNull();
  });

  it("rolls back the incident when the note cannot be written", async () => {
    injectDiskFull(driver, /INSERT INTO notes/);

    await expect(saveNewIncident({}, { notes: [buildNote()] })).rejects.toMatchObject({
      code: "storageFull",
    });

    expect(await repositories.incidents.countIncidents({})).toBe(0);
  });
});

it("replaces the draft as the owner of its media", async () => {
  const draft = await insertDraft(repositories);
  const media = await insertMedia(repositories, { draftId: draft.id });

  const incident = await saveNewIncident({}, { draftId: draft.id });

  expect(await repositories.media.getMedia(media.id)).toMatchObject({
    individualId,
    incidentId: incident.id,
    draftId: null,
  });
  expect(await repositories.drafts.getDraft(draft.id)).toBeNull();
});

it("deletes the timer when shouldDeleteTimer is set", async () => {
  await repositories.timers.startTimer({ individualId, startAt: 1000, utcOffsetMin: 0 });

  await saveNewIncident({}, { shouldDeleteTimer: true });

  expect(await repositories.timers.getTimer(individualId)).toBeNull();
});

it("moves notes and media to the new individual as a revision", async () => {
  const incident = await insertIncident(repositories);
  const note = await insertNote(repositories, { incidentId: incident.id });
  const media = await insertMedia(repositories, { incidentId: incident.id });

  await repositories.incidents.saveIncident({ ...incident, individualId }, { notes: [note] });

  expect(await repositories.notes.getNote(note.id)).toMatchObject({
    individualId,
    revisionIds: [...note.revisionIds, expect.any(String)],
  });
  expect(await repositories.media.getMedia(media.id)).toMatchObject({
    individualId,
    revisionIds: [...media.revisionIds, expect.any(String)],
  });
});
