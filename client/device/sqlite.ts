import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "@/types/sql";

export const DATABASE_NAME = "ebbnote.db";

export async function openSqlDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  return {
    executeScript: (sql) => database.execAsync(sql),

    async executeStatement<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]> {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>([...parameters]);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only after a failed step, whose error it must not replace.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },

    closeConnection: () => database.closeAsync(),
  };
}
