import type { ImportFingerprint } from "../backup";
import type { RecordSet } from "../entities";
import type { ProgressOptions } from "../progress";

/** The records that one import creates. None of them exists beforehand. */
export interface ImportRecords extends Omit<RecordSet, "media" | "interventions"> {
  fingerprints: ImportFingerprint[];
}

export interface CsvImportRepository {
  /** Fingerprints of the source rows of all imported incidents, by incident ID. */
  getFingerprints(): Promise<Map<string, string>>;
  /** Writes in one transaction. */
  insertRecords(records: ImportRecords, options?: ProgressOptions): Promise<void>;
  /**
   * Reverts `insertRecords` in one transaction. Keeps a daily log that has since been edited, and a
   * category or individual that another record references. Returns the paths enqueued for deletion.
   */
  deleteRecords(records: ImportRecords, options?: ProgressOptions): Promise<string[]>;
}
