import { createI18n } from "@/lib/i18n/createI18n";
import { describeImport } from "@/lib/media/describeImport";
import { importMedia } from "@/lib/media/importMedia";

import { createFakeDevice } from "../../fakes/device";
import { insertIndividual } from "../../fixtures";
import {
  buildBox,
  encodeUint32s,
  writePhotoSource,
  writeVideoSource,
} from "../../fixtures/mediaFiles";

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

/** `creationTimeSec` counts from 1904, and the timescale is 600 units a second. */
function writeMovie({ creationTimeSec = 0, durationSec = 20, boxes = [] }, durationMs) {
  const header = buildBox("mvhd", encodeUint32s(0, creationTimeSec, 0, 600, durationSec * 600));
  const uri = device.adapters.fileSystem.writeFile(
    "file:///cache/a.mp4",
    buildBox("moov", header, ...boxes),
  );
  return { uri, type: "video", durationMs };
}

it.each([
  [null, 601, "tooLong"],
  [0, 601, "tooLong"],
  [null, 600, "added"],
  [null, 0, "unknownDuration"],
])(
  "reports a video of %p ms whose header gives %d s as %s",
  async (durationMs, durationSec, expectedOutcome) => {
    const outcomes = await importMedia(device, [writeMovie({ durationSec }, durationMs)], owner);

    expect(outcomes).toEqual([expectedOutcome]);
  },
);

it("does not take a fragmented video's duration from its header", async () => {
  const source = writeMovie({ boxes: [buildBox("mvex")] }, null);

  expect(await importMedia(device, [source], owner)).toEqual(["unknownDuration"]);
});

describe("capturedAt", () => {
  async function importCaptureTime(source) {
    await importMedia(device, [source], owner);
    const [id] = await device.repositories.media.listMediaIds({ individualId: owner.individualId });
    return (await device.repositories.media.getMedia(id)).capturedAt;
  }

  it("is the time that the picker reports for a photo", async () => {
    const capturedAt = Date.UTC(2025, 2, 4, 9, 30);

    expect(await importCaptureTime({ ...writePhotoSource(device), capturedAt })).toBe(capturedAt);
  });

  it("is the creation time in a video's header", async () => {
    const source = writeMovie({ creationTimeSec: 3_823_925_400 }, 20_000);

    expect(await importCaptureTime(source)).toBe(Date.UTC(2025, 2, 4, 9, 30));
  });

  it.each([
    ["missing", undefined],
    ["from an unset clock", 0],
    ["in the future", Date.UTC(2999, 0)],
  ])("is the import time when the file's time is %s", async (_, capturedAt) => {
    const importedAt = Date.now();

    const storedTime = await importCaptureTime({ ...writePhotoSource(device), capturedAt });

    expect(storedTime).toBeGreaterThanOrEqual(importedAt);
    expect(storedTime).toBeLessThanOrEqual(Date.now());
  });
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
