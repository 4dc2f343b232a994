import { MAX_JSON_FILE_BYTES, MAX_RECORD_COUNT } from "@/lib/backup/format/limits";
import { parseArchiveLayout } from "@/lib/backup/format/parseArchiveLayout";
import { createId } from "@/lib/createId";

import { createFakeDevice } from "../../fakes/device";
import { insertIncident } from "../../fixtures";
import {
  createBackupFile,
  listTemporaryUris,
  mapEntries,
  readDocuments,
  readSnapshot,
  restoreFile,
  storeMedia,
} from "../../fixtures/backup";

let source;
let target;
let incident;
let file;

beforeEach(async () => {
  source = await createFakeDevice();
  target = await createFakeDevice();
  incident = await insertIncident(source.repositories);
  await storeMedia(source, { incidentId: incident.id });
  file = await createBackupFile(source);
});

const replaceText = (prefix, pattern, replacement) =>
  mapEntries(file, (name, text) => [
    name,
    name.startsWith(prefix) ? text.replace(pattern, replacement) : text,
  ]);
const renameEntry = (prefix, newName) =>
  mapEntries(file, (name, text) => [name.startsWith(prefix) ? newName : name, text]);

it.each([
  ["a truncated zip", "invalidArchive", () => "PK\u0003\u0004"],
  ["an empty file", "invalidArchive", () => ""],
  ["a CSV file", "foreignArchive", () => "individual,date"],
  ["a zip without a manifest", "foreignArchive", () => renameEntry("manifest", "other.txt")],
  ["another app's manifest", "foreignArchive", () => replaceText("manifest", "ebbnote", "other")],
  ["a newer version", "backupTooNew", () => replaceText("manifest", '"version":1', '"version":2')],
  ["a missing record file", "invalidArchive", () => renameEntry("media", "other.txt")],
  ["truncated JSON", "invalidArchive", () => replaceText("incidents", /.{10}$/, "")],
  [
    "an invalid severity",
    "invalidArchive",
    () => replaceText("incidents", /"severity":3/, '"severity":9'),
  ],
  [
    "an unknown individual",
    "invalidArchive",
    () => replaceText("incidents", incident.individualId, createId()),
  ],
  ["duplicate labels", "invalidArchive", () => replaceText("categories", "Classroom", "home")],
  ["an unsafe media path", "invalidArchive", () => replaceText("media", "media/", "../")],
])("refuses %s with %s and changes nothing", async (_, code, createFile) => {
  const before = await readSnapshot(target);

  await expect(restoreFile(target, createFile())).rejects.toMatchObject({ code });

  expect(await readSnapshot(target)).toEqual(before);
  expect(listTemporaryUris(target)).toEqual([]);
});

it.each([
  ["../outside.json", "unsafeArchiveEntry"],
  ["/absolute.json", "unsafeArchiveEntry"],
  ["a\\..\\b.json", "unsafeArchiveEntry"],
  [`incidents-0001-${MAX_RECORD_COUNT}.json`, "backupTooLarge"],
])("refuses the entry %s with %s before extracting", async (name, code) => {
  const extractArchive = jest.spyOn(target.adapters.archive, "extractArchive");

  await expect(restoreFile(target, renameEntry("incidents", name))).rejects.toMatchObject({ code });

  expect(extractArchive).not.toHaveBeenCalled();
});

it("checks free space before extracting", async () => {
  const extractArchive = jest.spyOn(target.adapters.archive, "extractArchive");
  target.adapters.fileSystem.disk.availableBytes = 1_000_000;

  await expect(restoreFile(target, file)).rejects.toMatchObject({ code: "storageFull" });

  expect(extractArchive).not.toHaveBeenCalled();
});

it.each([
  ["one JSON file", 1, MAX_JSON_FILE_BYTES + 1, /uncompressedBytes/],
  ["all JSON files", 16, MAX_JSON_FILE_BYTES, /jsonBytes/],
])("limits the size of %s", (_, fileCount, uncompressedBytes, expectedMessage) => {
  const entries = Array.from({ length: fileCount }, (_, index) => ({
    path: `notes-${index}-100.json`,
    uncompressedBytes,
  }));

  expect(() =>
    parseArchiveLayout([{ path: "manifest.json", uncompressedBytes: 1 }, ...entries]),
  ).toThrow(expectedMessage);
});

it("refuses a wrong password", async () => {
  const encryptedFile = await createBackupFile(source, { password: "correct horse" });

  const result = restoreFile(target, encryptedFile, { password: "Correct horse" });

  await expect(result).rejects.toMatchObject({ code: "wrongPassword" });
});

it("accepts a password typed with another keyboard's quotes and accents", async () => {
  const encryptedFile = await createBackupFile(source, { password: "Zo\u00EB’s records" });

  await restoreFile(target, encryptedFile, { password: "Zoe\u0308's records" });

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
});

it("restores a backup that a file manager extracted and compressed again", async () => {
  await restoreFile(
    target,
    mapEntries(file, (name, text) => [`Ebbnote backup 2/${name}`, text]),
  );

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  expect(readDocuments(target)).toEqual(readDocuments(source));
});
