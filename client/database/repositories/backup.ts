import type { BackupRepository } from "@/types/repositories/backup";

import type { Connection } from "../connection";
import { selectRow } from "../statements";

export function createBackupRepository(connection: Connection): BackupRepository {
  return {
    async countRecords(limit) {
      const { recordCount } = await selectRow<{ recordCount: number }>(
        connection,
        `SELECT count(*) AS recordCount FROM (
           SELECT 1 FROM incidents UNION ALL SELECT 1 FROM daily_logs UNION ALL SELECT 1 FROM notes
           UNION ALL SELECT 1 FROM media WHERE draft_id IS NULL LIMIT ?)`,
        [limit],
      );
      return recordCount;
    },
  };
}
