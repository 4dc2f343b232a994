import { getInfoAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

import { computeChecksum } from "@/device/files/computeChecksum";

jest.mock("react-native-blob-util", () => ({
  __esModule: true,
  default: { fs: { hash: jest.fn() } },
}));

const CONTENT_URI = "content://provider/document/42";

it("hashes the decoded path on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  jest.mocked(BlobUtil.fs.hash).mockResolvedValue("abc123");

  expect(await computeChecksum("file:///Mobile%20Documents/a.zip")).toBe("abc123");
  expect(BlobUtil.fs.hash).toHaveBeenCalledWith("/Mobile Documents/a.zip", "md5");
});

it("hashes a content URI on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(getInfoAsync).mockResolvedValue({
    exists: true,
    uri: CONTENT_URI,
    size: 1,
    isDirectory: false,
    modificationTime: 0,
    md5: "abc123",
  });

  expect(await computeChecksum(CONTENT_URI)).toBe("abc123");
  expect(getInfoAsync).toHaveBeenCalledWith(CONTENT_URI, { md5: true });
});

it("rejects a missing file on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest
    .mocked(getInfoAsync)
    .mockResolvedValue({ exists: false, uri: CONTENT_URI, isDirectory: false });

  await expect(computeChecksum(CONTENT_URI)).rejects.toThrow("not a readable file");
});
