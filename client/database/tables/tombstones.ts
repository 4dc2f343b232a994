import type { Tombstone } from "@/types/backup";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { upsertRows } from "../statements";

/** `clauses` is the SQL that follows `FROM tombstones`. */
export function selectTombstones(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Tombstone[]> {
  return executor.executeStatement<Tombstone>(
    `SELECT id, individual_id AS individualId FROM tombstones ${clauses}`,
    parameters,
  );
}

export function upsertTombstones(executor: SqlExecutor, tombstones: Tombstone[]): Promise<void> {
  const rows = tombstones.map(({ id, individualId }) => ({ id, individual_id: individualId }));
  return upsertRows(executor, "tombstones", rows);
}
