import { AppError } from "@/lib/errors";

import type { Connection, SqlExecutor } from "./connection";
import { createInitialSchema } from "./migrations/createInitialSchema";
import { migrateToVersion2 } from "./migrations/migrateToVersion2";
import { selectRow, selectValues } from "./statements";

type Migration = (transaction: SqlExecutor) => Promise<void>;

/** Append-only: `user_version` is the number of migrations that a file has received. */
export const MIGRATIONS: readonly Migration[] = [createInitialSchema, migrateToVersion2];

// temp_store keeps user text out of temporary files, which secure_delete does not overwrite.
// With the default cache of 2,000 KiB, a bulk write evicts and rewrites index pages in each batch.
// Without journal_size_limit, the WAL keeps the size of the largest transaction.
const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA journal_mode = WAL;`;

const FULL_CHECK = "PRAGMA quick_check";
// The full check reads every page, so a launch without a migration checks only the parent tables.
const LAUNCH_CHECK = `
  SELECT * FROM pragma_quick_check('individuals')
  UNION SELECT * FROM pragma_quick_check('categories')`;

async function checkIntegrity(connection: Connection, checkSql: string): Promise<void> {
  const results = await selectValues<string>(connection, checkSql);
  if (results.some((result) => result !== "ok")) {
    throw new AppError("databaseCorrupt", `quick_check reported: ${results.join("; ")}`);
  }
}

/** Sets the pragmas and migrates. Rejects a newer or corrupt file before any write. */
export async function initializeDatabase(
  connection: Connection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const { user_version: version } = await selectRow<{ user_version: number }>(
    connection,
    "PRAGMA user_version",
  );
  if (version > migrations.length) {
    throw new AppError(
      "databaseTooNew",
      `user_version must be at most ${migrations.length}, received ${version}`,
    );
  }
  const pendingMigrations = migrations.slice(version);
  await checkIntegrity(connection, pendingMigrations.length > 0 ? FULL_CHECK : LAUNCH_CHECK);
  await connection.executeScript(PRAGMAS);

  for (const [index, applyMigration] of pendingMigrations.entries()) {
    await connection.runTransaction(async (transaction) => {
      await applyMigration(transaction);
      await transaction.executeScript(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
}
