import type { Services } from "@/types/services";

/**
 * Deletes the files of those `paths` that are still in the deletion queue, then dequeues them. Never
 * rejects: a path whose deletion fails stays queued for the next launch.
 */
export async function deleteQueuedFiles(
  { adapters: { fileSystem }, repositories: { fileDeletions } }: Services,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) {
    return;
  }
  try {
    const queuedPaths = new Set(await fileDeletions.listQueuedPaths());
    const targetPaths = paths.filter((path) => queuedPaths.has(path));
    const results = await Promise.allSettled(
      targetPaths.map((path) => fileSystem.deleteFile(fileSystem.resolveDocumentUri(path))),
    );
    await fileDeletions.dequeuePaths(
      targetPaths.filter((_, index) => results[index]?.status === "fulfilled"),
    );
  } catch (error) {
    console.warn(`Deletion queue update failed for ${paths.length} paths`, error);
  }
}
