import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeDevice } from "../../fakes/device";
import { insertIndividual } from "../../fixtures";
import { advanceTime, flushUpdates, launchApp } from "../../support/app";
import {
  openIndividual,
  pressButton,
  pressByRole,
  selectSeverity,
  setLifecycleState,
} from "../../support/interactions";
import { injectDelay } from "../../support/sqlFaults";

let device;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  individualId = (await insertIndividual(device.repositories)).id;
});

const listMedia = () =>
  device.repositories.media.listMedia({ individualId }, { offset: 0, limit: 10 });

async function openCamera() {
  await launchApp(device);
  await openIndividual("Sam", "Media");
  await pressButton("Take a photo or video");
}

async function recordVideo(durationSec) {
  await pressByRole("radio", "Video");
  await pressButton("Start recording");
  await advanceTime(durationSec * 1000);
  await flushUpdates();
}

async function openCameraFromEditor() {
  await launchApp(device);
  await openIndividual("Sam", "Media");
  await pressButton("Add incident");
  fireEvent.press(screen.getAllByRole("button", { name: "Add a photo or video" })[0]);
  await pressButton("Take a photo or video");
}

async function saveIncident() {
  await selectSeverity(3);
  await pressButton("Save");
}

describe("in the incident editor", () => {
  beforeEach(openCameraFromEditor);

  it("acceptance check 6: recording stops at 10:00 and the clip is attached to the incident", async () => {
    await recordVideo(600);
    await saveIncident();

    expect(await listMedia()).toMatchObject([
      { type: "video", durationSec: 600, incidentId: expect.any(String) },
    ]);
  });

  it.each([
    ["going back", () => pressButton("Close")],
    ["backgrounding", () => setLifecycleState(device, "background")],
  ])("attaches a clip that is interrupted by %s", async (_, interruptRecording) => {
    await recordVideo(20);

    await interruptRecording();
    await setLifecycleState(device, "active");
    await saveIncident();

    expect(await listMedia()).toMatchObject([{ durationSec: 20, incidentId: expect.any(String) }]);
  });
});

it("asks before a repeated Back discards the clip of an otherwise empty incident", async () => {
  await openCameraFromEditor();
  await recordVideo(20);
  // A phone's queries finish in a later task than the one that started them.
  injectDelay(device.sqlDriver, /SELECT/, 20);

  await pressButton("Close");
  while (screen.queryByTestId("camera")) {
    await advanceTime(10);
  }
  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("stores one photo for a double tap", async () => {
  await openCamera();
  const shutterButton = screen.getByRole("button", { name: "Take photo" });

  fireEvent.press(shutterButton);
  fireEvent.press(shutterButton);
  await flushUpdates();

  expect(screen.getAllByRole("button", { name: /^Photo,/ })).toHaveLength(1);
});

it("keeps recording after a double tap", async () => {
  await openCamera();
  await recordVideo(0);

  await pressButton("Stop recording");
  await advanceTime(65_000);

  expect(screen.getByText("1:05 / 10:00")).toBeOnTheScreen();
});

it("keeps the screen awake only while recording", async () => {
  const { setKeepAwake } = device.adapters.screen;
  await openCamera();

  await recordVideo(5);
  expect(setKeepAwake.mock.calls).toEqual([[true, expect.any(String)]]);

  await pressButton("Stop recording");
  expect(setKeepAwake).toHaveBeenLastCalledWith(false, expect.any(String));
});

it("flips to the front camera", async () => {
  await openCamera();

  await pressButton("Flip camera");

  expect(screen.getByTestId("camera")).toHaveProp("facing", "front");
});

it("restarts a camera that failed to start", async () => {
  await openCamera();
  fireEvent(screen.getByTestId("camera"), "error", new Error("Camera is in use"));

  await pressButton("Retry");

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

describe("permissions", () => {
  it("requests the microphone only when video mode is selected", async () => {
    const { requestPermission } = device.adapters.permissions;
    await openCamera();
    expect(requestPermission.mock.calls).toEqual([["camera"]]);

    await pressByRole("radio", "Video");

    expect(requestPermission).toHaveBeenLastCalledWith("microphone");
  });

  it("offers muted recording when the microphone is denied", async () => {
    device.adapters.permissions.statuses.microphone = "denied";
    await openCamera();
    await pressByRole("radio", "Video");
    expect(screen.getByRole("button", { name: "Start recording" })).toBeDisabled();

    await pressButton("Record without sound");

    expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
    expect(screen.getByTestId("camera")).toHaveProp("isMuted", true);
  });

  it("shows the camera on return from allowing it in the settings", async () => {
    device.adapters.permissions.statuses.camera = "denied";
    await openCamera();
    await pressButton("Open settings");

    device.adapters.permissions.statuses.camera = "granted";
    await setLifecycleState(device, "active");

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });
});

describe("a recording that does not fit in storage", () => {
  const listCacheUris = () => device.adapters.fileSystem.listUris("file:///cache");

  beforeEach(async () => {
    await openCamera();
    await recordVideo(20);
    device.adapters.fileSystem.disk.availableBytes = 1000;
    await pressButton("Stop recording");
  });

  it("is stored by a retry after space is freed", async () => {
    expect(screen.getByText(/free up some space/)).toBeOnTheScreen();
    device.adapters.fileSystem.disk.availableBytes = 1e9;

    await pressButton("Retry");

    expect(screen.getByRole("button", { name: /^Video, 0:20/ })).toBeOnTheScreen();
  });

  it("can be sent through the share sheet", async () => {
    await pressButton("Send it elsewhere");

    expect(device.adapters.sharing.shareFile).toHaveBeenCalledWith(listCacheUris()[0], "video/mp4");
  });

  it("is kept when leaving is not confirmed", async () => {
    await pressButton("Close");
    await pressButton("Keep it");

    expect(screen.getByText("Video not saved yet")).toBeOnTheScreen();
    expect(listCacheUris()).toHaveLength(1);
  });

  it("is deleted when leaving is confirmed", async () => {
    await pressButton("Close");
    await pressButton("Discard");

    expect(screen.getByText("No photos or videos yet")).toBeOnTheScreen();
    expect(listCacheUris()).toEqual([]);
  });
});
