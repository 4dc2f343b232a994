import { AppError } from "@/lib/errors";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { storeMedia } from "@/lib/media/storeMedia";
import { storeProfilePhoto } from "@/lib/media/storeProfilePhoto";
import { openServices } from "@/lib/openServices";

import { createFakeDevice } from "../../fakes/device";
import { insertDraft, insertIncident, insertIndividual } from "../../fixtures";
import {
  LOCATION,
  readDocumentFile,
  writePhotoSource,
  writeVideoSource,
} from "../../fixtures/mediaFiles";

let device;
let fileSystem;
let individual;
let owner;

beforeEach(async () => {
  device = await createFakeDevice();
  fileSystem = device.adapters.fileSystem;
  individual = await insertIndividual(device.repositories);
  owner = { individualId: individual.id, incidentId: null, draftId: null };
});

const relaunchServices = () =>
  openServices({ adapters: device.adapters, openRepositories: async () => device.repositories });

describe.each([
  ["photo", writePhotoSource],
  ["video", writeVideoSource],
])("a %s", (_, writeSource) => {
  it("keeps its file and thumbnail across a launch", async () => {
    const media = await storeMedia(device, writeSource(device), owner);

    await relaunchServices();

    expect(fileSystem.listDocumentPaths()).toEqual([media.fileUri, media.thumbUri]);
  });

  it("leaves no copy in the cache", async () => {
    await storeMedia(device, writeSource(device), owner);

    expect(fileSystem.listUris("file:///cache")).toEqual([]);
  });

  it("inserts no row when storage is low", async () => {
    const source = writeSource(device);
    fileSystem.disk.availableBytes = 1_000_000;

    await expect(storeMedia(device, source, owner)).rejects.toMatchObject({ code: "storageFull" });

    expect(await device.repositories.media.getUsage()).toEqual({ mediaCount: 0, sizeBytes: 0 });
  });

  it("leaves only its source when the commit fails", async () => {
    const source = writeSource(device);
    const error = new AppError("storageFull", "database or disk is full");
    jest.spyOn(device.repositories.media, "insertMedia").mockRejectedValue(error);

    await expect(storeMedia(device, source, owner)).rejects.toBe(error);

    expect([...fileSystem.files.keys()]).toEqual([source.uri]);
  });

  it("leaves no orphan file after a process kill before the commit", async () => {
    await new Promise((onInsert) => {
      device.repositories.media.insertMedia = () => new Promise(() => onInsert());
      void storeMedia(device, writeSource(device), owner);
    });
    expect(fileSystem.listDocumentPaths()).toHaveLength(2);

    await relaunchServices();

    expect(fileSystem.listDocumentPaths()).toEqual([]);
  });
});

it("stores the re-encoded photo instead of the source", async () => {
  device.adapters.mediaProcessing.resizeImage.mockImplementation(async (_, maxSidePx) =>
    fileSystem.writeFile("file:///cache/resized.jpg", `JPEG of ${maxSidePx} px`),
  );

  const media = await storeMedia(device, writePhotoSource(device), owner);

  expect(readDocumentFile(device, media.fileUri).toString()).toBe("JPEG of 2048 px");
});

it("removes the location from a video", async () => {
  const media = await storeMedia(device, writeVideoSource(device), owner);

  expect(readDocumentFile(device, media.fileUri).toString()).not.toContain(LOCATION);
});

it("keeps the container extension of a video", async () => {
  const media = await storeMedia(device, writeVideoSource(device), owner);

  expect(media.fileUri).toBe(`media/${media.id}.mov`);
});

it("stores a video without a thumbnail when no frame can be decoded", async () => {
  device.adapters.mediaProcessing.extractVideoFrame.mockRejectedValue(new Error("No decoder"));

  const media = await storeMedia(device, writeVideoSource(device), owner);

  expect(media.thumbUri).toBeNull();
  expect(fileSystem.listDocumentPaths()).toEqual([media.fileUri]);
});

it("deletes an unsaved profile photo at the next launch and keeps a saved one", async () => {
  await storeProfilePhoto(device, writePhotoSource(device).uri);
  const photoUri = await storeProfilePhoto(device, writePhotoSource(device).uri);
  await device.repositories.individuals.saveIndividual({ ...individual, photoUri });

  await relaunchServices();

  expect(fileSystem.listDocumentPaths()).toEqual([photoUri]);
});

it("leaves no file of a deleted individual", async () => {
  const { repositories } = device;
  const individualId = individual.id;
  const incident = await insertIncident(repositories, { individualId });
  const draft = await insertDraft(repositories, { individualId });
  const photoUri = await storeProfilePhoto(device, writePhotoSource(device).uri);
  await repositories.individuals.saveIndividual({ ...individual, photoUri });
  await storeMedia(device, writePhotoSource(device), owner);
  await storeMedia(device, writePhotoSource(device), { ...owner, incidentId: incident.id });
  await storeMedia(device, writeVideoSource(device), { ...owner, draftId: draft.id });

  await deleteQueuedFiles(device, await repositories.individuals.deleteIndividual(individualId));

  expect(fileSystem.listDocumentPaths()).toEqual([]);
});
