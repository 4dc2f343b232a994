import { throwIfAborted } from "@/lib/errors";
import type { ProgressOptions } from "@/types/progress";

import type { SqlExecutor } from "../connection";
import { selectRow } from "../statements";
import { executeDeletion } from "../tables/fileDeletions";

const BATCH_SIZE = 500;

/**
 * Incidents dominate the cost of the cascade, so they are deleted first, in batches between which
 * progress and abort apply. Returns the paths enqueued for deletion.
 */
export async function deleteIndividual(
  transaction: SqlExecutor,
  id: string,
  { onProgress, signal }: ProgressOptions,
): Promise<string[]> {
  const { incidentCount } = await selectRow<{ incidentCount: number }>(
    transaction,
    "SELECT count(*) AS incidentCount FROM incidents WHERE individual_id = ?",
    [id],
  );
  const pathLists: string[][] = [];
  for (let deletedCount = 0; deletedCount < incidentCount; deletedCount += BATCH_SIZE) {
    throwIfAborted(signal);
    onProgress?.(deletedCount / incidentCount);
    const filePaths = await executeDeletion(
      transaction,
      `DELETE FROM incidents WHERE rowid IN (
         SELECT rowid FROM incidents WHERE individual_id = ? ORDER BY start_at LIMIT ?)`,
      [id, BATCH_SIZE],
    );
    pathLists.push(filePaths);
    // The triggers write a tombstone per row, which would otherwise lengthen the final cascade.
    await transaction.executeStatement("DELETE FROM tombstones WHERE individual_id = ?", [id]);
  }
  pathLists.push(await executeDeletion(transaction, "DELETE FROM individuals WHERE id = ?", [id]));
  onProgress?.(1);
  throwIfAborted(signal);
  return pathLists.flat();
}
