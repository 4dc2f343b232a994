import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { Icon } from "@/components/Icon";
import { MAX_ATTACHMENT_BYTES } from "@/lib/sharing/shareByEmail";

import { createFakeDevice } from "../../fakes/device";
import { buildMedia, insertIncident, insertIndividual, insertMedia } from "../../fixtures";
import { insertStoredMedia, writePhotoSource } from "../../fixtures/mediaFiles";
import { launchApp } from "../../support/app";
import { openIndividual, pressButton, pressByRole } from "../../support/interactions";

let device;
let adapters;
let individual;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  adapters = device.adapters;
  individual = await insertIndividual(device.repositories);
  individualId = individual.id;
});

const getUri = (media) => adapters.fileSystem.resolveDocumentUri(media.fileUri);

async function openGallery() {
  await launchApp(device);
  await openIndividual("Sam", "Media");
}

async function openViewer(name = /^(Photo|Video),/) {
  await openGallery();
  await pressButton(name);
}

it("loads every image after the document directory moves", async () => {
  const { fileSystem } = adapters;
  const photoUri = "media/profile.jpg";
  const photo = await insertStoredMedia(device, { individualId });
  await device.repositories.individuals.saveIndividual({ ...individual, photoUri });
  fileSystem.writeFile(fileSystem.resolveDocumentUri(photoUri), "photo");
  for (const path of fileSystem.listDocumentPaths()) {
    await fileSystem.moveFile(fileSystem.resolveDocumentUri(path), `file:///moved/${path}`);
  }
  fileSystem.disk.documentDirectory = "file:///moved";

  await openViewer();

  expect(new Set(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source))).toEqual(
    new Set([photoUri, photo.thumbUri, photo.fileUri].map((path) => `file:///moved/${path}`)),
  );
});

it("shows an icon on a tile only once its thumbnail fails to load", async () => {
  await insertMedia(device.repositories, { individualId });
  await openGallery();
  const tile = screen.getByRole("button", { name: /^Photo,/ });
  expect(tile.findAllByType(Icon)).toHaveLength(0);

  act(() => tile.findByType(Image).props.onError());

  expect(tile.findAllByType(Icon)).toHaveLength(1);
});

describe("with a general photo and an older video of an incident", () => {
  let video;

  beforeEach(async () => {
    const incident = await insertIncident(device.repositories, { individualId, time: "09:30" });
    const capturedAt = Date.now() - 1;
    video = await insertStoredMedia(device, { incidentId: incident.id, type: "video", capturedAt });
    await insertStoredMedia(device, { individualId });
  });

  it.each([
    [/^Today, 09:30/, /^Video,/],
    [/^General/, /^Photo,/],
  ])("filters by %s", async (filterName, expectedName) => {
    await openGallery();

    await pressButton(/^Filter by incident/);
    await pressByRole("radio", filterName);

    expect(screen.getByRole("button", { name: /^(Photo|Video),/ })).toHaveAccessibleName(
      expectedName,
    );
  });

  it("adds an import to the incident that is filtered", async () => {
    adapters.mediaLibrary.pickMedia.mockResolvedValue([writePhotoSource(device)]);
    await openGallery();
    await pressButton(/^Filter by incident/);
    await pressByRole("radio", /^Today, 09:30/);

    await pressButton("Import");

    const incident = await device.repositories.incidents.getIncident(video.incidentId);
    expect(incident.photoCount).toBe(1);
  });

  it("plays the video that Next selects", async () => {
    await openViewer(/^Photo,/);

    await pressButton("Next");
    await pressButton("Play video");

    expect(screen.getByTestId("video-player")).toHaveProp("uri", getUri(video));
  });

  it("stops playback when Previous selects another item", async () => {
    await openViewer(/^Video,/);
    await pressButton("Play video");

    await pressButton("Previous");

    expect(screen.queryByTestId("video-player")).toBeNull();
  });

  it("links to the incident", async () => {
    await openViewer(/^Video,/);

    await pressButton(/^Open the incident/);

    expect(screen.getByRole("radio", { name: /Severity 3/ })).toBeChecked();
  });

  it("shows the next item after a deletion", async () => {
    await openViewer(/^Photo,/);

    await pressButton("Delete");
    await pressButton("Delete");

    expect(screen.getByText("1 of 1")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Play video" })).toBeOnTheScreen();
  });
});

it("opens the pressed item among all items, loaded in the grid or not", async () => {
  const media = Array.from({ length: 2000 }, (_, index) =>
    buildMedia({ individualId, capturedAt: Date.now() - index * 60_000 }),
  );
  jest.useRealTimers();
  await device.repositories.records.writeRecords({ media });
  jest.useFakeTimers({ now: media[0].capturedAt });

  await openViewer(/^Photo, Today, 15:15/);

  expect(screen.getByText("6 of 2,000")).toBeOnTheScreen();
});

it("attaches the file to an e-mail", async () => {
  const photo = await insertStoredMedia(device, { individualId });
  await openViewer();

  await pressButton("E-mail");

  expect(adapters.mail.composeMail).toHaveBeenCalledWith({
    subject: "Photo of Sam, 10 Jun 2026",
    body: "",
    attachmentUris: [getUri(photo)],
  });
});

it.each([
  { buttonName: "E-mail", hasAccount: false, sizeBytes: 1 },
  { buttonName: "E-mail", hasAccount: true, sizeBytes: MAX_ATTACHMENT_BYTES + 1 },
  { buttonName: "Share", hasAccount: true, sizeBytes: 1 },
])("opens the share sheet for %j", async ({ buttonName, hasAccount, sizeBytes }) => {
  const video = await insertStoredMedia(device, { individualId, type: "video", sizeBytes });
  adapters.mail.isAvailable.mockResolvedValue(hasAccount);
  await openViewer();

  await pressButton(buttonName);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(getUri(video), "video/mp4");
});

it("saves a copy to the photo library", async () => {
  const photo = await insertStoredMedia(device, { individualId });
  await openViewer();

  await pressButton("Save to photo library");

  expect(adapters.mediaLibrary.saveToLibrary).toHaveBeenCalledWith(getUri(photo));
});

it("explains a denied permission to save to the photo library", async () => {
  await insertStoredMedia(device, { individualId });
  adapters.permissions.statuses.photoSaving = "denied";
  await openViewer();

  await pressButton("Save to photo library");

  expect(screen.getByText("Saving to your library is off")).toBeOnTheScreen();
  expect(adapters.mediaLibrary.saveToLibrary).not.toHaveBeenCalled();
});

it("deletes the files of the last item and returns to the gallery", async () => {
  await insertStoredMedia(device, { individualId });
  await openViewer();

  await pressButton("Delete");
  await pressButton("Delete");

  expect(screen.getByText("No photos or videos yet")).toBeOnTheScreen();
  expect(adapters.fileSystem.listDocumentPaths()).toEqual([]);
});

it("shows a placeholder for a missing file and disables sharing it", async () => {
  await insertMedia(device.repositories, { individualId });

  await openViewer();

  expect(screen.getByLabelText(/This file is missing/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "E-mail" })).toBeDisabled();
});
