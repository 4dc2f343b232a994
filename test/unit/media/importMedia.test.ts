import { createI18n } from "@/lib/i18n/createI18n";
import { describeImport } from "@/lib/media/describeImport";
import { importMedia } from "@/lib/media/importMedia";

import { createFakeDevice } from "../../fakes/device";
import { insertIndividual } from "../../fixtures";
import { writePhotoSource, writeVideoSource } from "../../fixtures/mediaFiles";

let device;
let owner;

beforeEach(async () => {
  device = await createFakeDevice();
  const individual = await insertIndividual(device.repositories);
  owner = { individualId: individual.id, incidentId: null, draftId: null };
});

it.each([
  [45_000, "added"],
  [600_000, "added"],
  [600_033.3, "added"],
  [601_000, "tooLong"],
])("reports a video of %d ms as %s", async (durationMs, expectedOutcome) => {
  const outcomes = await importMedia(device, [writeVideoSource(device, durationMs)], owner);

  expect(outcomes).toEqual([expectedOutcome]);
});

it("leaves no file of a refused video", async () => {
  await importMedia(device, [writeVideoSource(device, 601_000)], owner);

  expect(device.adapters.fileSystem.files.size).toBe(0);
});

it("continues after an unreadable item", async () => {
  device.adapters.mediaProcessing.resizeImage.mockRejectedValueOnce(new Error("Invalid image"));
  const sources = [writePhotoSource(device), writePhotoSource(device)];

  expect(await importMedia(device, sources, owner)).toEqual(["unreadable", "added"]);
});

it("skips the remaining items once aborted", async () => {
  const controller = new AbortController();
  const sources = [writePhotoSource(device), writePhotoSource(device)];

  const outcomes = await importMedia(device, sources, owner, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(outcomes).toEqual(["added", "cancelled"]);
});

it("queues a video for compression without waiting for it", async () => {
  await importMedia(device, [writePhotoSource(device), writeVideoSource(device)], owner);

  expect(await device.repositories.media.listPendingCompressionIds()).toHaveLength(1);
  expect(device.adapters.mediaProcessing.compressVideo).not.toHaveBeenCalled();
});

it.each([
  [[], undefined],
  [["cancelled"], undefined],
  [["added", "added"], "2 added from your library"],
  [["added", "cancelled"], "Added 1 of 2."],
  [["added", "tooLong", "tooLong"], "Added 1 of 3. Videos must be 10 minutes or less."],
  [["storageFull"], "Your phone is out of space. Free up some space and try again."],
])("describes the outcomes %j as %j", (outcomes, expectedMessage) => {
  expect(describeImport(createI18n("en-GB").t, outcomes)?.message).toBe(expectedMessage);
});
