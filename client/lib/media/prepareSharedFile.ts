import { createExportUri } from "@/lib/files/createExportUri";
import type { FileSystemAdapter } from "@/types/adapters/files";
import type { Media } from "@/types/entities";

import { getVideoFormat } from "./fileTypes";
import { removeVideoMetadata } from "./removeVideoMetadata";

/**
 * Returns an absolute URI that stays valid while another app reads it. A video that awaits
 * compression is copied, because its stored file can be replaced at any moment.
 */
export async function prepareSharedFile(
  fileSystem: FileSystemAdapter,
  { id, type, fileUri, isCompressionPending }: Media,
): Promise<string> {
  const storedUri = fileSystem.resolveDocumentUri(fileUri);
  if (type === "video") {
    // A video that release 1.0 stored can still have a data track.
    await removeVideoMetadata(fileSystem, storedUri);
  }
  if (!isCompressionPending) {
    return storedUri;
  }
  const copyUri = createExportUri(fileSystem, [id], getVideoFormat(fileUri).fileExtension);
  await fileSystem.copyFile(storedUri, copyUri);
  return copyUri;
}
