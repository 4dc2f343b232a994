import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { Note } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { upsertRows } from "../statements";
import type { StoredRow } from "./storedRow";

const MIN_BATCH_SIZE = 100;
const MAX_BATCH_SIZE = 1000;
const BATCH_TEXT_LENGTH = 2_500_000;

/** Keeps the JSON of a batch under MAX_JSON_FILE_BYTES, even when every character is escaped. */
export function getNoteBatchSize(maxBodyLength: number): number {
  const batchSize = Math.floor(BATCH_TEXT_LENGTH / maxBodyLength);
  return Math.min(Math.max(batchSize, MIN_BATCH_SIZE), MAX_BATCH_SIZE);
}

/** `clauses` is the SQL that follows `FROM notes`. */
export async function selectNotes(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Note[]> {
  const rows = await executor.executeStatement<StoredRow<Note>>(
    `SELECT id, individual_id AS individualId, incident_id AS incidentId, body,
       created_at AS createdAt, updated_at AS updatedAt, revision_ids AS revisionIds
     FROM notes ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, revisionIds: JSON.parse(row.revisionIds) }));
}

export async function selectNoteById(executor: SqlExecutor, id: string): Promise<Note | null> {
  const [note] = await selectNotes(executor, "WHERE id = ?", [id]);
  return note ?? null;
}

export function upsertNotes(executor: SqlExecutor, notes: Note[]): Promise<void> {
  const rows = notes.map((note) => ({
    id: note.id,
    individual_id: note.individualId,
    incident_id: note.incidentId,
    body: sanitizeText(note.body),
    created_at: note.createdAt,
    updated_at: note.updatedAt,
    revision_ids: note.revisionIds,
  }));
  return upsertRows(executor, "notes", rows);
}
