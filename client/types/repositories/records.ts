import type { RecordSet } from "../entities";
import type { ProgressOptions } from "../progress";

export interface RecordSetRepository {
  /** Upserts complete records unchanged, revision IDs included, in one transaction. */
  writeRecords(records: Partial<RecordSet>, options?: ProgressOptions): Promise<void>;
}
