import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { hasErrorCode } from "@/lib/errors";
import type { MediaSource } from "@/types/adapters/media";
import type { MediaOwner } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { getDurationSec } from "./getDurationSec";
import { deleteCacheFile } from "./mediaFiles";
import { storeMedia } from "./storeMedia";

export type ImportOutcome = "added" | "cancelled" | "tooLong" | "storageFull" | "unreadable";

async function importSource(
  services: Services,
  source: MediaSource,
  owner: MediaOwner,
): Promise<ImportOutcome> {
  if ((getDurationSec(source) ?? 0) > MAX_VIDEO_DURATION_SEC) {
    return "tooLong";
  }
  try {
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
