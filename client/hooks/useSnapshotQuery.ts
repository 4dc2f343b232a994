import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Repositories } from "@/types/repositories";

/** Reads once per mount, never from a cache. Editors use it for their initial form values. */
export function useSnapshotQuery<Data>(
  readData: (repositories: Repositories) => Promise<Data>,
): UseQueryResult<Data> {
  const { repositories } = useServices();
  const mountId = useId();
  return useQuery({
    queryKey: ["snapshot", mountId],
    queryFn: () => readData(repositories),
    gcTime: 0,
  });
}
