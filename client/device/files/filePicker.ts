import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { createId } from "@/lib/createId";
import type { FilePickerAdapter } from "@/types/adapters/files";

import { getNativeErrorCode } from "../nativeErrors";
import { fileSystemAdapter } from "./fileSystem";

const CANCELLATION_CODE =
  Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";

export const filePickerAdapter: FilePickerAdapter = {
  async pickFile() {
    // copyToCacheDirectory copies on the main thread, which a multi-GB backup would block.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const uri = fileSystemAdapter.resolveTemporaryUri(createId());
    // iOS returns a copy that the app owns; Android returns the original's content:// URI.
    if (Platform.OS === "ios") {
      await fileSystemAdapter.moveFile(asset.uri, uri);
    } else {
      await fileSystemAdapter.copyFile(asset.uri, uri);
    }
    return { uri, name: asset.name, sizeBytes: new File(uri).size };
  },

  async pickDirectory() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (getNativeErrorCode(error) === CANCELLATION_CODE) {
        return null;
      }
      throw error;
    }
  },
};
