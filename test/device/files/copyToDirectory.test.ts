import { Directory, File, Paths } from "expo-file-system";

import { copyToDirectory } from "@/device/files/copyToDirectory";

import { createCacheFile, createDocumentFile, DISK_FULL_ERROR, resetFileSystem } from "./fixtures";

const directory = new Directory(Paths.document, "picked");
const source = new File(Paths.cache, "backup.zip");

beforeEach(() => {
  directory.create();
  createCacheFile("backup.zip", "new");
});
afterEach(resetFileSystem);

it("copies the file under its own name", async () => {
  const copy = new File(await copyToDirectory(source.uri, directory.uri));

  expect([copy.name, copy.textSync()]).toEqual(["backup.zip", "new"]);
});

it("returns the URI that a document provider assigns", async () => {
  jest.spyOn(File.prototype, "copy").mockImplementation(async () => {
    createDocumentFile("picked/document-42");
  });

  expect(await copyToDirectory(source.uri, directory.uri)).toBe(
    Paths.join(directory, "document-42"),
  );
});

it("rejects when the directory does not list the copy", async () => {
  jest.spyOn(File.prototype, "copy").mockResolvedValue();

  await expect(copyToDirectory(source.uri, directory.uri)).rejects.toThrow("does not list");
});

describe("when the name is taken", () => {
  beforeEach(() => {
    createDocumentFile("picked/backup.zip", "old");
  });

  it("keeps the older file", async () => {
    await copyToDirectory(source.uri, directory.uri);

    expect(new File(directory, "backup.zip").textSync()).toBe("old");
  });

  it("uses the first free number", async () => {
    createDocumentFile("picked/backup-2.zip");

    expect(await copyToDirectory(source.uri, directory.uri)).toBe(
      Paths.join(directory, "backup-3.zip"),
    );
  });

  it("leaves the source at its original URI", async () => {
    await copyToDirectory(source.uri, directory.uri);

    expect(source.textSync()).toBe("new");
  });
});

it("deletes only its own partial copy when the disk fills", async () => {
  jest.spyOn(File.prototype, "copy").mockImplementation(async () => {
    createDocumentFile("picked/unrelated.pdf");
    createDocumentFile("picked/backup.zip", "partial");
    throw DISK_FULL_ERROR;
  });

  await expect(copyToDirectory(source.uri, directory.uri)).rejects.toMatchObject({
    code: "storageFull",
  });

  expect(directory.list().map(({ name }) => name)).toEqual(["unrelated.pdf"]);
});
