import type { UseQueryResult } from "@tanstack/react-query";

import type { MediaUsage } from "@/types/repositories/media";

import { useRepositoryQuery } from "./useRepositoryQuery";

export function useMediaUsage(): UseQueryResult<MediaUsage> {
  return useRepositoryQuery(["mediaUsage"], ({ media }) => media.getUsage());
}
