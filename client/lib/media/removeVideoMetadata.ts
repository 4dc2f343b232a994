import type { FileSystemAdapter } from "@/types/adapters/files";

import { eraseMatroskaDataTracks } from "./eraseMatroskaDataTracks";
import { eraseMatroskaTags } from "./eraseMatroskaTags";
import { eraseMp4DataTracks } from "./eraseMp4DataTracks";
import { eraseMp4Tags } from "./eraseMp4Tags";
import { isMatroskaFile } from "./matroskaElements";

/**
 * Erases the tags and data tracks of an MP4, QuickTime, WebM or Matroska file in place. It reads
 * only headers and indexes, and changes neither the file's size nor its video and audio streams.
 */
export async function removeVideoMetadata(
  fileSystem: FileSystemAdapter,
  uri: string,
): Promise<void> {
  const file = await fileSystem.openFile(uri);
  try {
    if (await isMatroskaFile(file)) {
      await eraseMatroskaTags(file);
      await eraseMatroskaDataTracks(file);
    } else {
      await eraseMp4Tags(file);
      await eraseMp4DataTracks(file);
    }
  } finally {
    await file.closeFile();
  }
}
