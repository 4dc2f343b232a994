import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "@/types/sql";

export const DATABASE_NAME = "ebbnote.db";
export const MAX_CACHED_STATEMENT_COUNT = 64;

interface CacheEntry {
  sql: string;
  statement: SQLiteStatement;
}

// sqlite3_finalize fails only after a failed step, whose error it must not replace.
function finalizeStatement({ statement }: CacheEntry): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/** Reuses prepared statements, because preparing and finalizing are each a native call. */
export async function openSqlDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Most recently used first. A running statement is absent, so no two calls share its cursor.
  const cache: CacheEntry[] = [];

  async function acquireEntry(sql: string): Promise<CacheEntry> {
    const index = cache.findIndex((entry) => entry.sql === sql);
    const [entry] = index === -1 ? [] : cache.splice(index, 1);
    return entry ?? { sql, statement: await database.prepareAsync(sql) };
  }

  async function truncateCache(entryCount: number): Promise<void> {
    await Promise.all(cache.splice(entryCount).map(finalizeStatement));
  }

  return {
    executeScript: (sql) => database.execAsync(sql),

    async executeStatement<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]> {
      const entry = await acquireEntry(sql);
      try {
        const result = await entry.statement.executeAsync<Row>([...parameters]);
        const rows = await result.getAllAsync();
        cache.unshift(entry);
        await truncateCache(MAX_CACHED_STATEMENT_COUNT);
        return rows;
      } catch (error) {
        await finalizeStatement(entry);
        throw error;
      }
    },

    async closeConnection(): Promise<void> {
      await truncateCache(0);
      await database.closeAsync();
    },
  };
}
