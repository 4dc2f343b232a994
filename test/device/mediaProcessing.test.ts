import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";

import { mediaProcessingAdapter } from "@/device/mediaProcessing";

jest.mock("expo-video-thumbnails");
jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual("expo-image-manipulator"),
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockImage(width: number, height: number) {
  const createImage = (uri: string) =>
    ({
      width,
      height,
      saveAsync: jest.fn().mockResolvedValue({ uri }),
      release: jest.fn(),
    }) satisfies Partial<ImageRef>;
  const original = createImage("file:///reencoded.jpg");
  const resized = createImage("file:///resized.jpg");
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    resize: jest.fn(),
    release: jest.fn(),
  } satisfies Partial<ImageManipulatorContext>;
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, original, resized };
}

const resizeImage = () => mediaProcessingAdapter.resizeImage("file:///source.heic", 2000);

it.each([
  [4000, 3000, { width: 2000 }],
  [3000, 4000, { height: 2000 }],
])("resizes a %i by %i image along its long side", async (width, height, expected) => {
  const { context } = mockImage(width, height);

  expect(await resizeImage()).toBe("file:///resized.jpg");
  expect(context.resize).toHaveBeenCalledWith(expected);
});

it("re-encodes a small image as JPEG without upscaling", async () => {
  const { original } = mockImage(800, 600);

  expect(await resizeImage()).toBe("file:///reencoded.jpg");
  expect(original.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

it("releases every native object when the disk is full", async () => {
  const nativeObjects = mockImage(4000, 3000);
  nativeObjects.resized.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(resizeImage()).rejects.toMatchObject({ code: "storageFull" });

  Object.values(nativeObjects).forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
});

it("extracts the first frame of a video", async () => {
  jest
    .mocked(getThumbnailAsync)
    .mockResolvedValue({ uri: "file:///frame.jpg", width: 1, height: 1 });

  expect(await mediaProcessingAdapter.extractVideoFrame("file:///a.mp4")).toBe("file:///frame.jpg");
  expect(getThumbnailAsync).toHaveBeenCalledWith("file:///a.mp4", { time: 0 });
});
