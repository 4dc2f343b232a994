import { throwIfAborted } from "@/lib/errors";
import type { Media, RecordSet } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { formatMediaFileName } from "./format/entryNames";
import { getMediaFile } from "./getMediaFile";

export type EntryUriResolver = (entryName: string) => string;

interface CopiedMedia {
  /** The rows that describe the copied files, and the rows whose file is missing. */
  media: Media[];
  missingMediaCount: number;
}

/** Copies profile photos, media files and thumbnails to their entries, one native copy at a time. */
export async function copyMediaFiles(
  { adapters: { fileSystem }, repositories }: Services,
  records: Pick<RecordSet, "individuals" | "media">,
  resolveEntryUri: EntryUriResolver,
  { onProgress, signal }: ProgressOptions,
): Promise<CopiedMedia> {
  /** Resolves with false when the file does not exist. */
  async function copyIfPresent(path: string | null): Promise<boolean> {
    if (path === null) {
      return false;
    }
    const sourceUri = fileSystem.resolveDocumentUri(path);
    try {
      await fileSystem.copyFile(sourceUri, resolveEntryUri(formatMediaFileName(path)));
      return true;
    } catch (error) {
      if ((await fileSystem.getFileSize(sourceUri)) !== null) {
        throw error;
      }
      return false;
    }
  }

  const result: CopiedMedia = { media: [], missingMediaCount: 0 };

  async function copyMedia(media: Media): Promise<void> {
    if (await copyIfPresent(media.fileUri)) {
      await copyIfPresent(media.thumbUri);
      result.media.push(media);
      return;
    }
    // Since the snapshot, the user can have deleted the row or compression can have replaced its file.
    const currentMedia = await repositories.media.getMedia(media.id);
    if (currentMedia?.fileUri === media.fileUri) {
      result.media.push(media);
      result.missingMediaCount += 1;
    } else if (currentMedia) {
      await copyMedia({ ...media, ...getMediaFile(currentMedia) });
    }
  }

  for (const { photoUri } of records.individuals) {
    await copyIfPresent(photoUri);
  }
  for (const [index, media] of records.media.entries()) {
    throwIfAborted(signal);
    await copyMedia(media);
    onProgress?.((index + 1) / records.media.length);
  }
  return result;
}
