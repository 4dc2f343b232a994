import { mergeBackup } from "@/lib/backup/mergeBackup";

import { expectAtomic } from "./expectAtomic";
import { insertIncidentWithAttachments } from "./records";
import { createFakeDevice } from "../../fakes/device";
import { insertDailyLog, insertIndividual } from "../../fixtures";
import {
  createBackupFile,
  editIncident,
  editNote,
  previewFile,
  restoreFile,
} from "../../fixtures/backup";
import { insertStoredMedia } from "../../fixtures/mediaFiles";

let earlierFile: string;
let laterFile: string;

beforeAll(async () => {
  const sender = await createFakeDevice();
  const { individualId, incidentId, note } = await insertIncidentWithAttachments(sender);
  earlierFile = await createBackupFile(sender);
  await editIncident(sender, incidentId, { severity: 5 });
  await editNote(sender, note.id, "Edited");
  await insertDailyLog(sender.repositories, { individualId });
  await insertStoredMedia(sender, { incidentId });
  laterFile = await createBackupFile(sender);
});

it("restores a backup to an empty device atomically", () =>
  expectAtomic(async (device) => {
    const request = await previewFile(device, earlierFile);
    return () => mergeBackup(device, request);
  }));

it("merges edited and new records into existing ones atomically", () =>
  expectAtomic(async (device) => {
    await insertIndividual(device.repositories);
    await restoreFile(device, earlierFile);
    const request = await previewFile(device, laterFile);
    return () => mergeBackup(device, request);
  }));
