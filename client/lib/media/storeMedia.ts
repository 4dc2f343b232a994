import { createId } from "@/lib/createId";
import { hasErrorCode } from "@/lib/errors";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { Adapters } from "@/types/adapters";
import type { MediaSource } from "@/types/adapters/media";
import type { Media, MediaOwner } from "@/types/entities";
import type { Services } from "@/types/services";

import { getVideoFormat } from "./fileTypes";
import { getDurationSec } from "./getDurationSec";
import { deleteCacheFile, writeImage, writeQueuedFiles, writeVideo } from "./mediaFiles";

const PHOTO_MAX_SIDE_PX = 2048;
const THUMBNAIL_MAX_SIDE_PX = 480;

type MediaFiles = Pick<Media, "fileUri" | "thumbUri" | "sizeBytes">;

async function writePhotoFiles(
  adapters: Adapters,
  sourceUri: string,
  fileUri: string,
  thumbUri: string,
): Promise<MediaFiles> {
  const sizeBytes = await writeImage(adapters, sourceUri, fileUri, PHOTO_MAX_SIDE_PX);
  // The resized photo decodes in a fraction of the memory that the source needs.
  const photoUri = adapters.fileSystem.resolveDocumentUri(fileUri);
  await writeImage(adapters, photoUri, thumbUri, THUMBNAIL_MAX_SIDE_PX);
  return { fileUri, thumbUri, sizeBytes };
}

async function writeVideoFiles(
  adapters: Adapters,
  sourceUri: string,
  fileUri: string,
  thumbUri: string,
): Promise<MediaFiles> {
  const sizeBytes = await writeVideo(adapters, sourceUri, fileUri);
  try {
    const frameUri = await adapters.mediaProcessing.extractVideoFrame(sourceUri);
    await writeImage(adapters, frameUri, thumbUri, THUMBNAIL_MAX_SIDE_PX).finally(() =>
      deleteCacheFile(adapters, frameUri),
    );
    return { fileUri, thumbUri, sizeBytes };
  } catch (error) {
    if (hasErrorCode(error, "storageFull")) {
      throw error;
    }
    // A video whose first frame cannot be decoded may still play.
    return { fileUri, thumbUri: null, sizeBytes };
  }
}

/** Copies `source` into app storage and inserts its row. `source` is deleted only on success. */
export async function storeMedia(
  services: Services,
  source: MediaSource,
  owner: MediaOwner,
  { shouldCompress = false }: { shouldCompress?: boolean } = {},
): Promise<Media> {
  const { adapters, repositories } = services;
  const id = createId();
  const isVideo = source.type === "video";
  const fileUri = `media/${id}.${isVideo ? getVideoFormat(source.uri).fileExtension : "jpg"}`;
  const thumbUri = `media/${id}-thumb.jpg`;
  const writeFiles = isVideo ? writeVideoFiles : writePhotoFiles;

  const media = await writeQueuedFiles(services, [fileUri, thumbUri], async () =>
    repositories.media.insertMedia({
      ...owner,
      ...(await writeFiles(adapters, source.uri, fileUri, thumbUri)),
      id,
      type: source.type,
      durationSec: getDurationSec(source),
      capturedAt: source.capturedAt ?? Date.now(),
      isCompressionPending: isVideo && shouldCompress,
    }),
  );
  if (media.thumbUri === null) {
    await deleteQueuedFiles(services, [thumbUri]);
  }
  await deleteCacheFile(adapters, source.uri);
  return media;
}
