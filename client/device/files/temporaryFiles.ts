import { Directory, Paths, type File } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

const TEMPORARY_DIRECTORY_NAME = "temporary";

// The cache also holds fonts and system files that are in use, so it cannot be emptied.
const PRIVATE_DIRECTORY_NAMES = new Set([
  TEMPORARY_DIRECTORY_NAME,
  "Camera",
  "Contacts",
  "ImageManipulator",
  "ImagePicker",
  "Print",
  "VideoThumbnails",
]);

// The Android compressor and the iOS image picker can write UUID-named files to the cache root.
const UUID_FILE_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\./i;

export function resolveTemporaryUri(relativePath: string): string {
  return Paths.join(Paths.cache, TEMPORARY_DIRECTORY_NAME, relativePath);
}

function listTemporaryEntries(): (File | Directory)[] {
  const cacheEntries = Paths.cache
    .list()
    .filter(({ name }) => PRIVATE_DIRECTORY_NAMES.has(name) || UUID_FILE_PATTERN.test(name));
  if (Platform.OS !== "ios") {
    return cacheEntries;
  }
  // The iOS compressor and the system pickers write to NSTemporaryDirectory.
  const systemDirectory = new Directory(Paths.document.parentDirectory, "tmp");
  return systemDirectory.exists ? [...cacheEntries, ...systemDirectory.list()] : cacheEntries;
}

/** Also deletes the output of the camera, pickers and encoders, so none of them may be in use. */
export async function clearTemporaryFiles(): Promise<void> {
  for (const entry of listTemporaryEntries()) {
    try {
      entry.delete();
    } catch (error) {
      console.warn(`Deletion failed for temporary entry ${entry.name}`, error);
    }
  }
  // expo-image's disk cache can retain a copy of a deleted photo. The launch does not wait for it.
  Image.clearDiskCache().catch((error: unknown) => console.warn("clearDiskCache failed", error));
}
