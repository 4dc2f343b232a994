import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { PageRequest } from "@/types/pagination";
import type { NoteFilter, NoteListItem } from "@/types/repositories/notes";

import type { SqlExecutor } from "../connection";
import { INCIDENT_START_JSON_FIELDS, SCOPE_CONDITIONS } from "./fragments";
import type { StoredRow } from "../tables/storedRow";

// SQLite counts code points, so an excerpt never splits a surrogate pair.
const EXCERPT_LENGTH = 240;
const MATCH_OFFSET = 40;

function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

export async function selectNotePage(
  executor: SqlExecutor,
  filter: NoteFilter,
  { limit, offset }: PageRequest,
): Promise<NoteListItem[]> {
  const searchText = sanitizeText(filter.searchText ?? "");
  const rows = await executor.executeStatement<StoredRow<NoteListItem>>(
    `SELECT id, individual_id AS individualId, incident_id AS incidentId,
       created_at AS createdAt, updated_at AS updatedAt,
       substr(body, max(1, instr(lower(body), lower(?)) - ${MATCH_OFFSET}), ${EXCERPT_LENGTH})
         AS excerpt,
       coalesce((SELECT json_object(${INCIDENT_START_JSON_FIELDS}, 'severity', severity)
         FROM incidents WHERE id = notes.incident_id), 'null') AS incident
     FROM notes
     WHERE individual_id = ? AND ${SCOPE_CONDITIONS[filter.scope ?? "all"]}
       AND body LIKE ? ESCAPE '\\'
     ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?`,
    [searchText, filter.individualId, buildSubstringPattern(searchText), limit, offset],
  );
  return rows.map((row) => ({ ...row, incident: JSON.parse(row.incident) }));
}
