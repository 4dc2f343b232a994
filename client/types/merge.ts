import type { Snapshot, SnapshotRow } from "./backup";
import type { Individual, Media, RecordSet } from "./entities";

export type RecordTable = keyof RecordSet;

export type ConflictSide = "local" | "incoming";

/** The user's answers in the preview. */
export interface MergeDecisions {
  /** Local individual ID by incoming individual ID. Null adds a new individual. */
  individualIds: Record<string, string | null>;
  /** By `Conflict.key`. */
  conflictSides: Record<string, ConflictSide>;
  /** IDs of the locally deleted records to restore. */
  restoredIds: string[];
}

/** A record with the table that identifies its type. */
export type TableRecord = {
  [Table in RecordTable]: { table: Table; record: SnapshotRow<Table> };
}[RecordTable];

export interface Conflict extends Record<ConflictSide, TableRecord> {
  /** Changes when the local record is saved again, which invalidates an earlier decision. */
  key: string;
}

export interface IndividualMatch {
  incoming: Individual;
  /** Null when the merge adds the individual. */
  local: Individual | null;
  /** Local individuals that the user can choose from. Empty when the IDs determine the match. */
  candidates: Individual[];
}

export type MergeOutcome = "new" | "updated" | "unchanged";

export type TableCounts = Partial<Record<RecordTable, number>>;

export interface MergeSummary {
  counts: Record<MergeOutcome, TableCounts>;
  individualMatches: IndividualMatch[];
  /** Decided and undecided conflicts. `counts` excludes both. */
  conflicts: Conflict[];
  /** Incoming records that were deleted locally, whether or not the user restores them. */
  deletedRecords: TableRecord[];
  missingMedia: Media[];
  /** Notes that were edited on both devices and become two notes. */
  splitNoteCount: number;
  /** Category labels and individual names by ID, for displaying records. */
  labels: Map<string, string>;
  /** True for a full backup merged into a device without individuals. */
  isFreshRestore: boolean;
}

/** Rows to upsert, and the untouched default categories to delete first. */
export interface MergeChanges extends Snapshot {
  replacedCategoryIds: string[];
}

export interface MergePlan {
  changes: MergeChanges;
  summary: MergeSummary;
}
