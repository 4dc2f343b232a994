import type { QueryClient, UseQueryResult } from "@tanstack/react-query";

import type { Media } from "@/types/entities";
import type { AttachmentFilter } from "@/types/repositories/media";

import { LIVE_QUERY_KEY } from "./createQueryClient";
import { useRepositoryQuery } from "./useRepositoryQuery";

const QUERY_KEY = "attachedMedia";
const ALL_ROWS = { offset: 0, limit: 2 ** 31 - 1 };

/** Every photo and video of an incident, a draft or both, newest first. */
export function useAttachedMedia(filter: AttachmentFilter): UseQueryResult<Media[]> {
  return useRepositoryQuery([QUERY_KEY, filter], ({ media }) => media.listMedia(filter, ALL_ROWS), {
    shouldRefetchWhileHidden: true,
  });
}

/** Resolves once an editor beneath the current screen has the stored rows. */
export function refetchAttachedMedia(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ queryKey: [LIVE_QUERY_KEY, QUERY_KEY] });
}
