import { runTask, visitItems } from "@/lib/batches";
import { scaleProgress } from "@/lib/scaleProgress";
import type { Snapshot } from "@/types/backup";
import type { ProgressOptions } from "@/types/progress";

import { countRows } from "./snapshot";

export type RowIterator = <Row>(rows: Row[], visitRow: (row: Row) => void) => Promise<void>;

/** Visits rows in time slices. Progress spans one pass over the tables of `snapshot`. */
export function createRowIterator(snapshot: Snapshot, options: ProgressOptions): RowIterator {
  const totalCount = countRows(snapshot);
  let visitedCount = 0;

  return (rows, visitRow) => {
    const startFraction = visitedCount / totalCount;
    visitedCount += rows.length;
    const tableOptions = scaleProgress(options, startFraction, visitedCount / totalCount);
    return runTask(visitItems(rows, visitRow), tableOptions);
  };
}
