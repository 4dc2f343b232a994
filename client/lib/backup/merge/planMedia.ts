import type { Media } from "@/types/entities";

import { getMediaFile } from "../getMediaFile";
import { indexById } from "../snapshot";
import {
  followIncident,
  resolveOwner,
  shouldAddAttachment,
  type StoredIncidents,
} from "./attachments";
import { countOutcome, getLocalPath, type MergeContext } from "./context";

/** Null when the file is unavailable. A missing thumbnail alone does not exclude the media. */
function mapToLocalPaths(context: MergeContext, media: Media): Media | null {
  const fileUri = getLocalPath(context, media.fileUri);
  const thumbUri = getLocalPath(context, media.thumbUri);
  return fileUri === null ? null : { ...media, fileUri, thumbUri };
}

/** Media is never edited and moves only with its incident, so its revisions are not compared. */
export async function planMedia(
  context: MergeContext,
  incidents: StoredIncidents,
): Promise<Media[]> {
  const localMedia = indexById(context.local.media);
  const changes: Media[] = [];

  await context.iterateRows(context.incoming.media, (media) => {
    const local = localMedia.get(media.id);
    const incoming = mapToLocalPaths(context, media);
    if (local) {
      // `localPaths` has the file of stored media only when the local file is missing.
      countOutcome(context, "media", incoming ? "updated" : "unchanged");
      if (incoming) {
        changes.push({ ...followIncident(local, incidents), ...getMediaFile(incoming) });
      }
    } else if (!incoming) {
      if (context.manifest.hasMedia) {
        context.summary.missingMedia.push(media);
      }
    } else if (shouldAddAttachment(context, "media", media)) {
      countOutcome(context, "media", "new");
      changes.push({ ...incoming, ...resolveOwner(context, incidents, media) });
    }
  });
  return changes;
}
