import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Repositories } from "@/types/repositories";

import { LIVE_QUERY_KEY } from "./createQueryClient";
import { useFetchCondition } from "./useFetchCondition";

interface RepositoryQueryOptions {
  isEnabled?: boolean;
  /** Returns the previous key's data while a changed key loads. */
  shouldKeepPreviousData?: boolean;
  shouldRefetchWhileHidden?: boolean;
}

/**
 * Reads from the database and refetches after every write, by default only while the screen is focused.
 * `queryKey` must contain every value that `readData` depends on.
 */
export function useRepositoryQuery<Data>(
  queryKey: QueryKey,
  readData: (repositories: Repositories) => Promise<Data>,
  {
    isEnabled = true,
    shouldKeepPreviousData = false,
    shouldRefetchWhileHidden = false,
  }: RepositoryQueryOptions = {},
): UseQueryResult<Data> {
  const { repositories } = useServices();
  const shouldFetch = useFetchCondition();
  return useQuery({
    queryKey: [LIVE_QUERY_KEY, ...queryKey],
    queryFn: () => readData(repositories),
    enabled: isEnabled && (shouldRefetchWhileHidden || shouldFetch),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}
