import { FIRST_PAGE, getIds } from "./support";
import {
  buildNote,
  createTestRepositories,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertNote,
} from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

const listNotes = (filter) => repositories.notes.listNotes({ individualId, ...filter }, FIRST_PAGE);

it.each([
  ["SQL syntax", "'); DROP TABLE notes; --"],
  ["JSON syntax", '{ "a": "\\u0000" }'],
  ["digits with leading zeros", "007"],
  ["surrounding whitespace", "  first\r\n\tsecond\n"],
  ["50,000 code units of emoji", "😀".repeat(25_000)],
])("stores %s unchanged", async (_, body) => {
  const { id } = await repositories.notes.saveNote(buildNote({ individualId, body }));

  expect((await repositories.notes.getNote(id)).body).toBe(body);
});

it("appends a revision ID when the body changes", async () => {
  const note = await insertNote(repositories);

  const { revisionIds } = await repositories.notes.saveNote({ ...note, body: "Edited" });

  expect(revisionIds).toEqual([...note.revisionIds, expect.any(String)]);
});

it("deletes the draft of a saved note", async () => {
  const draft = await insertDraft(repositories, { individualId, kind: "note" });

  await repositories.notes.saveNote(buildNote({ individualId }), { draftId: draft.id });

  expect(await repositories.drafts.getDraft(draft.id)).toBeNull();
});

it("restores a note under the current individual of its incident", async () => {
  const incident = await insertIncident(repositories);
  const note = await insertNote(repositories, { incidentId: incident.id });
  const deletedNote = await repositories.notes.deleteNote(note.id);
  await repositories.incidents.saveIncident({ ...incident, individualId });

  await repositories.notes.restoreNote(deletedNote);

  expect(await repositories.notes.listIncidentNotes(incident.id)).toEqual([
    { ...note, individualId },
  ]);
});

it("lists the individual's notes newest first", async () => {
  const newer = await insertNote(repositories, { individualId, createdAt: 2000 });
  const older = await insertNote(repositories, { individualId, createdAt: 1000 });
  await insertNote(repositories);

  expect(getIds(await listNotes())).toEqual([newer.id, older.id]);
});

it.each([
  ["general", null],
  ["incident", { severity: 4, isTimeKnown: false }],
])("lists only notes of the %s scope", async (scope, expectedIncident) => {
  const incident = await insertIncident(repositories, { individualId, severity: 4, time: null });
  await insertNote(repositories, { incidentId: incident.id });
  await insertNote(repositories, { individualId });

  expect(await listNotes({ scope })).toMatchObject([{ incident: expectedIncident }]);
});

it.each(["%", "_", "\\"])("searches for %s literally", async (searchText) => {
  const { id } = await insertNote(repositories, { individualId, body: `a${searchText}b` });
  await insertNote(repositories, { individualId, body: "a-b" });

  expect(getIds(await listNotes({ searchText }))).toEqual([id]);
});

it("returns a bounded excerpt around the first match", async () => {
  await insertNote(repositories, {
    individualId,
    body: `${"😀".repeat(900)}Dentist${"x".repeat(900)}`,
  });

  const [{ excerpt }] = await listNotes({ searchText: "dentist" });

  expect(excerpt).toBe(`${"😀".repeat(40)}Dentist${"x".repeat(193)}`);
});

it.each([
  ["émile", "Played with Émile"],
  ["ZOË", "Sat next to zoë"],
  ["школа", "ШКОЛА"],
  ["didn’t", "She didn't sleep"],
  ["didn't", "She didn’t sleep"],
  [" dentist ", "Dentist"],
])("finds %p in %p", async (searchText, body) => {
  const { id } = await insertNote(repositories, { individualId, body });
  await insertNote(repositories, { individualId, body: "Unrelated" });

  expect(getIds(await listNotes({ searchText }))).toEqual([id]);
});

it("places the excerpt at a match that differs in non-ASCII case", async () => {
  await insertNote(repositories, { individualId, body: `${"x".repeat(900)}Émile` });

  expect(await listNotes({ searchText: "émile" })).toMatchObject([
    { excerpt: `${"x".repeat(40)}Émile`, excerptOffset: 860 },
  ]);
});
