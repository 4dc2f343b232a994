import { Database } from "node-sqlite3-wasm";

import type { SqlDriver, SqlValue } from "@/types/sql";

/** Real SQLite, in memory unless `filePath` is given. */
export function createSqlDriver({ filePath }: { filePath?: string } = {}): SqlDriver {
  const database = new Database(filePath);
  // expo-sqlite starts with foreign keys off. This build supports WAL only with an exclusive lock.
  database.exec("PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE");

  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement<Row>(sql: string, parameters: readonly SqlValue[]) {
      return database.all(sql, [...parameters]) as Row[];
    },
    async closeConnection() {
      database.close();
    },
  };
}
