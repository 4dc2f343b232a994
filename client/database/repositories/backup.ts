import { countRows, RECORD_TABLES } from "@/lib/backup/snapshot";
import { forEachBatch } from "@/lib/batches";
import { scaleProgress } from "@/lib/scaleProgress";
import type { MergeChanges } from "@/types/merge";
import type { ProgressOptions } from "@/types/progress";
import type { BackupRepository } from "@/types/repositories/backup";

import type { Connection, SqlExecutor } from "../connection";
import {
  IS_CATEGORY_USED,
  measureRecords,
  readSnapshot,
  streamSnapshot,
} from "../queries/snapshot";
import { JSON_LIST, selectRow, selectValues } from "../statements";
import { insertAliases } from "../tables/aliases";
import { insertImportFingerprints } from "../tables/importFingerprints";
import { selectMedia } from "../tables/media";
import { upsertRecordSet } from "../tables/recordSet";
import { upsertTombstones } from "../tables/tombstones";

async function writeChanges(
  transaction: SqlExecutor,
  changes: MergeChanges,
  options: ProgressOptions,
): Promise<void> {
  // The user did not delete a replaced default category, so its tombstone is deleted too.
  for (const tableName of ["categories", "tombstones"]) {
    await transaction.executeStatement(`DELETE FROM ${tableName} WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(changes.replacedCategoryIds),
    ]);
  }
  const recordFraction = countRows(changes, RECORD_TABLES) / Math.max(countRows(changes), 1);
  await upsertRecordSet(transaction, changes, scaleProgress(options, 0, recordFraction));
  await insertAliases(transaction, changes.aliases);
  const historyOptions = scaleProgress(options, recordFraction, 1);
  await forEachBatch(changes.tombstones, scaleProgress(historyOptions, 0, 0.5), (batch) =>
    upsertTombstones(transaction, batch),
  );
  await forEachBatch(changes.importFingerprints, scaleProgress(historyOptions, 0.5, 1), (batch) =>
    insertImportFingerprints(transaction, batch),
  );
}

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

    measureRecords: (individualId) => measureRecords(connection, individualId),

    listExchangeTexts: (individualId, hasNotes) =>
      selectValues<string>(
        connection,
        `SELECT label FROM categories WHERE ${IS_CATEGORY_USED}
         UNION SELECT label FROM interventions WHERE individual_id = ?1
         UNION SELECT received_from FROM incidents
           WHERE individual_id = ?1 AND received_from IS NOT NULL
         UNION SELECT value FROM individuals, json_each(severity_descriptions)
           WHERE individuals.id = ?1
         UNION SELECT name || ' ' || dose FROM daily_logs
           JOIN medication_doses ON daily_log_id = daily_logs.id WHERE individual_id = ?1
         UNION ALL SELECT body FROM notes WHERE individual_id = ?1 AND ?2`,
        [individualId, Number(hasNotes)],
      ),

    listAllMedia: () => selectMedia(connection, ""),

    streamSnapshot: (scope, consumeBatch, options) =>
      connection.runTransaction((transaction) =>
        streamSnapshot(transaction, scope, consumeBatch, options),
      ),

    readSnapshot: (options) =>
      connection.runTransaction((transaction) => readSnapshot(transaction, options)),

    mergeSnapshot: (createPlan, options = {}) =>
      connection.runTransaction(async (transaction) => {
        const local = await readSnapshot(transaction, scaleProgress(options, 0, 0.1));
        const plan = await createPlan(local, scaleProgress(options, 0.1, 0.2));
        // The rest of the progress is the commit.
        await writeChanges(transaction, plan.changes, scaleProgress(options, 0.2, 0.98));
        return plan;
      }),
  };
}
