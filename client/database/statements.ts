import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "./connection";

/** Values by column name. SQLite stores a boolean as 0 or 1 and an object as JSON text. */
type ColumnValues = Record<string, SqlValue | boolean | object>;

/** Right operand of IN for a list of any length, bound as one `JSON.stringify` parameter. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** Returns the first column of each row. */
export async function selectValues<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await executor.executeStatement<Record<string, Value>>(sql, parameters);
  return rows.map((row) => Object.values(row)[0] as Value);
}

/** For a statement that always yields one row, such as an aggregate without GROUP BY. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await executor.executeStatement<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, received none from: ${sql}`);
  }
  return row;
}

// Each driver call is an asynchronous native call, so all rows are bound as one JSON parameter.
async function writeRows(
  executor: SqlExecutor,
  tableName: string,
  rows: ColumnValues[],
  conflictClause: string,
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await executor.executeStatement(
    `INSERT INTO ${tableName} (${columns.join(", ")})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")}
     FROM json_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Inserts `rows`, which all have the same columns, in one statement. */
export function insertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: ColumnValues[],
): Promise<void> {
  return writeRows(executor, tableName, rows, "");
}

/** Inserts or updates by `id` in one statement. INSERT OR REPLACE would cascade-delete children. */
export function upsertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: ColumnValues[],
): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  return writeRows(
    executor,
    tableName,
    rows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
  );
}
