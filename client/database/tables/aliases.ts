import type { Alias } from "@/types/backup";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";

/** `clauses` is the SQL that follows `FROM aliases`. */
export function selectAliases(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Alias[]> {
  return executor.executeStatement<Alias>(
    `SELECT id, coalesce(individual_id, category_id) AS recordId FROM aliases ${clauses}`,
    parameters,
  );
}

/** An existing alias keeps its record. */
export async function insertAliases(executor: SqlExecutor, aliases: Alias[]): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO aliases (id, individual_id, category_id)
     SELECT value ->> 'id',
       (SELECT id FROM individuals WHERE individuals.id = value ->> 'recordId'),
       (SELECT id FROM categories WHERE categories.id = value ->> 'recordId')
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [JSON.stringify(aliases)],
  );
}
