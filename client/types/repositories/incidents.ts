import type { ImportFingerprint } from "../backup";
import type { DateRange, LocalDate } from "../dates";
import type { Incident, Media, Note, Timer } from "../entities";
import type { DaySummary, IncidentFilter, IncidentListItem, IncidentSort } from "../incidentQuery";
import type { PageRequest } from "../pagination";

export type IncidentInput = Omit<
  Incident,
  "localDate" | "receivedFrom" | "createdAt" | "updatedAt" | "revisionIds"
>;

/** Further writes in the transaction that saves the incident. */
export interface SaveIncidentOptions {
  /** Each is inserted or updated; a blank `body` deletes it. Unlisted notes are unchanged. */
  notes?: Pick<Note, "id" | "body">[];
  /** This draft's media is attached to the incident and the draft is deleted. */
  draftId?: string;
  /** Deletes the individual's running timer. */
  shouldDeleteTimer?: boolean;
}

export interface DeleteIncidentOptions {
  /** Inserted in the same transaction, to undo the save of a timed incident. */
  restoredTimer?: Timer;
}

/** The rows that `restoreIncident` needs to undo a deletion. */
export interface DeletedIncident {
  incident: Incident;
  notes: Note[];
  /** Includes the media of its drafts, which `restoreIncident` attaches to the incident. */
  media: Media[];
  importFingerprints: ImportFingerprint[];
  /** Paths enqueued for deletion. */
  filePaths: string[];
}

export interface IncidentRepository {
  getIncident(id: string): Promise<IncidentListItem | null>;
  listIncidents(
    filter: IncidentFilter,
    sort: IncidentSort,
    page: PageRequest,
  ): Promise<IncidentListItem[]>;
  countIncidents(filter: IncidentFilter): Promise<number>;
  /** Logged days in `dateRange`, oldest first. Other days are omitted. */
  listDaySummaries(individualId: string, dateRange: DateRange): Promise<DaySummary[]>;
  /** True when any individual has an incident or a daily log on `date`. */
  isDateLogged(date: LocalDate): Promise<boolean>;
  /**
   * Inserts or updates by ID, omitting the IDs of deleted categories. A changed `individualId`
   * moves its notes, media and drafts too.
   */
  saveIncident(input: IncidentInput, options?: SaveIncidentOptions): Promise<Incident>;
  /** Cascades to its notes, media and drafts. Rejects when no incident has `id`. */
  deleteIncident(id: string, options?: DeleteIncidentOptions): Promise<DeletedIncident>;
  restoreIncident(deletedIncident: DeletedIncident): Promise<void>;
}
