import { readNoteEditorData } from "@/lib/notes/readNoteEditorData";

import { createTestRepositories, insertDraft, insertNote } from "../../fixtures";

async function readWithDraft(noteUpdatedAt) {
  const repositories = await createTestRepositories();
  const { id: noteId, individualId } = await insertNote(repositories, { updatedAt: noteUpdatedAt });
  const values = { body: "Unsaved" };
  await insertDraft(repositories, { individualId, kind: "note", recordId: noteId, values });
  return readNoteEditorData(repositories, { individualId, noteId });
}

it("recovers a draft that is newer than the note", async () => {
  expect(await readWithDraft(Date.now() - 60_000)).toMatchObject({ draftBody: "Unsaved" });
});

it("ignores a draft that is older than the note", async () => {
  expect(await readWithDraft(Date.now() + 60_000)).toMatchObject({ draftBody: null });
});

it("resolves with null for a deleted note", async () => {
  const repositories = await createTestRepositories();
  const { id: noteId, individualId } = await insertNote(repositories);
  await repositories.notes.deleteNote(noteId);

  expect(await readNoteEditorData(repositories, { individualId, noteId })).toBeNull();
});
