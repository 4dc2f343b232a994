import { insertImportFingerprints } from "@/database/tables/importFingerprints";
import { mergeBackup } from "@/lib/backup/mergeBackup";
import { restoreSettings } from "@/lib/backup/restoreSettings";
import { openServices } from "@/lib/openServices";
import { readSettings } from "@/lib/settings/settingsStorage";

import { createFakeDevice } from "../../fakes/device";
import {
  buildMedicationDose,
  findCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertIntervention,
  insertNote,
} from "../../fixtures";
import {
  createBackupFile,
  mapEntries,
  previewFile,
  readDocuments,
  readSnapshot,
  restoreFile,
  storeMedia,
  writeDocument,
} from "../../fixtures/backup";
import { injectDiskFull } from "../../support/sqlFaults";

let source;
let target;
let photo;
let video;

beforeEach(async () => {
  source = await createFakeDevice();
  target = await createFakeDevice();
  const { repositories } = source;
  const { id: individualId } = await insertIndividual(repositories, {
    photoUri: "photos/maya.jpg",
    contactId: "contact-1",
  });
  writeDocument(source, "photos/maya.jpg", "portrait");
  const { id: incidentId } = await insertIncident(repositories, {
    individualId,
    locationId: (await findCategory(repositories, "Home")).id,
    behaviourIds: [(await findCategory(repositories, "Crying")).id],
  });
  await insertNote(repositories, { incidentId, body: 'Zoë said "no"\n🙂' });
  await insertDailyLog(repositories, { individualId, medicationDoses: [buildMedicationDose()] });
  await insertImportFingerprints(source.sqlDriver, [{ id: incidentId, fingerprint: "row" }]);
  await insertIntervention(repositories, { individualId });
  await repositories.notes.deleteNote((await insertNote(repositories, { individualId })).id);
  photo = await storeMedia(source, { incidentId }, "photo");
  video = await storeMedia(source, { individualId, type: "video" }, "video");
});

const omitEntry = (file, suffix) =>
  mapEntries(file, (name, text) => (name.endsWith(suffix) ? null : [name, text]));

it("reproduces every record and file on a fresh install", async () => {
  const file = await createBackupFile(source, { password: "correct horse" });

  await restoreFile(target, file, { password: "correct horse" });

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  expect(readDocuments(target)).toEqual(readDocuments(source));
});

it("replaces the untouched default categories with those of the backup", async () => {
  const { categories } = source.repositories;
  await categories.removeCategory((await findCategory(source.repositories, "Supermarket")).id);
  const home = await findCategory(source.repositories, "Home");
  await categories.updateCategory(home.id, { label: "Our flat", icon: home.icon });

  await restoreFile(target, await createBackupFile(source));

  expect(await target.repositories.categories.listCategories()).toEqual(
    await categories.listCategories(),
  );
});

it("writes nothing during the preview", async () => {
  const before = await readSnapshot(target);

  const { preview } = await previewFile(target, await createBackupFile(source));

  expect(preview.counts.new).toMatchObject({ individuals: 1, incidents: 1, notes: 1, media: 2 });
  expect(await readSnapshot(target)).toEqual(before);
  expect(readDocuments(target)).toEqual({});
});

it("restores the rest of a backup and reports its missing media file", async () => {
  const file = omitEntry(await createBackupFile(source), ".mp4");

  const { missingMedia } = await restoreFile(target, file);

  expect(missingMedia).toEqual([video]);
  expect(await readSnapshot(target)).toEqual({ ...(await readSnapshot(source)), media: [photo] });
});

it("duplicates nothing when a backup with a missing media file is restored again", async () => {
  const file = omitEntry(await createBackupFile(source), ".mp4");
  await restoreFile(target, file);
  const before = [await readSnapshot(target), readDocuments(target)];

  const { missingMedia } = await restoreFile(target, file);

  expect(missingMedia).toEqual([video]);
  expect([await readSnapshot(target), readDocuments(target)]).toEqual(before);
});

it("restores media whose thumbnail is missing", async () => {
  await restoreFile(target, omitEntry(await createBackupFile(source), `${photo.id}-thumb.jpg`));

  expect(await target.repositories.media.getMedia(photo.id)).toEqual({ ...photo, thumbUri: null });
});

it("references no file after restoring a backup without media", async () => {
  const summary = await restoreFile(target, await createBackupFile(source, { hasMedia: false }));

  expect(summary.missingMedia).toEqual([]);
  expect(await readSnapshot(target)).toMatchObject({
    media: [],
    individuals: [{ photoUri: null }],
  });
});

it("adds the files when a backup with media follows one without", async () => {
  await restoreFile(target, await createBackupFile(source, { hasMedia: false }));

  await restoreFile(target, await createBackupFile(source));

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
});

it.each([true, false])(
  "reuses the files of a lost database when hasMedia is %s",
  async (hasMedia) => {
    Object.entries(readDocuments(source)).forEach((entry) => writeDocument(target, ...entry));

    await restoreFile(target, await createBackupFile(source, { hasMedia }));

    expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
    expect(readDocuments(target)).toEqual(readDocuments(source));
  },
);

it("replaces a media file that is missing from this device", async () => {
  const file = await createBackupFile(source);
  const { fileSystem } = source.adapters;
  await fileSystem.deleteFile(fileSystem.resolveDocumentUri(photo.fileUri));

  await restoreFile(source, file);

  const { fileUri } = await source.repositories.media.getMedia(photo.id);
  expect(readDocuments(source)[fileUri]).toBe("photo");
});

it("keeps a different local file that has the path of an incoming one", async () => {
  await storeMedia(target, { fileUri: photo.fileUri }, "local photo");

  await restoreFile(target, await createBackupFile(source), { isSameIndividual: false });

  const { fileUri } = await target.repositories.media.getMedia(photo.id);
  expect(readDocuments(target)).toMatchObject({ [photo.fileUri]: "local photo" });
  expect(readDocuments(target)).toMatchObject({ [fileUri]: "photo" });
});

it.each([
  /INTO file_deletions/,
  /INTO individuals/,
  /INTO incidents/,
  /INTO notes/,
  /INTO media/,
  /INTO tombstones/,
  /COMMIT/,
])("changes nothing when the disk is full at %s", async (pattern) => {
  const before = await readSnapshot(target);
  const request = await previewFile(target, await createBackupFile(source));
  const workingDriver = { ...target.sqlDriver };
  injectDiskFull(target.sqlDriver, pattern);

  await expect(mergeBackup(target, request)).rejects.toMatchObject({ code: "storageFull" });

  Object.assign(target.sqlDriver, workingDriver);
  expect(await readSnapshot(target)).toEqual(before);
  expect(readDocuments(target)).toEqual({});
});

it("leaves no file at the launch after a kill between the file moves and the commit", async () => {
  const { adapters, repositories } = target;
  const request = await previewFile(target, await createBackupFile(source));
  await new Promise<void>((resolve) => {
    repositories.backup.mergeSnapshot = () => new Promise(() => resolve());
    void mergeBackup(target, request);
  });
  expect(readDocuments(target)).toEqual(readDocuments(source));

  await openServices({ adapters, openRepositories: async () => repositories });

  expect(adapters.fileSystem.files.size).toBe(0);
});

it("completes a merge that is retried after Cancel", async () => {
  const request = await previewFile(target, await createBackupFile(source));
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.9 && controller.abort();
  const cancelledMerge = mergeBackup(target, request, { signal: controller.signal, onProgress });
  await expect(cancelledMerge).rejects.toMatchObject({ code: "cancelled" });

  await mergeBackup(target, request);

  expect(readDocuments(target)).toEqual(readDocuments(source));
});

describe("settings", () => {
  const settings = { region: "AU", theme: "dark", reminderTime: "20:15", senderName: "Mum" };
  const manifest = {
    createdAt: 1000,
    settings: { ...settings, reminderOn: true, appLockOn: true },
  };

  it("restores the preferences and the time of the backup", async () => {
    await restoreSettings(target.adapters, manifest);

    expect(await readSettings(target.adapters)).toMatchObject({ ...settings, lastBackupAt: 1000 });
  });

  it("leaves the reminder and the app lock off without their permission", async () => {
    expect(await restoreSettings(target.adapters, manifest)).toMatchObject({
      settings: { reminderOn: false, appLockOn: false },
      skippedSettings: ["reminderOn", "appLockOn"],
    });
  });

  it("turns the reminder on when notifications are already allowed", async () => {
    target.adapters.permissions.statuses.notifications = "granted";

    expect((await restoreSettings(target.adapters, manifest)).settings.reminderOn).toBe(true);
  });
});
