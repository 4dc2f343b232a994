import { throwIfAborted } from "@/lib/errors";
import { sumBy } from "@/lib/sumBy";
import { yieldToEventLoop } from "@/lib/yieldToEventLoop";
import type { Snapshot } from "@/types/backup";
import type { ProgressOptions } from "@/types/progress";

import { SNAPSHOT_TABLES } from "./snapshot";

const BATCH_SIZE = 2000;

export type RowIterator = <Row>(rows: Row[], visitRow: (row: Row) => void) => Promise<void>;

/** For one pass over the tables of `snapshot`. Between batches it yields and reports progress. */
export function createRowIterator(
  snapshot: Snapshot,
  { onProgress, signal }: ProgressOptions,
): RowIterator {
  const totalCount = sumBy(SNAPSHOT_TABLES, (table) => snapshot[table].length);
  let visitedCount = 0;

  return async (rows, visitRow) => {
    for (const row of rows) {
      visitRow(row);
      visitedCount += 1;
      if (visitedCount % BATCH_SIZE === 0) {
        onProgress?.(visitedCount / totalCount);
        await yieldToEventLoop();
        throwIfAborted(signal);
      }
    }
  };
}
