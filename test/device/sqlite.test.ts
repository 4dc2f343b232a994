import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import { MAX_CACHED_STATEMENT_COUNT, openSqlDriver } from "@/device/sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const statement = {
  executeAsync: jest.fn(),
  finalizeAsync: jest.fn(),
} satisfies Partial<SQLiteStatement>;
const database = {
  execAsync: jest.fn(),
  prepareAsync: jest.fn(),
  closeAsync: jest.fn(),
} satisfies Partial<SQLiteDatabase>;

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  database.prepareAsync.mockResolvedValue(statement);
  statement.executeAsync.mockResolvedValue({ getAllAsync: async () => [{ id: 1 }] });
  statement.finalizeAsync.mockResolvedValue(undefined);
});

it("executes a script", async () => {
  const driver = await openSqlDriver();

  await driver.executeScript("BEGIN");

  expect(database.execAsync).toHaveBeenCalledWith("BEGIN");
});

it("returns the rows for the bound parameters", async () => {
  const driver = await openSqlDriver();

  expect(await driver.executeStatement("SELECT ?, ?", [1, null])).toEqual([{ id: 1 }]);
  expect(statement.executeAsync).toHaveBeenCalledWith([1, null]);
});

it("prepares a repeated statement once", async () => {
  const driver = await openSqlDriver();

  await driver.executeStatement("SELECT ?", [1]);
  await driver.executeStatement("SELECT ?", [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it("prepares a separate statement for a concurrent call", async () => {
  const driver = await openSqlDriver();
  await driver.executeStatement("SELECT ?", [0]);

  await Promise.all([1, 2].map((value) => driver.executeStatement("SELECT ?", [value])));

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

it("prepares a statement again after it fails", async () => {
  statement.executeAsync.mockRejectedValueOnce(new Error("database or disk is full"));
  const driver = await openSqlDriver();
  await driver.executeStatement("SELECT 1", []).catch(() => undefined);

  await driver.executeStatement("SELECT 1", []);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

it("finalizes a statement that exceeds the cache size", async () => {
  const driver = await openSqlDriver();

  for (let index = 0; index <= MAX_CACHED_STATEMENT_COUNT; index += 1) {
    await driver.executeStatement(`SELECT ${index}`, []);
  }

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("finalizes the cached statements when it closes", async () => {
  const driver = await openSqlDriver();
  await driver.executeStatement("SELECT 1", []);

  await driver.closeConnection();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it("preserves the execution error when finalization also fails", async () => {
  statement.executeAsync.mockRejectedValue(new Error("database or disk is full"));
  statement.finalizeAsync.mockRejectedValue(new Error("Error finalizing statement"));
  const driver = await openSqlDriver();

  await expect(driver.executeStatement("VACUUM", [])).rejects.toThrow("database or disk is full");
});

it("closes the connection", async () => {
  const driver = await openSqlDriver();

  await driver.closeConnection();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
