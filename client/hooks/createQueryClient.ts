import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "@/lib/errors";

/** Prefix of every query key whose data is refreshed after a write. */
export const LIVE_QUERY_KEY = "live";
export const SERVICES_QUERY_KEY = "services";

/** Refetches the queries of the focused screen; other screens refetch when they regain focus. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [LIVE_QUERY_KEY] };
  // invalidateQueries alone keeps a first fetch that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Refetches what a write invalidated while the now focused screen was hidden. */
export function refetchStaleQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      queryKey: [LIVE_QUERY_KEY],
      type: "active",
      predicate: (query) => query.isStaleByTime(Infinity),
    },
    { cancelRefetch: false },
  );
}

/** The launch check reads few pages, so a later query can be the first to detect corruption. */
function failStartupIfCorrupt(queryClient: QueryClient, error: Error): void {
  if (hasErrorCode(error, "databaseCorrupt")) {
    const servicesQuery = queryClient.getQueryCache().find({ queryKey: [SERVICES_QUERY_KEY] });
    servicesQuery?.setState({ status: "error", error, data: undefined });
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => failStartupIfCorrupt(queryClient, error) }),
    mutationCache: new MutationCache({ onSettled: () => void refreshQueries(queryClient) }),
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return queryClient;
}
