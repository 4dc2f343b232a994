import type { UseQueryResult } from "@tanstack/react-query";

import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import type { MediaUsage } from "@/types/repositories/media";

export function useMediaUsage(): UseQueryResult<MediaUsage> {
  return useRepositoryQuery(["mediaUsage"], ({ media }) => media.getUsage());
}
