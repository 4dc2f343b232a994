import { createId } from "@/lib/createId";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { FileSystemAdapter } from "@/types/adapters/files";
import type { Media } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { hasAudioTrack } from "./hasAudioTrack";
import { deleteCacheFile, writeQueuedFiles, writeVideo } from "./mediaFiles";

/** Bounds the retries of a video that fails, or crashes the native encoder, on every launch. */
export const MAX_COMPRESSION_ATTEMPT_COUNT = 3;

async function shouldReplaceOriginal(
  fileSystem: FileSystemAdapter,
  media: Media,
  outputUri: string,
): Promise<boolean> {
  const outputBytes = await fileSystem.getFileSize(outputUri);
  if (!outputBytes || outputBytes >= media.sizeBytes) {
    return false;
  }
  // The Android compressor silently drops audio that has an unsupported sample rate.
  return (
    (await hasAudioTrack(fileSystem, outputUri)) ||
    !(await hasAudioTrack(fileSystem, fileSystem.resolveDocumentUri(media.fileUri)))
  );
}

async function replaceOriginal(services: Services, media: Media, outputUri: string): Promise<void> {
  const fileUri = `media/${createId()}.mp4`;
  await writeQueuedFiles(services, [fileUri], async () => {
    const sizeBytes = await writeVideo(services.adapters, outputUri, fileUri);
    const isReplaced = await services.repositories.media.finishCompression(media.id, {
      fileUri,
      sizeBytes,
    });
    // The original of a deleted row is also queued, but Undo may still restore it.
    await deleteQueuedFiles(services, [isReplaced ? media.fileUri : fileUri]);
  });
}

/**
 * Replaces the file of a video that awaits compression with a smaller one, or keeps the original
 * when there is none. After a rejection the original is intact and still awaits compression.
 */
export async function compressStoredVideo(
  services: Services,
  mediaId: string,
  options: ProgressOptions = {},
): Promise<void> {
  const { adapters, repositories } = services;
  const media = await repositories.media.getMedia(mediaId);
  if (!media?.isCompressionPending) {
    return;
  }
  const attemptCount = await repositories.media.recordCompressionAttempt(mediaId);
  if (attemptCount > MAX_COMPRESSION_ATTEMPT_COUNT) {
    await repositories.media.skipCompression(mediaId);
    return;
  }

  const originalUri = adapters.fileSystem.resolveDocumentUri(media.fileUri);
  const outputUri = await adapters.mediaProcessing.compressVideo(originalUri, options);
  if (outputUri === originalUri) {
    await repositories.media.skipCompression(mediaId);
    return;
  }
  try {
    if (await shouldReplaceOriginal(adapters.fileSystem, media, outputUri)) {
      await replaceOriginal(services, media, outputUri);
    } else {
      await repositories.media.skipCompression(mediaId);
    }
  } finally {
    await deleteCacheFile(adapters, outputUri);
  }
}
