export interface BackupRepository {
  /** Counts incidents, daily logs, notes and media together, and stops at `limit`. */
  countRecords(limit: number): Promise<number>;
}
