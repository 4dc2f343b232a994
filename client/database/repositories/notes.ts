import { addDays, toDeviceDate } from "@/lib/dates/localDate";
import { noteInputSchema } from "@/lib/validation/note";
import type { Note } from "@/types/entities";
import type { NoteInput, NoteRepository } from "@/types/repositories/notes";

import type { Connection, SqlExecutor } from "../connection";
import { selectNotePage } from "../queries/noteList";
import { resolveIndividualId } from "../queries/resolveIndividualId";
import { requireRecord } from "../requireRecord";
import { appendRevisionId } from "../revisions";
import { selectNoteById, selectNotes, upsertNotes } from "../tables/notes";

/** An unchanged note keeps its revision IDs, so saving its incident causes no merge conflict. */
export async function saveNote(transaction: SqlExecutor, input: NoteInput): Promise<Note> {
  const values = noteInputSchema.parse(input);
  const individualId = await resolveIndividualId(transaction, values);
  const storedNote = await selectNoteById(transaction, values.id);
  if (
    storedNote?.body === values.body &&
    storedNote.incidentId === values.incidentId &&
    storedNote.individualId === individualId
  ) {
    return storedNote;
  }
  const now = Date.now();
  const note = {
    ...values,
    individualId,
    createdAt: storedNote?.createdAt ?? now,
    updatedAt: now,
    revisionIds: appendRevisionId(storedNote),
  };
  await upsertNotes(transaction, [note]);
  return note;
}

export function createNoteRepository(connection: Connection): NoteRepository {
  return {
    getNote: (id) => selectNoteById(connection, id),

    listNotes: (filter, page) => selectNotePage(connection, filter, page),

    listIncidentNotes: (incidentId) =>
      selectNotes(connection, "WHERE incident_id = ? ORDER BY created_at, id", [incidentId]),

    listNotesInRange: (individualId, { startDate, endDate }) =>
      selectNotes(
        connection,
        `WHERE individual_id = ? AND CASE
           WHEN incident_id IS NULL THEN created_at >= ? AND created_at < ?
           ELSE (SELECT local_date FROM incidents WHERE id = notes.incident_id) BETWEEN ? AND ?
         END
         ORDER BY created_at, id`,
        [
          individualId,
          toDeviceDate(startDate, "00:00").getTime(),
          toDeviceDate(addDays(endDate, 1), "00:00").getTime(),
          startDate,
          endDate,
        ],
      ),

    saveNote: (input, { draftId } = {}) =>
      connection.runTransaction(async (transaction) => {
        const note = await saveNote(transaction, input);
        if (draftId !== undefined) {
          await transaction.executeStatement("DELETE FROM drafts WHERE id = ?", [draftId]);
        }
        return note;
      }),

    deleteNote: (id) =>
      connection.runTransaction(async (transaction) => {
        const note = requireRecord(await selectNoteById(transaction, id), "notes", id);
        await transaction.executeStatement("DELETE FROM notes WHERE id = ?", [id]);
        return note;
      }),

    restoreNote: (note) =>
      connection.runTransaction(async (transaction) => {
        const individualId = await resolveIndividualId(transaction, note);
        await upsertNotes(transaction, [{ ...note, individualId }]);
      }),
  };
}
