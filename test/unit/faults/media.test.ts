import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { compressStoredVideo } from "@/lib/media/compressStoredVideo";
import { storeMedia } from "@/lib/media/storeMedia";

import { expectAtomic } from "./expectAtomic";
import { insertIncident } from "../../fixtures";
import {
  buildVideoFile,
  insertStoredMedia,
  writePhotoSource,
  writeVideoSource,
} from "../../fixtures/mediaFiles";

it.each([
  ["photo", writePhotoSource],
  ["video", writeVideoSource],
])("stores a %s atomically", (_, writeSource) =>
  expectAtomic(async (device) => {
    const { id: incidentId, individualId } = await insertIncident(device.repositories);
    const source = writeSource(device);
    return () => storeMedia(device, source, { individualId, incidentId, draftId: null });
  }),
);

it("replaces a video with its compressed copy atomically", () =>
  expectAtomic(async (device) => {
    const { fileSystem } = device.adapters;
    // The fake compressor returns a copy, which counts as smaller than this sizeBytes.
    const overrides = { type: "video", isCompressionPending: true, sizeBytes: 5000 };
    const video = await insertStoredMedia(device, overrides);
    fileSystem.writeFile(fileSystem.resolveDocumentUri(video.fileUri), buildVideoFile());
    return () => compressStoredVideo(device, video.id);
  }));

it("deletes a photo and its files atomically", () =>
  expectAtomic(async (device) => {
    const { id } = await insertStoredMedia(device);
    return async () => deleteQueuedFiles(device, await device.repositories.media.deleteMedia(id));
  }));
