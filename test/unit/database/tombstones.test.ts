import { getIds, openTestDatabase } from "./support";
import {
  insertCategory,
  insertDailyLog,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertIntervention,
  insertMedia,
  insertNote,
} from "../../fixtures";

let driver;
let repositories;
let individualId;

beforeEach(async () => {
  ({ driver, repositories } = await openTestDatabase());
  individualId = (await insertIndividual(repositories)).id;
});

const listTombstones = () =>
  driver.executeStatement("SELECT id, individual_id AS ownerId FROM tombstones ORDER BY id", []);

it.each([
  ["an incident", insertIncident, (id) => repositories.incidents.deleteIncident(id)],
  ["a note", insertNote, (id) => repositories.notes.deleteNote(id)],
  ["a photo", insertMedia, (id) => repositories.media.deleteMedia(id)],
  [
    "an intervention",
    insertIntervention,
    (id) => repositories.interventions.deleteIntervention(id),
  ],
])("records the deletion of %s", async (_, insertRecord, deleteRecord) => {
  const { id } = await insertRecord(repositories, { individualId });

  await deleteRecord(id);

  expect(await listTombstones()).toEqual([{ id, ownerId: individualId }]);
});

it("records the ID and the revision IDs of a deleted daily log", async () => {
  const { id, revisionIds } = await insertDailyLog(repositories, { individualId });

  await repositories.dailyLogs.deleteDailyLog(id);

  expect(await listTombstones()).toEqual([
    { id, ownerId: individualId },
    { id: revisionIds[0], ownerId: individualId },
  ]);
});

it("records the deletion of a category without an individual", async () => {
  const { id } = await insertCategory(repositories);

  await repositories.categories.removeCategory(id);

  expect(await listTombstones()).toEqual([{ id, ownerId: null }]);
});

it("records a cascaded deletion", async () => {
  const incident = await insertIncident(repositories);
  const note = await insertNote(repositories, { incidentId: incident.id });

  await repositories.incidents.deleteIncident(incident.id);

  expect(getIds(await listTombstones())).toEqual([incident.id, note.id]);
});

it("deletes the tombstone of a restored record", async () => {
  const { id } = await insertNote(repositories);

  await repositories.notes.restoreNote(await repositories.notes.deleteNote(id));

  expect(await listTombstones()).toEqual([]);
});

it("records nothing for draft media", async () => {
  const draft = await insertDraft(repositories);
  await insertMedia(repositories, { draftId: draft.id });

  await repositories.drafts.deleteDraft(draft.id);

  expect(await listTombstones()).toEqual([]);
});
