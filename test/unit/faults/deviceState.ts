import { selectValues } from "@/database/statements";

// Counts failed attempts by design.
const IGNORED_COLUMN = "compression_attempt_count";

function serializeRow(row: object) {
  return JSON.stringify({ ...row, [IGNORED_COLUMN]: undefined });
}

/** One line for the schema version and for each table, row and document file. */
export async function readDeviceState({ sqlDriver, adapters: { fileSystem } }) {
  const lines = [`user_version ${await selectValues(sqlDriver, "PRAGMA user_version", [])}`];
  const tableSql = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  for (const tableName of await selectValues<string>(sqlDriver, tableSql, [])) {
    const rows = await sqlDriver.executeStatement(`SELECT * FROM ${tableName}`, []);
    lines.push(tableName, ...rows.map((row) => `${tableName} ${serializeRow(row)}`));
  }
  for (const uri of fileSystem.listUris(fileSystem.disk.documentDirectory)) {
    lines.push(`${uri} ${await fileSystem.computeChecksum(uri)}`);
  }
  return lines.sort().join("\n");
}

/** Describes each failed SQLite check, row without its file and file without a row. */
export async function listIntegrityErrors({ sqlDriver, adapters: { fileSystem } }) {
  const selectColumn = (sql: string) => selectValues<string>(sqlDriver, sql, []);
  const integrityResults = await selectColumn("PRAGMA integrity_check");
  const violatingTables = await selectColumn("PRAGMA foreign_key_check");
  const storedPaths = fileSystem.listDocumentPaths();
  const referencedPaths = await selectColumn(
    `SELECT file_uri FROM media UNION SELECT thumb_uri FROM media
     UNION SELECT photo_uri FROM individuals EXCEPT SELECT NULL`,
  );
  const missingPaths = referencedPaths.filter((path) => !storedPaths.includes(path));
  const orphanPaths = storedPaths.filter((path) => !referencedPaths.includes(path));
  return [
    ...integrityResults.filter((result) => result !== "ok"),
    ...violatingTables.map((tableName) => `Foreign key violation in ${tableName}`),
    ...missingPaths.map((path) => `Missing file ${path}`),
    ...orphanPaths.map((path) => `Orphan file ${path}`),
  ];
}
