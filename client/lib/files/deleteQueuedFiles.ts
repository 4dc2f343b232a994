import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { forEachFileBatch } from "./forEachFileBatch";

/**
 * Deletes the files of those `paths` that are still in the deletion queue, then dequeues them. Never
 * rejects: a path whose deletion fails stays queued for the next launch.
 */
export async function deleteQueuedFiles(
  { adapters: { fileSystem }, repositories: { fileDeletions } }: Services,
  paths: string[],
  onProgress?: ProgressOptions["onProgress"],
): Promise<void> {
  if (paths.length === 0) {
    return;
  }
  try {
    const queuedPaths = new Set(await fileDeletions.listQueuedPaths());
    const targetPaths = paths.filter((path) => queuedPaths.has(path));
    const deletedPaths: string[] = [];
    await forEachFileBatch(targetPaths, { onProgress }, async (batch) => {
      const results = await Promise.allSettled(
        batch.map((path) => fileSystem.deleteFile(fileSystem.resolveDocumentUri(path))),
      );
      deletedPaths.push(...batch.filter((_, index) => results[index]?.status === "fulfilled"));
    });
    await fileDeletions.dequeuePaths(deletedPaths);
  } catch (error) {
    console.warn(`Deletion queue update failed for ${paths.length} paths`, error);
  }
}
