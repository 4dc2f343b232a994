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

it("resumes a draft that is older than the note as a new note", async () => {
  const repositories = await createTestRepositories();
  const updatedAt = Date.now() + 60_000;
  const { id: noteId, individualId } = await insertNote(repositories, { updatedAt });
  const draft = { individualId, kind: "note", recordId: noteId, values: { body: "Unsaved" } };
  const { id: draftId } = await insertDraft(repositories, draft);

  const editorData = await readNoteEditorData(repositories, { individualId, noteId, draftId });

  expect(editorData).toMatchObject({ savedNote: null, draftBody: "Unsaved" });
  expect(editorData.noteId).not.toBe(noteId);
});

it("resolves with null for a deleted note", async () => {
  const repositories = await createTestRepositories();
  const { id: noteId, individualId } = await insertNote(repositories);
  await repositories.notes.deleteNote(noteId);

  expect(await readNoteEditorData(repositories, { individualId, noteId })).toBeNull();
});
