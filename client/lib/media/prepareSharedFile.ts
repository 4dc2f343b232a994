import { createExportUri } from "@/lib/files/createExportUri";
import type { FileSystemAdapter } from "@/types/adapters/files";
import type { Media } from "@/types/entities";

import { getVideoFormat } from "./fileTypes";

/**
 * Returns an absolute URI that stays valid while another app reads it. A video that awaits
 * compression is copied, because its stored file can be replaced at any moment.
 */
export async function prepareSharedFile(
  fileSystem: FileSystemAdapter,
  { id, fileUri, isCompressionPending }: Media,
): Promise<string> {
  const storedUri = fileSystem.resolveDocumentUri(fileUri);
  if (!isCompressionPending) {
    return storedUri;
  }
  const copyUri = createExportUri(fileSystem, [id], getVideoFormat(fileUri).fileExtension);
  await fileSystem.copyFile(storedUri, copyUri);
  return copyUri;
}
