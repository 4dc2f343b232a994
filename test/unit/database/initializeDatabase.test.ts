import { readFileSync, writeFileSync } from "node:fs";

import { createConnection } from "@/database/connection";
import { initializeDatabase, MIGRATIONS } from "@/database/initializeDatabase";
import { openRepositories } from "@/database/openRepositories";
import { selectValues } from "@/database/statements";

import { openTestDatabase, setUpDatabaseFile } from "./support";
import { createSqlDriver } from "../../fakes/sqlDriver";
import { findCategory } from "../../fixtures";
import { injectDiskFull } from "../../support/sqlFaults";

const PAGE_SIZE = 4096;
const file = setUpDatabaseFile();

it.each([
  ["foreign_keys", 1],
  ["secure_delete", 1],
  ["cache_size", -16000],
  ["journal_size_limit", 8_000_000],
  ["journal_mode", "wal"],
  ["user_version", MIGRATIONS.length],
])("sets %s to %s", async (pragma, expected) => {
  const { driver } = await openTestDatabase(file.path);

  expect(await selectValues(driver, `PRAGMA ${pragma}`, [])).toEqual([expected]);
});

it("seeds 48 default categories without revision IDs", async () => {
  const { repositories } = await openTestDatabase();

  const categories = await repositories.categories.listCategories();

  expect(categories.map(({ revisionIds }) => revisionIds)).toEqual(Array(48).fill([]));
});

it("does not seed a deleted default category again", async () => {
  const { driver, repositories } = await openTestDatabase(file.path);
  await repositories.categories.removeCategory((await findCategory(repositories, "Home")).id);
  await driver.closeConnection();

  const reopened = await openTestDatabase(file.path);

  expect(await reopened.repositories.categories.listCategories()).toHaveLength(47);
});

it("rolls back only the migration that fails", async () => {
  const connection = createConnection(createSqlDriver());
  const applyFailingMigration = (transaction) =>
    transaction.executeScript("DROP TABLE timers; DROP TABLE absent");

  await expect(
    initializeDatabase(connection, [...MIGRATIONS, applyFailingMigration]),
  ).rejects.toThrow("absent");

  expect(await selectValues(connection, "PRAGMA user_version")).toEqual([MIGRATIONS.length]);
  expect(await selectValues(connection, "SELECT count(*) FROM timers")).toEqual([0]);
});

it("closes the driver when initialization fails", async () => {
  const driver = createSqlDriver();
  const closeConnection = jest.spyOn(driver, "closeConnection");
  injectDiskFull(driver, /INSERT INTO categories/);

  await expect(openRepositories(driver)).rejects.toMatchObject({ code: "storageFull" });

  expect(closeConnection).toHaveBeenCalledTimes(1);
});

it.each([
  // The file header stores user_version in bytes 60 to 63.
  ["a newer user_version", "databaseTooNew", (bytes) => bytes.fill(99, 63, 64)],
  ["an invalid header", "databaseCorrupt", (bytes) => bytes.fill(7, 0, 100)],
  ["a corrupt page", "databaseCorrupt", (bytes) => bytes.fill(7, PAGE_SIZE, 2 * PAGE_SIZE)],
  ["missing pages", "databaseCorrupt", (bytes) => bytes.subarray(0, 3 * PAGE_SIZE)],
])("rejects a file with %s as %s without writing to it", async (_, code, modifyBytes) => {
  const { driver } = await openTestDatabase(file.path);
  await driver.closeConnection();
  const bytes = modifyBytes(readFileSync(file.path));
  writeFileSync(file.path, bytes);

  await expect(openTestDatabase(file.path)).rejects.toMatchObject({ code });

  expect(readFileSync(file.path).equals(bytes)).toBe(true);
});
