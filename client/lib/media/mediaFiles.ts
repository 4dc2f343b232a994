import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { requireFreeSpace } from "@/lib/files/requireFreeSpace";
import type { Adapters } from "@/types/adapters";
import type { Services } from "@/types/services";

import { removeVideoMetadata } from "./removeVideoMetadata";

/** Never rejects: the next launch clears the cache. */
export async function deleteCacheFile({ fileSystem }: Adapters, uri: string): Promise<void> {
  await fileSystem
    .deleteFile(uri)
    .catch((error: unknown) => console.warn(`Deletion failed for cache file ${uri}`, error));
}

/**
 * Enqueues `paths` before `write` creates their files, so that neither a failure nor a process kill
 * leaves an orphan. Committing a row that references a path dequeues it.
 */
export async function writeQueuedFiles<Result>(
  services: Services,
  paths: string[],
  write: () => Promise<Result>,
): Promise<Result> {
  await services.repositories.fileDeletions.enqueuePaths(paths);
  try {
    return await write();
  } catch (error) {
    await deleteQueuedFiles(services, paths);
    throw error;
  }
}

async function copyToDocuments(
  { fileSystem }: Adapters,
  sourceUri: string,
  path: string,
): Promise<number> {
  const sizeBytes = await fileSystem.getFileSize(sourceUri);
  if (!sizeBytes) {
    throw new Error(`File at sourceUri ${sourceUri} is missing or empty`);
  }
  await requireFreeSpace(fileSystem, sizeBytes);
  await fileSystem.copyFile(sourceUri, fileSystem.resolveDocumentUri(path));
  return sizeBytes;
}

/** Writes a JPEG without metadata to the document-relative `path`. Returns its size in bytes. */
export async function writeImage(
  adapters: Adapters,
  sourceUri: string,
  path: string,
  maxSidePx: number,
): Promise<number> {
  const resizedUri = await adapters.mediaProcessing.resizeImage(sourceUri, maxSidePx);
  try {
    return await copyToDocuments(adapters, resizedUri, path);
  } finally {
    await deleteCacheFile(adapters, resizedUri);
  }
}

/** Writes a copy without metadata to the document-relative `path`. Returns its size in bytes. */
export async function writeVideo(
  adapters: Adapters,
  sourceUri: string,
  path: string,
): Promise<number> {
  const sizeBytes = await copyToDocuments(adapters, sourceUri, path);
  await removeVideoMetadata(adapters.fileSystem, adapters.fileSystem.resolveDocumentUri(path));
  return sizeBytes;
}
