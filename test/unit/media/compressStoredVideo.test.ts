import {
  compressStoredVideo,
  MAX_COMPRESSION_ATTEMPT_COUNT,
} from "@/lib/media/compressStoredVideo";

import { createFakeDevice } from "../../fakes/device";
import { insertIncident } from "../../fixtures";
import {
  buildBox,
  buildVideoFile,
  insertStoredMedia,
  LOCATION,
  readDocumentFile,
} from "../../fixtures/mediaFiles";

const SMALLER_FILE = buildVideoFile(100);
const FILE_WITH_AUDIO = buildBox(
  "moov",
  buildBox("trak"),
  buildBox("trak", buildBox("mdia", buildBox("minf", buildBox("smhd")))),
);

let device;
let fileSystem;
let compressVideo;
let video;

function stubCompressor(output, runConcurrently = async () => undefined) {
  compressVideo.mockImplementation(async () => {
    await runConcurrently();
    return fileSystem.writeFile("file:///cache/compressed.mp4", output);
  });
}

const getRow = () => device.repositories.media.getMedia(video.id);

function expectOnlyFilesOf({ fileUri, thumbUri }) {
  const expectedUris = [fileUri, thumbUri].map(fileSystem.resolveDocumentUri);
  expect(new Set(fileSystem.files.keys())).toEqual(new Set(expectedUris));
}

beforeEach(async () => {
  device = await createFakeDevice();
  fileSystem = device.adapters.fileSystem;
  compressVideo = device.adapters.mediaProcessing.compressVideo;
  video = await insertStoredMedia(device, {
    incidentId: (await insertIncident(device.repositories)).id,
    type: "video",
    sizeBytes: 1000,
    isCompressionPending: true,
  });
  stubCompressor(SMALLER_FILE);
});

it("replaces the original with a smaller file", async () => {
  await compressStoredVideo(device, video.id);

  const row = await getRow();
  expect(row).toMatchObject({ sizeBytes: SMALLER_FILE.length, isCompressionPending: false });
  expect(readDocumentFile(device, row.fileUri)).toHaveLength(SMALLER_FILE.length);
  expectOnlyFilesOf(row);
});

it("removes the location from the compressed file", async () => {
  await compressStoredVideo(device, video.id);

  expect(readDocumentFile(device, (await getRow()).fileUri).toString()).not.toContain(LOCATION);
});

describe("an original with audio", () => {
  beforeEach(() => {
    fileSystem.writeFile(fileSystem.resolveDocumentUri(video.fileUri), FILE_WITH_AUDIO);
  });

  it("is kept when the output has no audio", async () => {
    await compressStoredVideo(device, video.id);

    expect(await getRow()).toEqual({ ...video, isCompressionPending: false });
  });

  it("is replaced when the output has audio", async () => {
    stubCompressor(FILE_WITH_AUDIO);

    await compressStoredVideo(device, video.id);

    expect((await getRow()).fileUri).not.toBe(video.fileUri);
  });
});

it("adds no revision", async () => {
  await compressStoredVideo(device, video.id);

  expect((await getRow()).revisionIds).toEqual(video.revisionIds);
});

it.each([
  ["the output is not smaller", () => stubCompressor(Buffer.alloc(1000))],
  ["the output is empty", () => stubCompressor("")],
  ["the compressor skips the file", () => compressVideo.mockImplementation(async (uri) => uri)],
  [
    "the job is cancelled as it finishes",
    () => stubCompressor(SMALLER_FILE, () => device.repositories.media.skipCompression(video.id)),
  ],
])("keeps the original permanently when %s", async (_, arrangeCompressor) => {
  arrangeCompressor();

  await compressStoredVideo(device, video.id);

  expect(await getRow()).toEqual({ ...video, isCompressionPending: false });
  expectOnlyFilesOf(video);
});

it.each([
  ["the compressor fails", () => compressVideo.mockRejectedValue(new Error("Encoder failed"))],
  ["the output does not fit", () => (fileSystem.disk.availableBytes = 1000)],
])("keeps the original for a retry when %s", async (_, arrangeFailure) => {
  arrangeFailure();

  await expect(compressStoredVideo(device, video.id)).rejects.toThrow();

  expect(await getRow()).toEqual(video);
  expectOnlyFilesOf(video);
});

it("stops retrying after the maximum number of attempts", async () => {
  compressVideo.mockRejectedValue(new Error("Encoder failed"));
  for (let attempt = 0; attempt < MAX_COMPRESSION_ATTEMPT_COUNT; attempt += 1) {
    await expect(compressStoredVideo(device, video.id)).rejects.toThrow();
  }

  await compressStoredVideo(device, video.id);

  expect(await getRow()).toEqual({ ...video, isCompressionPending: false });
});

it("discards the output, and keeps the original for Undo, when the row is deleted meanwhile", async () => {
  stubCompressor(SMALLER_FILE, () =>
    device.repositories.incidents.deleteIncident(video.incidentId),
  );

  await compressStoredVideo(device, video.id);

  expect(await getRow()).toBeNull();
  expectOnlyFilesOf(video);
});
