import { forEachBatch } from "@/lib/batches";
import { scaleProgress } from "@/lib/scaleProgress";
import type { CsvImportRepository } from "@/types/repositories/csvImport";

import type { Connection, SqlExecutor } from "../connection";
import { JSON_LIST, selectRow } from "../statements";
import { executeDeletion } from "../tables/fileDeletions";
import { insertImportFingerprints } from "../tables/importFingerprints";
import { upsertRecordSet } from "../tables/recordSet";

const IS_UNEDITED = "json_array_length(revision_ids) = 1";

const IS_UNUSED_CATEGORY = `
  NOT EXISTS (SELECT 1 FROM incident_categories WHERE category_id = categories.id)
  AND NOT EXISTS (SELECT 1 FROM incidents WHERE location_id = categories.id)
  AND NOT EXISTS (SELECT 1 FROM incidents WHERE resolution_id = categories.id)`;

const CHILD_TABLES = [
  "incidents",
  "daily_logs",
  "notes",
  "media",
  "interventions",
  "drafts",
  "timers",
];
const IS_UNUSED_INDIVIDUAL = CHILD_TABLES.map(
  (tableName) => `NOT EXISTS (SELECT 1 FROM ${tableName} WHERE individual_id = individuals.id)`,
).join(" AND ");

function deleteRows(
  transaction: SqlExecutor,
  tableName: string,
  records: { id: string }[],
  condition: string = "true",
): Promise<string[]> {
  return executeDeletion(
    transaction,
    `DELETE FROM ${tableName} WHERE id IN ${JSON_LIST} AND ${condition}`,
    [JSON.stringify(records.map(({ id }) => id))],
  );
}

export function createCsvImportRepository(connection: Connection): CsvImportRepository {
  return {
    async getFingerprints() {
      const { entries } = await selectRow<{ entries: string }>(
        connection,
        `SELECT json_group_array(json_array(incident_id, fingerprint)) AS entries
         FROM import_fingerprints`,
      );
      return new Map(JSON.parse(entries));
    },

    insertRecords: ({ fingerprints, ...recordSet }, options = {}) =>
      connection.runTransaction(async (transaction) => {
        await upsertRecordSet(transaction, recordSet, scaleProgress(options, 0, 0.9));
        // The rest of the progress is the commit.
        await forEachBatch(fingerprints, scaleProgress(options, 0.9, 0.98), (batch) =>
          insertImportFingerprints(transaction, batch),
        );
      }),

    deleteRecords: ({ incidents, dailyLogs, categories, individuals }, options = {}) =>
      connection.runTransaction(async (transaction) => {
        const filePaths: string[] = [];
        await forEachBatch(incidents, options, async (batch) => {
          filePaths.push(...(await deleteRows(transaction, "incidents", batch)));
        });
        await deleteRows(transaction, "daily_logs", dailyLogs, IS_UNEDITED);
        await deleteRows(transaction, "categories", categories, IS_UNUSED_CATEGORY);
        const photoPaths = await deleteRows(
          transaction,
          "individuals",
          individuals,
          IS_UNUSED_INDIVIDUAL,
        );
        return [...filePaths, ...photoPaths];
      }),
  };
}
