import type { FileSystemAdapter } from "@/types/adapters/files";

import { eraseMatroskaTags, isMatroskaFile } from "./eraseMatroskaTags";
import { eraseMp4Tags } from "./eraseMp4Tags";

/**
 * Erases the location and other tags of an MP4, QuickTime, WebM or Matroska file in place. It reads
 * only headers, and changes neither the file's size nor its streams.
 */
export async function removeVideoMetadata(
  fileSystem: FileSystemAdapter,
  uri: string,
): Promise<void> {
  const file = await fileSystem.openFile(uri);
  try {
    const eraseTags = (await isMatroskaFile(file)) ? eraseMatroskaTags : eraseMp4Tags;
    await eraseTags(file);
  } finally {
    await file.closeFile();
  }
}
