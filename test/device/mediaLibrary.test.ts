import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from "expo-image-picker";
import { Asset } from "expo-media-library";

import { mediaLibraryAdapter } from "@/device/mediaLibrary";

jest.mock("expo-image-picker");
jest.mock("expo-media-library", () => ({ Asset: { create: jest.fn() } }));

const uri = "file:///cache/ImagePicker/a";

function createResult(fields: Partial<ImagePickerAsset>): ImagePickerResult {
  return { canceled: false, assets: [{ uri, width: 1, height: 1, ...fields }] };
}

const pickMedia = () =>
  mediaLibraryAdapter.pickMedia({ types: ["photo", "video"], allowsMultiple: true });

beforeEach(() => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
});

it("requests the media types, multiple selection, EXIF and iCloud originals", async () => {
  await pickMedia();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: true,
    exif: true,
    shouldDownloadFromNetwork: true,
  });
});

it("returns an empty list when the picker is cancelled", async () => {
  expect(await pickMedia()).toEqual([]);
});

it("returns a video's duration in milliseconds", async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(createResult({ type: "video", duration: 600_400.5 }));

  expect(await pickMedia()).toEqual([{ uri, type: "video", durationMs: 600_400.5 }]);
});

it("returns a photo without a duration", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult({ type: "image" }));

  expect(await pickMedia()).toEqual([{ uri, type: "photo", durationMs: null }]);
});

it.each([
  ["2025:07:04 09:30:15", Date.UTC(2025, 6, 4, 8, 30, 15)],
  ["0000:00:00 00:00:00", undefined],
])("returns the EXIF time %s as capturedAt %p", async (DateTimeOriginal, capturedAt) => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(createResult({ type: "image", exif: { DateTimeOriginal } }));

  expect(await pickMedia()).toEqual([{ uri, type: "photo", durationMs: null, capturedAt }]);
});

it("uses the MIME type when the asset type is null", async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(createResult({ type: null, mimeType: "video/mp4" }));

  expect(await pickMedia()).toMatchObject([{ type: "video" }]);
});

it("maps a full disk to storageFull", async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error("ENOSPC"));

  await expect(pickMedia()).rejects.toMatchObject({ code: "storageFull" });
});

it("returns the pending selection", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(createResult({ type: "image" }));

  expect(await mediaLibraryAdapter.consumePendingSelection()).toMatchObject([{ uri }]);
});

it("returns an empty list when no selection is pending", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);

  expect(await mediaLibraryAdapter.consumePendingSelection()).toEqual([]);
});

it("rejects a failed pending selection", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: "ERR_READ", message: "Unreadable" });

  await expect(mediaLibraryAdapter.consumePendingSelection()).rejects.toThrow("ERR_READ");
});

it("saves without an album, which would need read access", async () => {
  await mediaLibraryAdapter.saveToLibrary(uri);

  expect(Asset.create).toHaveBeenCalledWith(uri);
});
