import { getInfoAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";

import { loadBlobUtil } from "../lazyModules";
import { toFilePath } from "./entries";

/**
 * Streams the file through MD5 on a native thread. `File.md5` blocks the JavaScript thread, and on
 * iOS `getInfoAsync` loads the whole file into memory.
 */
export async function computeChecksum(uri: string): Promise<string> {
  if (Platform.OS === "ios") {
    return loadBlobUtil().fs.hash(toFilePath(uri), "md5");
  }
  const info = await getInfoAsync(uri, { md5: true });
  if (!info.exists || !info.md5) {
    throw new Error(`uri is not a readable file: ${uri}`);
  }
  return info.md5;
}
