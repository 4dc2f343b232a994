import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { hasErrorCode } from "@/lib/errors";
import type { MediaSource } from "@/types/adapters/media";
import type { MediaOwner } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { getDurationSec } from "./getDurationSec";
import { deleteCacheFile } from "./mediaFiles";
import { readMovieHeader } from "./readMovieHeader";
import { storeMedia } from "./storeMedia";

export type ImportOutcome =
  "added" | "cancelled" | "tooLong" | "unknownDuration" | "storageFull" | "unreadable";

/** An unset camera clock yields 1904, 1970, 1980 or 2000. */
const MIN_CAPTURED_AT = Date.UTC(2001, 0, 1);

/** Fills in what the picker does not report from the file, and drops an implausible capture time. */
async function completeSource({ adapters }: Services, source: MediaSource): Promise<MediaSource> {
  const header =
    source.type === "video" ? await readMovieHeader(adapters.fileSystem, source.uri) : null;
  const capturedAt = source.capturedAt ?? header?.createdAt ?? 0;
  return {
    ...source,
    // Android reports an unknown duration as 0.
    durationMs: source.durationMs || header?.durationMs || null,
    capturedAt: capturedAt >= MIN_CAPTURED_AT && capturedAt <= Date.now() ? capturedAt : undefined,
  };
}

async function importSource(
  services: Services,
  pickedSource: MediaSource,
  owner: MediaOwner,
): Promise<ImportOutcome> {
  try {
    const source = await completeSource(services, pickedSource);
    if (source.type === "video" && source.durationMs === null) {
      return "unknownDuration";
    }
    if ((getDurationSec(source) ?? 0) > MAX_VIDEO_DURATION_SEC) {
      return "tooLong";
    }
    await storeMedia(services, source, owner, { shouldCompress: true });
    return "added";
  } catch (error) {
    return hasErrorCode(error, "storageFull") ? "storageFull" : "unreadable";
  }
}

/**
 * Returns one outcome per source: a failure does not stop the others. Aborting keeps the items that
 * are already stored and skips the rest.
 */
export async function importMedia(
  services: Services,
  sources: MediaSource[],
  owner: MediaOwner,
  { onProgress, signal }: ProgressOptions = {},
): Promise<ImportOutcome[]> {
  const outcomes: ImportOutcome[] = [];
  for (const source of sources) {
    const outcome = signal?.aborted ? "cancelled" : await importSource(services, source, owner);
    if (outcome !== "added") {
      // The source is the picker's copy; the original stays in the photo library.
      await deleteCacheFile(services.adapters, source.uri);
    }
    outcomes.push(outcome);
    onProgress?.(outcomes.length / sources.length);
  }
  return outcomes;
}
