import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { filePickerAdapter } from "@/device/files/filePicker";

import { createDocumentFile, DISK_FULL_ERROR, resetFileSystem } from "./fixtures";

jest.mock("expo-document-picker");

function mockPickedFile() {
  const file = createDocumentFile("inbox/backup.zip", "12345");
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: "backup.zip", lastModified: 0 }],
  });
  return file;
}

afterEach(resetFileSystem);

it("returns a temporary copy with its name and measured size", async () => {
  mockPickedFile();

  expect(await filePickerAdapter.pickFile()).toEqual({
    uri: expect.stringContaining("/temporary/"),
    name: "backup.zip",
    sizeBytes: 5,
  });
});

it("disables the library's main-thread copy", async () => {
  mockPickedFile();

  await filePickerAdapter.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
});

it("keeps the Android original and consumes the iOS import", async () => {
  const file = mockPickedFile();

  await filePickerAdapter.pickFile();

  expect(file.exists).toBe(Platform.OS === "android");
});

it("rejects with storageFull when the copy does not fit", async () => {
  mockPickedFile();
  jest
    .spyOn(File.prototype, Platform.OS === "ios" ? "move" : "copy")
    .mockRejectedValue(DISK_FULL_ERROR);

  await expect(filePickerAdapter.pickFile()).rejects.toMatchObject({ code: "storageFull" });
});

it("returns null when the file picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePickerAdapter.pickFile()).toBeNull();
});

it("returns the URI of the picked directory", async () => {
  const uri = "content://provider/tree/primary%3ABackups/";
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(new Directory(uri));

  expect(await filePickerAdapter.pickDirectory()).toBe(uri);
});

it("returns null when the directory picker is cancelled", async () => {
  const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code });

  expect(await filePickerAdapter.pickDirectory()).toBeNull();
});

it("propagates any other directory picker failure", async () => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(new Error("No activity"));

  await expect(filePickerAdapter.pickDirectory()).rejects.toThrow("No activity");
});
