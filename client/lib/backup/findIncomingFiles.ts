import { forEachFileBatch } from "@/lib/files/forEachFileBatch";
import { scaleProgress } from "@/lib/scaleProgress";
import type { FileSystemAdapter } from "@/types/adapters/files";
import type { OpenedBackup } from "@/types/backup";
import type { RecordSet } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";

import { listFilePaths } from "./listFilePaths";
import { isFreshRestore } from "./merge/context";
import { indexById } from "./snapshot";

async function filterInBatches<Item>(
  items: Item[],
  options: ProgressOptions,
  isIncluded: (item: Item) => Promise<boolean>,
): Promise<Item[]> {
  const includedItems: Item[] = [];
  await forEachFileBatch(items, options, async (batch) => {
    const results = await Promise.all(batch.map(isIncluded));
    includedItems.push(...batch.filter((_, index) => results[index]));
  });
  return includedItems;
}

/**
 * Returns the backup's paths whose file is available and that a merge can use. Media that is intact
 * on this device needs no file. A fresh restore can also use a file that the archive lacks, because
 * the files of a quarantined database remain in the document directory.
 */
export async function findIncomingFiles(
  fileSystem: FileSystemAdapter,
  { manifest, snapshot, fileUris }: OpenedBackup,
  local: Pick<RecordSet, "individuals" | "media">,
  options: ProgressOptions,
): Promise<string[]> {
  const isStored = async (path: string): Promise<boolean> =>
    (await fileSystem.getFileSize(fileSystem.resolveDocumentUri(path))) !== null;

  const localMedia = indexById(local.media);
  const localFraction = localMedia.size > 0 ? 0.5 : 0;
  const requiredMedia = await filterInBatches(
    snapshot.media,
    scaleProgress(options, 0, localFraction),
    async ({ id }) => {
      const localPath = localMedia.get(id)?.fileUri;
      return localPath === undefined || !(await isStored(localPath));
    },
  );
  return filterInBatches(
    listFilePaths({ individuals: snapshot.individuals, media: requiredMedia }),
    scaleProgress(options, localFraction, 1),
    async (path) => fileUris.has(path) || (isFreshRestore(manifest, local) && isStored(path)),
  );
}
