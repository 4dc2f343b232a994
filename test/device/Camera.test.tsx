import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { Camera } from "@/device/Camera";
import type { CameraHandle, CameraProps } from "@/types/adapters/views";

const recordAsync = jest.spyOn(CameraView.prototype, "recordAsync");
const getView = () => screen.UNSAFE_getByType(CameraView);

function renderCamera(overrides: Partial<CameraProps> = {}) {
  const ref = createRef<CameraHandle>();
  const props: CameraProps = {
    ref,
    mode: "video",
    facing: "back",
    isMuted: false,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<Camera {...props} />);
  return { camera: ref.current!, props };
}

beforeEach(() => {
  recordAsync.mockReset().mockResolvedValue({ uri: "file:///a.mov" });
});

it("configures muted 720p video at 2.5 Mbit/s", () => {
  renderCamera({ isMuted: true });

  expect(getView().props).toMatchObject({
    mode: "video",
    mute: true,
    videoQuality: "720p",
    videoBitrate: 2_500_000,
  });
});

it.each([{ mode: "photo" }, { facing: "front" }] as const)(
  "remounts the native view for %j",
  (change) => {
    const { props } = renderCamera();
    const previousInstance = getView().instance;

    screen.rerender(<Camera {...props} {...change} />);

    expect(getView().instance).not.toBe(previousInstance);
  },
);

it("reports a mount failure as an Error", () => {
  const { props } = renderCamera();

  getView().props.onMountError({ message: "Camera in use" });

  expect(props.onError).toHaveBeenCalledWith(new Error("Camera in use"));
});

it("returns the URI of a photo", async () => {
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: "file:///a.jpg", width: 1, height: 1, format: "jpg" });

  expect(await renderCamera({ mode: "photo" }).camera.takePhoto()).toBe("file:///a.jpg");
});

it("records H.264 with a duration limit in seconds", async () => {
  expect(await renderCamera().camera.recordVideo(600)).toBe("file:///a.mov");
  expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 600, codec: "avc1" });
});

it("starts one native recording for concurrent calls", async () => {
  const { camera } = renderCamera();

  await Promise.all([camera.recordVideo(600), camera.recordVideo(600)]);

  expect(recordAsync).toHaveBeenCalledTimes(1);
});

it("records again after a recording without a file", async () => {
  const { camera } = renderCamera();
  recordAsync.mockResolvedValueOnce(undefined);
  await expect(camera.recordVideo(600)).rejects.toThrow("no file");

  expect(await camera.recordVideo(600)).toBe("file:///a.mov");
});

it("maps a full disk to storageFull", async () => {
  recordAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(renderCamera().camera.recordVideo(600)).rejects.toMatchObject({
    code: "storageFull",
  });
});

it("stops the native recording", () => {
  const stopRecording = jest.spyOn(CameraView.prototype, "stopRecording").mockImplementation();

  renderCamera().camera.stopRecording();

  expect(stopRecording).toHaveBeenCalledTimes(1);
});
