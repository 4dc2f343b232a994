import { Paths } from "expo-file-system";
import { Platform } from "react-native";

import { loadBlobUtil } from "../lazyModules";

/**
 * Excludes the document directory, which holds the database and media, from iCloud and computer
 * backups. On Android the manifest does this; see plugins/withoutAndroidBackup.js.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === "ios") {
    // The library prepends the scheme and parses the result as a URL, so the path stays encoded.
    await loadBlobUtil().ios.excludeFromBackupKey(Paths.document.uri.replace(/^file:\/\//, ""));
  }
}
