import type { UseQueryResult } from "@tanstack/react-query";

import type { Media } from "@/types/entities";
import type { AttachmentFilter } from "@/types/repositories/media";

import { useRepositoryQuery } from "./useRepositoryQuery";

const ALL_ROWS = { offset: 0, limit: 2 ** 31 - 1 };

/** Every photo and video of an incident, a draft or both, newest first. */
export function useAttachedMedia(filter: AttachmentFilter): UseQueryResult<Media[]> {
  return useRepositoryQuery(["attachedMedia", filter], ({ media }) =>
    media.listMedia(filter, ALL_ROWS),
  );
}
