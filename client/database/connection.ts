import { createTaskQueue } from "@/lib/createTaskQueue";
import { AppError, hasErrorCode } from "@/lib/errors";
import type { SqlDriver, SqlValue } from "@/types/sql";

/** A connection or an open transaction. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  executeStatement<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** Runs statements and transactions one at a time, in call order. */
export interface Connection extends SqlExecutor {
  /** `task` must use only `transaction`: awaiting the connection inside it deadlocks the queue. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** SQL text with the values of its positional parameters. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

// expo-sqlite reports every failure under one code, so only the message identifies the cause.
function throwMappedError(cause: unknown): never {
  const message = String(cause);
  if (message.includes("database or disk is full")) {
    throw new AppError("storageFull", message, { cause });
  }
  if (/file is not a database|disk image is malformed|malformed database schema/.test(message)) {
    throw new AppError("databaseCorrupt", message, { cause });
  }
  throw cause;
}

async function executeTransaction<Result>(
  executor: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  try {
    await executor.executeScript("BEGIN");
    const result = await task(executor);
    await executor.executeScript("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not mask `error`.
    await executor.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Closes `driver` at the first sign of corruption, so that nothing more is written to the file. */
function createExecutor(driver: SqlDriver): SqlExecutor {
  let corruptionError: unknown = null;

  async function callDriver<Result>(executeSql: () => Promise<Result>): Promise<Result> {
    if (corruptionError !== null) {
      throw corruptionError;
    }
    try {
      return await executeSql().catch(throwMappedError);
    } catch (error) {
      if (hasErrorCode(error, "databaseCorrupt")) {
        corruptionError = error;
        await driver.closeConnection().catch(() => undefined);
      }
      throw error;
    }
  }

  return {
    executeScript: (sql) => callDriver(() => driver.executeScript(sql)),
    executeStatement: (sql, parameters = []) =>
      callDriver(() => driver.executeStatement(sql, parameters)),
  };
}

export function createConnection(driver: SqlDriver): Connection {
  const executor = createExecutor(driver);
  const enqueueTask = createTaskQueue();

  return {
    executeScript: (sql) => enqueueTask(() => executor.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      enqueueTask(() => executor.executeStatement(sql, parameters)),
    runTransaction: (task) => enqueueTask(() => executeTransaction(executor, task)),
  };
}
