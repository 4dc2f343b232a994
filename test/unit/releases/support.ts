import { readFileSync } from "node:fs";
import { join } from "node:path";

import { openRepositories } from "@/database/openRepositories";
import { openServices } from "@/lib/openServices";

import { createFakeAdapters } from "../../fakes/adapters";
import { createSqlDriver } from "../../fakes/sqlDriver";

type ArchiveName = "backup.json" | "exchange.json";

export function readFixture(fileName: string) {
  return readFileSync(join(__dirname, "../../fixtures/releases/1.0.0", fileName), "utf8");
}

export function readTextMap(fileName: string): Record<string, string> {
  return JSON.parse(readFixture(fileName));
}

/** The archive in the fake adapter's file format. */
export function readArchiveFile(archiveName: ArchiveName) {
  const entries = Object.entries(readTextMap(archiveName)).map(([name, text]) => [
    name,
    Buffer.from(text).toString("base64"),
  ]);
  return JSON.stringify({ entries: Object.fromEntries(entries) });
}

/** Rows by table, as release 1.0.0 read them. Each table has one entry. */
export function readArchiveRows(archiveName: ArchiveName) {
  return Object.fromEntries(
    Object.entries(readTextMap(archiveName))
      .filter(([name]) => /-\d+\.json$/.test(name))
      .map(([name, text]) => [name.split("-")[0], JSON.parse(text)]),
  );
}

/** The database, settings and documents that release 1.0.0 stored, before any migration. */
export async function createReleasedStorage() {
  const sqlDriver = createSqlDriver();
  const adapters = createFakeAdapters();
  const { fileSystem, keyValue } = adapters;
  await sqlDriver.executeScript(readFixture("database.sql"));
  for (const [key, value] of Object.entries(readTextMap("keyValues.json"))) {
    await keyValue.setItem(key, value);
  }
  for (const [path, content] of Object.entries(readTextMap("documents.json"))) {
    fileSystem.writeFile(fileSystem.resolveDocumentUri(path), content);
  }
  return { sqlDriver, adapters };
}

/** Launches the current code on the storage of release 1.0.0. */
export async function createUpgradedDevice() {
  const { sqlDriver, adapters } = await createReleasedStorage();
  const { repositories } = await openServices({
    adapters,
    openRepositories: () => openRepositories(sqlDriver),
  });
  return { sqlDriver, adapters, repositories };
}
