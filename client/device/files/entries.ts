import { File, type Directory } from "expo-file-system";

import { mapStorageErrors } from "../nativeErrors";

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Converts a `file://` URI to a percent-decoded path. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

/** Creates the parent directories of `uri` and runs `write`. A failure leaves no partial file. */
export function writeFile(
  uri: string,
  write: (destination: File) => void | Promise<void>,
): Promise<void> {
  return mapStorageErrors(async () => {
    const destination = new File(uri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    deleteIfExists(destination);
    try {
      await write(destination);
    } catch (error) {
      deleteIfExists(destination);
      throw error;
    }
  });
}
