import { readFileSync, writeFileSync } from "node:fs";

import { selectValues } from "@/database/statements";

import { insertIndividual, insertNote } from "../../fixtures";
import { openTestDatabase, setUpDatabaseFile } from "../database/support";

const PAGE_SIZE = 4096;

const file = setUpDatabaseFile();

it("writes nothing once a query finds a corrupt page that the launch check skips", async () => {
  const { driver, repositories: initialRepositories } = await openTestDatabase(file.path);
  const note = await insertNote(initialRepositories);
  const rootPageSql = "SELECT rootpage FROM sqlite_schema WHERE name = 'notes'";
  const [pageNumber] = await selectValues<number>(driver, rootPageSql, []);
  await driver.closeConnection();
  const bytes = readFileSync(file.path).fill(
    7,
    (pageNumber - 1) * PAGE_SIZE,
    pageNumber * PAGE_SIZE,
  );
  writeFileSync(file.path, bytes);
  const { repositories } = await openTestDatabase(file.path);

  const expectedError = { code: "databaseCorrupt" };
  await expect(repositories.notes.getNote(note.id)).rejects.toMatchObject(expectedError);
  await expect(insertIndividual(repositories)).rejects.toMatchObject(expectedError);

  expect(readFileSync(file.path).equals(bytes)).toBe(true);
});
