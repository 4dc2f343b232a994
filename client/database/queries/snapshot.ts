import { appendRows, createEmptySnapshot, SNAPSHOT_TABLES } from "@/lib/backup/snapshot";
import { throwIfAborted } from "@/lib/errors";
import type { BackupScope, BackupSize, Snapshot, SnapshotRow, SnapshotTable } from "@/types/backup";
import type { ProgressOptions } from "@/types/progress";
import type { BatchConsumer } from "@/types/repositories/backup";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { selectRow } from "../statements";
import { selectAliases } from "../tables/aliases";
import { selectCategories } from "../tables/categories";
import { selectDailyLogs } from "../tables/dailyLogs";
import { selectImportFingerprints } from "../tables/importFingerprints";
import { selectIncidents } from "../tables/incidents";
import { selectIndividuals } from "../tables/individuals";
import { selectInterventions } from "../tables/interventions";
import { selectMedia } from "../tables/media";
import { getNoteBatchSize, selectNotes } from "../tables/notes";
import { selectTombstones } from "../tables/tombstones";

const BATCH_SIZE = 1000;

/** Condition on a row of `categories`: an incident of the individual `?1` references it. */
export const IS_CATEGORY_USED = `(
  EXISTS (SELECT 1 FROM incident_categories WHERE category_id = categories.id AND individual_id = ?1)
  OR EXISTS (SELECT 1 FROM incidents WHERE location_id = categories.id AND individual_id = ?1)
  OR EXISTS (SELECT 1 FROM incidents WHERE resolution_id = categories.id AND individual_id = ?1))`;

const IS_IN_SCOPE = "(?1 IS NULL OR individual_id = ?1)";

interface TableSource {
  selectRows(executor: SqlExecutor, clauses: string, values: SqlValue[]): Promise<SnapshotRow[]>;
  /** `?1` is the individual of an exchange file, or NULL for a full backup. */
  condition: string;
}

const TABLE_SOURCES: Record<SnapshotTable, TableSource> = {
  individuals: { selectRows: selectIndividuals, condition: "?1 IS NULL OR id = ?1" },
  categories: { selectRows: selectCategories, condition: `?1 IS NULL OR ${IS_CATEGORY_USED}` },
  incidents: { selectRows: selectIncidents, condition: IS_IN_SCOPE },
  dailyLogs: { selectRows: selectDailyLogs, condition: IS_IN_SCOPE },
  notes: { selectRows: selectNotes, condition: IS_IN_SCOPE },
  media: { selectRows: selectMedia, condition: `draft_id IS NULL AND ${IS_IN_SCOPE}` },
  interventions: { selectRows: selectInterventions, condition: IS_IN_SCOPE },
  aliases: {
    selectRows: selectAliases,
    condition: `${IS_IN_SCOPE} OR category_id IN (SELECT id FROM categories WHERE ${IS_CATEGORY_USED})`,
  },
  tombstones: { selectRows: selectTombstones, condition: "?1 IS NULL" },
  importFingerprints: { selectRows: selectImportFingerprints, condition: "?1 IS NULL" },
};

export function measureRecords(
  executor: SqlExecutor,
  individualId: string | null,
): Promise<BackupSize> {
  return selectRow<BackupSize>(
    executor,
    `SELECT count(*) AS mediaCount, total(size_bytes) AS mediaBytes,
       (SELECT total(octet_length(body)) FROM notes WHERE ${IS_IN_SCOPE}) AS noteBytes,
       count(*) + (SELECT count(*) FROM incidents WHERE ${IS_IN_SCOPE})
         + (SELECT count(*) FROM daily_logs WHERE ${IS_IN_SCOPE})
         + (SELECT count(*) FROM notes WHERE ${IS_IN_SCOPE}) AS recordCount
     FROM media WHERE ${TABLE_SOURCES.media.condition}`,
    [individualId],
  );
}

// A full backup without media keeps the media rows, because their files can outlive the database.
function isTableOmitted(scope: BackupScope, table: SnapshotTable): boolean {
  return (
    scope.kind === "exchange" &&
    ((table === "notes" && !scope.hasNotes) || (table === "media" && !scope.hasMedia))
  );
}

async function selectNoteBatchSize(executor: SqlExecutor): Promise<number> {
  // octet_length is an upper bound of the length that loads no overflow page.
  const { maxBodyBytes } = await selectRow<{ maxBodyBytes: number }>(
    executor,
    "SELECT coalesce(max(octet_length(body)), 1) AS maxBodyBytes FROM notes",
  );
  return getNoteBatchSize(maxBodyBytes);
}

export async function streamSnapshot(
  transaction: SqlExecutor,
  scope: BackupScope,
  consumeBatch: BatchConsumer,
  { onProgress, signal }: ProgressOptions = {},
): Promise<void> {
  const individualId = scope.kind === "exchange" ? scope.individualId : null;
  const { recordCount } = await measureRecords(transaction, individualId);
  let readCount = 0;

  for (const table of SNAPSHOT_TABLES.filter((name) => !isTableOmitted(scope, name))) {
    const { selectRows, condition } = TABLE_SOURCES[table];
    const batchSize = table === "notes" ? await selectNoteBatchSize(transaction) : BATCH_SIZE;
    let cursorId: string | undefined = "";
    while (cursorId !== undefined) {
      throwIfAborted(signal);
      const rows: SnapshotRow[] = await selectRows(
        transaction,
        `WHERE (${condition}) AND id > ?2 ORDER BY id LIMIT ?3`,
        [individualId, cursorId, batchSize],
      );
      if (rows.length > 0) {
        await consumeBatch(table, rows);
        readCount += rows.length;
        // recordCount excludes the small tables.
        onProgress?.(Math.min(readCount / recordCount, 1));
      }
      cursorId = rows[batchSize - 1]?.id;
    }
  }
}

export async function readSnapshot(
  transaction: SqlExecutor,
  options?: ProgressOptions,
): Promise<Snapshot> {
  const snapshot = createEmptySnapshot();
  await streamSnapshot(
    transaction,
    { kind: "full", hasMedia: true },
    async (table, rows) => appendRows(snapshot, table, rows),
    options,
  );
  return snapshot;
}
