import { act, screen } from "@testing-library/react-native";

import { AppError } from "@/lib/errors";

import { createFakeDevice } from "../../fakes/device";
import { insertIndividual } from "../../fixtures";
import { buildVideoFile, writePhotoSource, writeVideoSource } from "../../fixtures/mediaFiles";
import { flushUpdates, launchApp, restartApp } from "../../support/app";
import {
  openIndividual,
  pressButton,
  selectMenuAction,
  setLifecycleState,
} from "../../support/interactions";

let device;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  individualId = (await insertIndividual(device.repositories)).id;
  await launchApp(device);
  await openIndividual("Sam", "Media");
});

async function importSources(...sources) {
  device.adapters.mediaLibrary.pickMedia.mockResolvedValueOnce(sources);
  await pressButton("Import from library");
}

it("acceptance check 12: a denied photo permission shows an explanation and a settings link", async () => {
  device.adapters.permissions.statuses.photos = "denied";

  await pressButton("Import from library");
  expect(screen.getByText(/Allow photos in your phone’s settings/)).toBeOnTheScreen();
  await pressButton("Open settings");

  expect(device.adapters.permissions.openSettings).toHaveBeenCalledTimes(1);
  expect(device.adapters.mediaLibrary.pickMedia).not.toHaveBeenCalled();
});

it("disables a denied import until the permission is allowed in the settings", async () => {
  const getImportButton = () => screen.getByRole("button", { name: "Import from library" });
  device.adapters.permissions.statuses.photos = "denied";
  await pressButton("Import from library");
  expect(getImportButton()).toBeDisabled();

  device.adapters.permissions.statuses.photos = "limited";
  await setLifecycleState(device, "active");

  expect(getImportButton()).toBeEnabled();
});

it("accepts videos of up to 10 minutes and refuses a longer one", async () => {
  await importSources(
    ...[45_000, 600_000, 601_000].map((durationMs) => writeVideoSource(device, durationMs)),
  );

  expect(screen.getByText("0:45")).toBeOnTheScreen();
  expect(screen.getByText("10:00")).toBeOnTheScreen();
  expect(screen.getByText("Added 2 of 3. Videos must be 10 minutes or less.")).toBeOnTheScreen();
});

it("asks the user to free space when storage is low", async () => {
  device.adapters.fileSystem.disk.availableBytes = 1000;

  await importSources(writePhotoSource(device));

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

it("imports a selection that arrives after the process was killed", async () => {
  const { pickMedia, consumePendingSelection } = device.adapters.mediaLibrary;
  const { fileSystem } = device.adapters;
  pickMedia.mockReturnValueOnce(new Promise(() => {}));
  await pressButton("Import from library");
  // The copy is in the directory that startup clears, so consuming it too early fails the import.
  consumePendingSelection.mockImplementationOnce(async () => {
    const uri = fileSystem.writeFile(fileSystem.resolveTemporaryUri("picked.jpg"), "photo");
    return [{ uri, type: "photo", durationMs: null }];
  });

  await restartApp(device);

  expect(await device.repositories.media.listMediaIds({ individualId })).toHaveLength(1);
});

describe("compression", () => {
  let jobs;

  beforeEach(() => {
    jobs = [];
    device.adapters.mediaProcessing.compressVideo.mockImplementation(
      (uri, { signal, onProgress }) =>
        new Promise((resolve, reject) => {
          jobs.push({ uri, signal, onProgress, resolve, reject });
          signal.addEventListener("abort", () => reject(new AppError("cancelled", "aborted")));
        }),
    );
  });

  it("shows its progress", async () => {
    await importSources(writeVideoSource(device));

    act(() => jobs[0].onProgress(0.4));

    expect(screen.getByLabelText("Making a video smaller")).toHaveAccessibilityValue({ now: 40 });
  });

  it("runs one job at a time, and continues after the screen closes", async () => {
    await importSources(writeVideoSource(device), writeVideoSource(device));
    await pressButton("Back");
    expect(jobs).toHaveLength(1);

    jobs[0].resolve(jobs[0].uri);
    await flushUpdates();

    expect(jobs).toHaveLength(2);
  });

  it("keeps the original permanently after Cancel", async () => {
    await importSources(writeVideoSource(device));

    await pressButton(/^Cancel/);

    expect(jobs[0].signal.aborted).toBe(true);
    expect(await device.repositories.media.listPendingCompressionIds()).toEqual([]);
    expect(device.adapters.fileSystem.files.has(jobs[0].uri)).toBe(true);
  });

  it("is aborted when the video is deleted", async () => {
    await importSources(writeVideoSource(device));
    await pressButton(/^Video,/);

    await pressButton("Delete");
    await pressButton("Delete");

    expect(jobs[0].signal.aborted).toBe(true);
  });

  it("keeps a shared file readable when the original is replaced", async () => {
    const { fileSystem, sharing } = device.adapters;
    await importSources(writeVideoSource(device));
    await pressButton(/^Video,/);
    await pressButton("Share");

    jobs[0].resolve(fileSystem.writeFile("file:///cache/compressed.mp4", buildVideoFile(1)));
    await flushUpdates();

    expect(fileSystem.files.has(jobs[0].uri)).toBe(false);
    expect(fileSystem.files.has(sharing.shareFile.mock.lastCall[0])).toBe(true);
  });

  it("resumes after a process kill", async () => {
    await importSources(writeVideoSource(device));

    await restartApp(device);

    expect(jobs[1].uri).toBe(jobs[0].uri);
  });

  it("retries a failed job only on the next foreground", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    await importSources(writeVideoSource(device));
    jobs[0].reject(new Error("Encoder was interrupted"));
    await flushUpdates();
    expect(jobs).toHaveLength(1);

    await setLifecycleState(device, "active");

    expect(jobs).toHaveLength(2);
  });
});

describe("profile photo", () => {
  async function expectOnlyFileToBeProfilePhoto() {
    const { photoUri } = await device.repositories.individuals.getIndividual(individualId);
    const { files, resolveDocumentUri } = device.adapters.fileSystem;
    expect([...files.keys()]).toEqual([resolveDocumentUri(photoUri)]);
  }

  async function pickPhoto() {
    device.adapters.mediaLibrary.pickMedia.mockResolvedValueOnce([writePhotoSource(device)]);
    await pressButton(/^(Add a|Change) photo$/);
    await pressButton("Choose from library");
  }

  beforeEach(async () => {
    await selectMenuAction("Edit person");
  });

  it("saves a photo that was taken with the camera", async () => {
    await pressButton("Add a photo");
    await pressButton("Take a photo");
    await pressButton("Take photo");

    await pressButton("Save");

    await expectOnlyFileToBeProfilePhoto();
  });

  it("saves only the last of two picked photos", async () => {
    await pickPhoto();
    await pickPhoto();

    await pressButton("Save");

    await expectOnlyFileToBeProfilePhoto();
  });

  it("deletes a picked photo when the editor is discarded", async () => {
    await pickPhoto();

    await pressButton("Close");
    await pressButton("Discard");

    expect(device.adapters.fileSystem.files.size).toBe(0);
  });

  it("disables a denied source and links to the settings", async () => {
    device.adapters.permissions.statuses.camera = "denied";
    await setLifecycleState(device, "active");

    await pressButton("Add a photo");

    expect(screen.getByRole("button", { name: /^Take a photo/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Open settings" })).toBeEnabled();
  });
});
