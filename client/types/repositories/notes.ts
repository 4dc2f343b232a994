import type { DateRange } from "../dates";
import type { Incident, IncidentStart, Note } from "../entities";
import type { PageRequest } from "../pagination";

export type NoteInput = Pick<Note, "id" | "individualId" | "incidentId" | "body">;

export interface NoteFilter {
  individualId: string;
  /** Literal substring of the body, compared as `toSearchTerm` folds it. */
  searchText?: string;
  scope?: "general" | "incident";
}

export interface NoteListItem extends Omit<Note, "body" | "revisionIds"> {
  /** Bounded substring of the body that contains the first match of `searchText`. */
  excerpt: string;
  /** Number of code points of the body that precede `excerpt`. */
  excerptOffset: number;
  incident: (IncidentStart & Pick<Incident, "severity">) | null;
}

export interface NoteRepository {
  getNote(id: string): Promise<Note | null>;
  /** Newest first. */
  listNotes(filter: NoteFilter, page: PageRequest): Promise<NoteListItem[]>;
  /** Oldest first. */
  listIncidentNotes(incidentId: string): Promise<Note[]>;
  /** Notes of the incidents in `dateRange` and general notes created in it, oldest first. */
  listNotesInRange(individualId: string, dateRange: DateRange): Promise<Note[]>;
  /** Inserts or updates by ID, and deletes the draft `draftId` in the same transaction. */
  saveNote(input: NoteInput, options?: { draftId?: string }): Promise<Note>;
  /** Returns the row that `restoreNote` needs to undo the deletion. */
  deleteNote(id: string): Promise<Note>;
  restoreNote(note: Note): Promise<void>;
}
