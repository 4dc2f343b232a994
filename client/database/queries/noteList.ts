import { listNonAsciiFolds, toSearchTerm } from "@/lib/search/foldText";
import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { PageRequest } from "@/types/pagination";
import type { NoteFilter, NoteListItem } from "@/types/repositories/notes";

import type { SqlExecutor } from "../connection";
import { INCIDENT_START_JSON_FIELDS, SCOPE_CONDITIONS } from "./fragments";
import type { StoredRow } from "../tables/storedRow";

// SQLite counts code points, so an excerpt never splits a surrogate pair.
const EXCERPT_LENGTH = 240;
const MATCH_OFFSET = 40;

/** Builds the expression for the 1-based index of the first match in `body`, or 0 without one. */
function buildMatchIndex(searchText: string): { sql: string; parameters: string[] } {
  const searchTerm = toSearchTerm(sanitizeText(searchText));
  if (searchTerm === "") {
    return { sql: "1", parameters: [] };
  }
  // SQLite's lower() and LIKE fold ASCII only.
  const folds = listNonAsciiFolds(searchTerm);
  const foldedBody = folds.reduce((sql) => `replace(${sql}, ?, ?)`, "lower(body)");
  return { sql: `instr(${foldedBody}, ?)`, parameters: [...folds.flat(), searchTerm] };
}

export async function selectNotePage(
  executor: SqlExecutor,
  { individualId, searchText = "", scope }: NoteFilter,
  { limit, offset }: PageRequest,
): Promise<NoteListItem[]> {
  const matchIndex = buildMatchIndex(searchText);
  const rows = await executor.executeStatement<StoredRow<NoteListItem>>(
    `SELECT id, individual_id AS individualId, incident_id AS incidentId,
       created_at AS createdAt, updated_at AS updatedAt,
       max(0, match_index - 1 - ${MATCH_OFFSET}) AS excerptOffset,
       substr(body, max(1, match_index - ${MATCH_OFFSET}), ${EXCERPT_LENGTH}) AS excerpt,
       coalesce((SELECT json_object(${INCIDENT_START_JSON_FIELDS}, 'severity', severity)
         FROM incidents WHERE id = candidates.incident_id), 'null') AS incident
     FROM (SELECT *, ${matchIndex.sql} AS match_index FROM notes) AS candidates
     WHERE individual_id = ? AND ${SCOPE_CONDITIONS[scope ?? "all"]} AND match_index > 0
     ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?`,
    [...matchIndex.parameters, individualId, limit, offset],
  );
  return rows.map((row) => ({ ...row, incident: JSON.parse(row.incident) }));
}
