import { createConnection } from "@/database/connection";
import { selectValues } from "@/database/statements";
import { yieldToEventLoop } from "@/lib/yieldToEventLoop";

import { createSqlDriver } from "../../fakes/sqlDriver";
import { injectDiskFull } from "../../support/sqlFaults";

let driver;
let connection;

const insertValue = (executor, value) =>
  executor.executeStatement("INSERT INTO items VALUES (?)", [value]);
const listValues = () => selectValues(connection, "SELECT value FROM items");

beforeEach(async () => {
  driver = createSqlDriver();
  connection = createConnection(driver);
  await connection.executeScript("CREATE TABLE items (value)");
});

it("runs overlapping transactions one after the other", async () => {
  const insertTwice = (value) =>
    connection.runTransaction(async (transaction) => {
      await insertValue(transaction, value);
      await yieldToEventLoop();
      await insertValue(transaction, value);
    });

  await Promise.all([insertTwice("a"), insertTwice("b")]);

  expect(await listValues()).toEqual(["a", "a", "b", "b"]);
});

it("keeps a concurrent statement out of a transaction that rolls back", async () => {
  const failingTransaction = connection.runTransaction(async (transaction) => {
    await insertValue(transaction, "rolled back");
    await yieldToEventLoop();
    throw new Error("task failed");
  });

  await Promise.allSettled([failingTransaction, insertValue(connection, "committed")]);

  expect(await listValues()).toEqual(["committed"]);
});

it("reports storageFull after SQLite has already rolled back", async () => {
  await connection.executeScript("PRAGMA max_page_count = 3");

  const result = connection.runTransaction((transaction) =>
    insertValue(transaction, "x".repeat(50_000)),
  );

  await expect(result).rejects.toMatchObject({ code: "storageFull" });
});

it("rolls back when COMMIT fails", async () => {
  injectDiskFull(driver, /COMMIT/);

  const result = connection.runTransaction((transaction) => insertValue(transaction, "a"));

  await expect(result).rejects.toMatchObject({ code: "storageFull" });
  expect(await listValues()).toEqual([]);
});
