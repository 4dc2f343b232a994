import { deleteIndividual } from "@/lib/individuals/deleteIndividual";
import { saveIndividual } from "@/lib/individuals/saveIndividual";
import { storeProfilePhoto } from "@/lib/media/storeProfilePhoto";

import { expectAtomic } from "./expectAtomic";
import { insertIncidentWithAttachments } from "./records";
import { buildMedicationDose, insertDailyLog, insertIndividual } from "../../fixtures";
import { writeDocument } from "../../fixtures/backup";
import { writePhotoSource } from "../../fixtures/mediaFiles";

it("deletes an individual with their records and files atomically", () =>
  expectAtomic(async (device) => {
    const { individualId } = await insertIncidentWithAttachments(device);
    await insertDailyLog(device.repositories, { individualId });
    return () => deleteIndividual(device, individualId);
  }));

it("replaces a profile photo atomically", () =>
  expectAtomic(async (device) => {
    const individual = await insertIndividual(device.repositories, { photoUri: "media/old.jpg" });
    writeDocument(device, individual.photoUri, "old photo");
    const { uri } = writePhotoSource(device);
    return async () =>
      saveIndividual(device, { ...individual, photoUri: await storeProfilePhoto(device, uri) });
  }));

it("replaces the doses of a daily log atomically", () =>
  expectAtomic(async ({ repositories }) => {
    const { individualId, date } = await insertDailyLog(repositories, {
      medicationDoses: [buildMedicationDose()],
    });
    const medicationDoses = [buildMedicationDose({ name: "Iron" })];
    return () => repositories.dailyLogs.saveDailyLog(individualId, date, { medicationDoses });
  }));
