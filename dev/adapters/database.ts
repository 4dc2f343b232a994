import { DATABASE_NAME, openSqlDriver } from "@/device/sqlite";
import { AppError } from "@/lib/errors";
import type { DatabaseFileAdapter } from "@/types/adapters/files";
import type { SqlDriver, SqlValue } from "@/types/sql";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { getDeviceState, updateDeviceState } from "../simulator/deviceState";
import { countStatement } from "../simulator/sqlCounts";
import { joinUri, resolveUri, writeBlob } from "../storage/blobStore";

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b/i;

function throwIfOpenFails(): void {
  const { databaseFailure } = getDeviceState();
  const message = `Simulated databaseFailure: ${databaseFailure}`;
  switch (databaseFailure) {
    case "generic":
      throw new Error(message);
    case "corrupt":
      throw new AppError("databaseCorrupt", message);
    case "newerVersion":
      throw new AppError("databaseTooNew", message);
  }
}

/** Opens the phone's driver, with statement counting and the device switches' faults. */
export async function openSimulatedDriver(): Promise<SqlDriver> {
  throwIfOpenFails();
  const driver = await openSqlDriver();
  return {
    ...driver,
    executeScript: (sql) => countStatement(driver.executeScript(sql)),
    async executeStatement<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]> {
      if (getDeviceState().isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new AppError("storageFull", "database or disk is full");
      }
      return countStatement(driver.executeStatement<Row>(sql, parameters));
    },
  };
}

async function copyDatabaseFiles(directoryUri: string): Promise<void> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const bytes = await database.serializeAsync().finally(() => database.closeAsync());
  await writeBlob(joinUri(directoryUri, DATABASE_NAME), new Blob([bytes.slice()]));
}

export const databaseFile: DatabaseFileAdapter = {
  copyDatabaseFiles,
  async quarantineDatabaseFiles(): Promise<void> {
    await copyDatabaseFiles(resolveUri("documents", `quarantine-${Date.now()}`));
    await deleteDatabaseAsync(DATABASE_NAME);
    updateDeviceState({ databaseFailure: "none" });
  },
};
