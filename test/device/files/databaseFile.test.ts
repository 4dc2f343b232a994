import { Directory, Paths } from "expo-file-system";

import { databaseFileAdapter } from "@/device/files/databaseFile";

import { createDocumentFile, resetFileSystem } from "./fixtures";

jest.mock("expo-sqlite", () => ({}));

const listNames = (directory: Directory) => directory.list().map(({ name }) => name);

afterEach(resetFileSystem);

it.each([[["ebbnote.db"]], [["ebbnote.db", "ebbnote.db-wal"]]])(
  "copies the files %j",
  async (names) => {
    names.forEach((name) => createDocumentFile(`SQLite/${name}`));
    const outputDirectory = new Directory(Paths.cache, "output");

    await databaseFileAdapter.copyDatabaseFiles(outputDirectory.uri);

    expect(listNames(outputDirectory)).toEqual(names);
  },
);

it("quarantines the database together with its write-ahead log", async () => {
  createDocumentFile("SQLite/ebbnote.db");
  createDocumentFile("SQLite/ebbnote.db-wal");

  await databaseFileAdapter.quarantineDatabaseFiles();

  const directoryNames = listNames(Paths.document);
  expect(directoryNames).toEqual([expect.stringMatching(/^quarantine-/)]);
  expect(listNames(new Directory(Paths.document, ...directoryNames))).toEqual([
    "ebbnote.db",
    "ebbnote.db-wal",
  ]);
});

it("keeps an earlier quarantine", async () => {
  createDocumentFile("SQLite/ebbnote.db");
  await databaseFileAdapter.quarantineDatabaseFiles();
  createDocumentFile("SQLite/ebbnote.db");

  await databaseFileAdapter.quarantineDatabaseFiles();

  expect(listNames(Paths.document)).toHaveLength(2);
});
