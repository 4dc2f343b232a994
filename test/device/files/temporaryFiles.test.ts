import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

import { clearTemporaryFiles, resolveTemporaryUri } from "@/device/files/temporaryFiles";

import { createCacheFile, createDocumentFile, createFile, resetFileSystem } from "./fixtures";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn(async () => true) } }));

beforeEach(() => jest.clearAllMocks());
afterEach(resetFileSystem);

it("deletes an export", async () => {
  const file = createFile(resolveTemporaryUri("1/Maya.csv"));

  await clearTemporaryFiles();

  expect(file.exists).toBe(false);
});

it.each([
  "Camera/a.mov",
  "Contacts/a.png",
  "ImageManipulator/a.jpg",
  "ImagePicker/a.heic",
  "Print/a.pdf",
  "VideoThumbnails/a.jpg",
  "0b7e6f0c-52d1-4f6b-9d53-0c8a1e2f3a4b.mp4",
])("deletes the library output %s", async (relativePath) => {
  const file = createCacheFile(relativePath);

  await clearTemporaryFiles();

  expect(file.exists).toBe(false);
});

it("empties the system temporary directory on iOS only", async () => {
  const file = createFile(Paths.join(Paths.document.parentDirectory, "tmp/compressed.mp4"));

  await clearTemporaryFiles();

  expect(file.exists).toBe(Platform.OS !== "ios");
});

it("keeps a cached font", async () => {
  const font = createCacheFile("ExponentAsset-0123abcd.ttf");

  await clearTemporaryFiles();

  expect(font.exists).toBe(true);
});

it("keeps stored media", async () => {
  const photo = createDocumentFile("media/photo.jpg");

  await clearTemporaryFiles();

  expect(photo.exists).toBe(true);
});

it("clears the image disk cache", async () => {
  await clearTemporaryFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it("continues after a failed deletion", async () => {
  createCacheFile("Camera/a.mov");
  const report = createCacheFile("Print/a.pdf");
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(Directory.prototype, "delete").mockImplementationOnce(() => {
    throw new Error("EPERM");
  });

  await clearTemporaryFiles();

  expect(report.exists).toBe(false);
});
