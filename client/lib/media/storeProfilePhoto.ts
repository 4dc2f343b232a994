import { createId } from "@/lib/createId";
import type { Services } from "@/types/services";

import { writeImage, writeQueuedFiles } from "./mediaFiles";

const PROFILE_PHOTO_MAX_SIDE_PX = 512;

/**
 * Returns the document-relative path of a resized copy of `sourceUri`. The path stays queued for
 * deletion until `saveIndividual` references it.
 */
export async function storeProfilePhoto(services: Services, sourceUri: string): Promise<string> {
  const path = `media/${createId()}-profile.jpg`;
  await writeQueuedFiles(services, [path], () =>
    writeImage(services.adapters, sourceUri, path, PROFILE_PHOTO_MAX_SIDE_PX),
  );
  return path;
}
