import { isBackupDue } from "@/lib/backup/isBackupDue";
import { saveBackup } from "@/lib/backup/saveBackup";

import { createFakeDevice } from "../../fakes/device";
import { buildIncident, buildNote, insertDraft, insertIncident, insertNote } from "../../fixtures";
import {
  createBackupFile,
  createCaregiverDevice,
  listTemporaryUris,
  readDocuments,
  readEntries,
  readSnapshot,
  restoreFile,
  storeMedia,
  writeDocument,
} from "../../fixtures/backup";

const REQUEST = { directoryUri: "file:///external", hasMedia: true };

let device;
let fileSystem;
let media;

beforeEach(async () => {
  device = await createCaregiverDevice("Mum");
  fileSystem = device.adapters.fileSystem;
  const { id } = await insertIncident(device.repositories, { individualId: device.individualId });
  media = await storeMedia(device, { incidentId: id });
});

const listSavedUris = () => fileSystem.listUris(REQUEST.directoryUri);

/** Runs `action` after the snapshot and before the first media file is copied. */
function runBeforeCopy(action) {
  const { copyFile } = fileSystem;
  jest.spyOn(fileSystem, "copyFile").mockImplementationOnce(async (...parameters) => {
    await action();
    return copyFile(...parameters);
  });
}

it("saves one dated file and leaves no temporary file", async () => {
  await saveBackup(device, REQUEST);

  expect(listSavedUris()).toEqual([expect.stringMatching(/Ebbnote-backup_\d{4}-\d\d-\d\d\.zip$/)]);
  expect(listTemporaryUris(device)).toEqual([]);
});

it("rejects and deletes a copy that differs from the archive", async () => {
  fileSystem.copyToDirectory = async () => fileSystem.writeFile("file:///external/a.zip", "part");

  await expect(saveBackup(device, REQUEST)).rejects.toMatchObject({ code: "backupUnverified" });

  expect(listSavedUris()).toEqual([]);
});

it("checks free space before writing", async () => {
  fileSystem.disk.availableBytes = 1_000_000;
  const writeText = jest.spyOn(fileSystem, "writeText");

  await expect(saveBackup(device, REQUEST)).rejects.toMatchObject({ code: "storageFull" });

  expect(writeText).not.toHaveBeenCalled();
});

it.each(["writeText", "copyFile", "copyToDirectory"])(
  "leaves no temporary file when %s fails",
  async (methodName) => {
    jest.spyOn(fileSystem, methodName).mockRejectedValue(new Error("I/O error"));

    await expect(saveBackup(device, REQUEST)).rejects.toThrow("I/O error");

    expect(listTemporaryUris(device)).toEqual([]);
  },
);

it.each([0.1, 0.5, 0.9])("leaves no file when cancelled at progress %d", async (abortFraction) => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= abortFraction && controller.abort();

  const result = saveBackup(device, REQUEST, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
  expect([...listSavedUris(), ...listTemporaryUris(device)]).toEqual([]);
});

it("reads no file into memory", async () => {
  const readers = [jest.spyOn(fileSystem, "readBytes"), jest.spyOn(fileSystem, "readText")];

  await saveBackup(device, REQUEST);

  readers.forEach((reader) => expect(reader).not.toHaveBeenCalled());
});

it("reports media whose file is missing from the device", async () => {
  await fileSystem.deleteFile(fileSystem.resolveDocumentUri(media.fileUri));

  expect(await saveBackup(device, REQUEST)).toMatchObject({ missingMediaCount: 1 });
});

it("writes at most 1,000 records to a file", async () => {
  const { individualId } = device;
  const incidents = Array.from({ length: 2000 }, () => buildIncident({ individualId }));
  await device.repositories.records.writeRecords({ incidents });

  const names = Object.keys(readEntries(await createBackupFile(device)));

  expect(names.filter((name) => name.startsWith("incidents"))).toEqual([
    "incidents-0001-1000.json",
    "incidents-0002-1000.json",
    "incidents-0003-1.json",
  ]);
});

it("excludes drafts and their media", async () => {
  const draft = await insertDraft(device.repositories, { values: { note: "unsaved text" } });
  const { id } = await storeMedia(device, { draftId: draft.id }, "unsaved photo");

  const content = JSON.stringify(readEntries(await createBackupFile(device)));

  expect(content).not.toMatch(new RegExp(`unsaved|${id}`));
});

it("takes a consistent snapshot while an incident and its note are saved", async () => {
  const incident = buildIncident({ individualId: device.individualId });
  const { writeText } = fileSystem;
  jest.spyOn(fileSystem, "writeText").mockImplementationOnce((...parameters) => {
    void device.repositories.records.writeRecords({ incidents: [incident] });
    void insertNote(device.repositories, { incidentId: incident.id });
    return writeText(...parameters);
  });
  const target = await createFakeDevice();

  await restoreFile(target, await createBackupFile(device));

  expect(await readSnapshot(target)).toMatchObject({
    incidents: [{ id: media.incidentId }],
    notes: [],
  });
});

it("includes a video whose file is replaced during the backup", async () => {
  runBeforeCopy(async () => {
    writeDocument(device, "media/small.mp4", "compressed");
    await device.repositories.records.writeRecords({
      media: [{ ...media, fileUri: "media/small.mp4" }],
    });
    await fileSystem.deleteFile(fileSystem.resolveDocumentUri(media.fileUri));
  });
  const target = await createFakeDevice();

  await restoreFile(target, await createBackupFile(device));

  expect(readDocuments(target)["media/small.mp4"]).toBe("compressed");
});

it("does not report media that is deleted during the backup as missing", async () => {
  runBeforeCopy(async () => {
    await device.repositories.media.deleteMedia(media.id);
    await fileSystem.deleteFile(fileSystem.resolveDocumentUri(media.fileUri));
  });

  expect(await saveBackup(device, REQUEST)).toMatchObject({ missingMediaCount: 0 });
});

it.each([
  ["without a backup", null, null, true],
  ["29 days after a backup", "2026-06-01", null, false],
  ["30 days after a backup", "2026-05-31", null, true],
  ["13 days after a dismissal", null, "2026-06-17", false],
  ["14 days after a dismissal", null, "2026-06-16", true],
])("decides whether a backup is due %s", (_, backupDate, dismissalDate, expected) => {
  const toTimestamp = (date) => date && Date.parse(`${date}T12:00`);
  const settings = {
    lastBackupAt: toTimestamp(backupDate),
    backupPromptDismissedAt: toTimestamp(dismissalDate),
  };

  expect(isBackupDue(settings, "2026-06-30")).toBe(expected);
});

it.each([
  [2500, ["notes-0002-101.json"]],
  [50_000, ["notes-0002-100.json", "notes-0003-1.json"]],
])("sizes the note entries for a longest note of %i characters", async (length, expectedNames) => {
  const bodies = ["a".repeat(length), ...Array(100).fill("a")];
  const notes = bodies.map((body) => buildNote({ individualId: device.individualId, body }));
  await device.repositories.records.writeRecords({ notes });

  const entryNames = Object.keys(readEntries(await createBackupFile(device)));

  expect(entryNames.filter((name) => name.startsWith("notes"))).toEqual(expectedNames);
});
