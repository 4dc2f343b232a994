import type { Incident } from "../entities";
import type { IncidentFilter } from "../incidentQuery";

export interface IncidentWithNoteText extends Incident {
  /** The leading characters of each of its notes, oldest note first. */
  noteText: string;
  hasEditedNote: boolean;
}

export interface CsvExportRepository {
  /** Oldest first. */
  listIncidentIds(filter: IncidentFilter): Promise<string[]>;
  /** Oldest first. Omits IDs that no incident has. */
  listIncidentsById(ids: string[]): Promise<IncidentWithNoteText[]>;
}
