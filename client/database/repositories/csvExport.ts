import type { CsvExportRepository } from "@/types/repositories/csvExport";

import type { Connection } from "../connection";
import { buildIncidentCondition } from "../queries/incidentFilter";
import { JSON_LIST, selectRow } from "../statements";
import { INCIDENT_COLUMNS, type IncidentRow, parseIncidentRow } from "../tables/incidents";

// Longer than an excerpt, because collapsing line breaks shortens the text.
const NOTE_PREFIX_LENGTH = 1000;

interface NoteColumns {
  noteText: string | null;
  hasEditedNote: number;
}

export function createCsvExportRepository(connection: Connection): CsvExportRepository {
  return {
    async listIncidentIds(filter) {
      const { sql, parameters } = buildIncidentCondition(filter);
      const { ids } = await selectRow<{ ids: string }>(
        connection,
        `SELECT json_group_array(id ORDER BY start_at, id) AS ids FROM incidents WHERE ${sql}`,
        parameters,
      );
      return JSON.parse(ids);
    },

    async listIncidentsById(ids) {
      const rows = await connection.executeStatement<IncidentRow & NoteColumns>(
        `SELECT ${INCIDENT_COLUMNS},
           (SELECT group_concat(substr(body, 1, ${NOTE_PREFIX_LENGTH}), ' ' ORDER BY created_at, id)
            FROM notes WHERE incident_id = incidents.id) AS noteText,
           EXISTS (SELECT 1 FROM notes WHERE incident_id = incidents.id
             AND json_array_length(notes.revision_ids) > 1) AS hasEditedNote
         FROM incidents WHERE id IN ${JSON_LIST} ORDER BY start_at, id`,
        [JSON.stringify(ids)],
      );
      return rows.map((row) => ({
        ...parseIncidentRow(row),
        noteText: row.noteText ?? "",
        hasEditedNote: row.hasEditedNote === 1,
      }));
    },
  };
}
