import type { BackupScope, BackupSize, Snapshot, SnapshotRow, SnapshotTable } from "../backup";
import type { Media } from "../entities";
import type { MergePlan } from "../merge";
import type { ProgressOptions } from "../progress";

export type BatchConsumer = (table: SnapshotTable, rows: SnapshotRow[]) => Promise<void>;

/** Callbacks run inside a transaction, so they must not call a repository. */
export interface BackupRepository {
  /** Counts incidents, daily logs, notes and media together, and stops at `limit`. */
  countRecords(limit: number): Promise<number>;
  /** Covers every individual when `individualId` is null. */
  measureRecords(individualId: string | null): Promise<BackupSize>;
  /** The user-entered text of the individual's exchange file. */
  listExchangeTexts(individualId: string, hasNotes: boolean): Promise<string[]>;
  /** Includes the media of drafts. */
  listAllMedia(): Promise<Media[]>;
  /** Reads `scope` in one transaction, in non-empty batches of bounded size. */
  streamSnapshot(
    scope: BackupScope,
    consumeBatch: BatchConsumer,
    options?: ProgressOptions,
  ): Promise<void>;
  readSnapshot(options?: ProgressOptions): Promise<Snapshot>;
  /** Reads, plans and writes in one transaction, so the plan cannot be based on stale records. */
  mergeSnapshot(
    createPlan: (local: Snapshot, options: ProgressOptions) => Promise<MergePlan>,
    options?: ProgressOptions,
  ): Promise<MergePlan>;
}
