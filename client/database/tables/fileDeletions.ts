import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { selectRow, selectValues } from "../statements";

/** Executes a DELETE and returns the file paths that its triggers enqueued, cascades included. */
export async function executeDeletion(
  transaction: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<string[]> {
  const { lastId } = await selectRow<{ lastId: number }>(
    transaction,
    "SELECT coalesce(max(id), 0) AS lastId FROM file_deletions",
  );
  await transaction.executeStatement(sql, parameters);
  return selectValues<string>(transaction, "SELECT path FROM file_deletions WHERE id > ?", [
    lastId,
  ]);
}
