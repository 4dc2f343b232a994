import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import { openSqlDriver } from "@/device/sqlite";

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

it("finalizes each statement", async () => {
  const driver = await openSqlDriver();

  await driver.executeStatement("SELECT 1", []);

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
