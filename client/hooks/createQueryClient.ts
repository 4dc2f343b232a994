import { MutationCache, QueryClient } from "@tanstack/react-query";

/** Prefix of every query key whose data is refreshed after a write. */
export const LIVE_QUERY_KEY = "live";

/** Refetches the queries of the focused screen; other screens refetch when they regain focus. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [LIVE_QUERY_KEY] };
  // invalidateQueries alone keeps a first fetch that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => void refreshQueries(queryClient) }),
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return queryClient;
}
