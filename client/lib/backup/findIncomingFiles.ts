import type { FileSystemAdapter } from "@/types/adapters/files";
import type { OpenedBackup } from "@/types/backup";
import type { Media, RecordSet } from "@/types/entities";

import { listFilePaths } from "./listFilePaths";
import { isFreshRestore } from "./merge/context";
import { indexById } from "./snapshot";

/**
 * Returns the backup's paths whose file is available and that a merge can use. Media that is intact
 * on this device needs no file. A fresh restore can also use a file that the archive lacks, because
 * the files of a quarantined database remain in the document directory.
 */
export async function findIncomingFiles(
  fileSystem: FileSystemAdapter,
  { manifest, snapshot, fileUris }: OpenedBackup,
  local: Pick<RecordSet, "individuals" | "media">,
): Promise<string[]> {
  const isStored = async (path: string): Promise<boolean> =>
    (await fileSystem.getFileSize(fileSystem.resolveDocumentUri(path))) !== null;

  const localMedia = indexById(local.media);
  const requiredMedia: Media[] = [];
  for (const media of snapshot.media) {
    const localPath = localMedia.get(media.id)?.fileUri;
    if (localPath === undefined || !(await isStored(localPath))) {
      requiredMedia.push(media);
    }
  }

  const paths: string[] = [];
  for (const path of listFilePaths({ individuals: snapshot.individuals, media: requiredMedia })) {
    if (fileUris.has(path) || (isFreshRestore(manifest, local) && (await isStored(path)))) {
      paths.push(path);
    }
  }
  return paths;
}
