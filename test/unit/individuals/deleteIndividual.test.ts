import { deleteIndividual } from "@/lib/individuals/deleteIndividual";

import { createCaregiverDevice, readDocuments, storeMedia } from "../../fixtures/backup";

/** With their thumbnails, more files than one batch holds. */
const MEDIA_COUNT = 60;

let device;

beforeEach(async () => {
  device = await createCaregiverDevice("Mum");
  for (let index = 0; index < MEDIA_COUNT; index += 1) {
    await storeMedia(device, { individualId: device.individualId });
  }
});

it("reports progress between batches of files", async () => {
  const fileCounts = new Set();

  await deleteIndividual(device, device.individualId, {
    onProgress: () => fileCounts.add(device.adapters.fileSystem.files.size),
  });

  expect([...fileCounts]).toEqual([120, 20, 0]);
});

it("deletes every file despite an abort after the commit", async () => {
  const controller = new AbortController();

  await deleteIndividual(device, device.individualId, {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= 0.8 && controller.abort(),
  });

  expect(readDocuments(device)).toEqual({});
});
