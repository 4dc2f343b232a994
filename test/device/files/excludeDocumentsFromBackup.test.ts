import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

import { excludeDocumentsFromBackup } from "@/device/files/excludeDocumentsFromBackup";

jest.mock("react-native-blob-util", () => ({
  __esModule: true,
  default: { ios: { excludeFromBackupKey: jest.fn() } },
}));

it("excludes the encoded document path on iOS only", async () => {
  jest
    .spyOn(Paths, "document", "get")
    .mockReturnValue(new Directory("file:///My%20App/Documents/"));

  await excludeDocumentsFromBackup();

  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
    Platform.OS === "ios" ? [["/My%20App/Documents/"]] : [],
  );
});
