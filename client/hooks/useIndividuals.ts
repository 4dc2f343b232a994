import type { QueryClient, UseQueryResult } from "@tanstack/react-query";

import type { Repositories } from "@/types/repositories";
import type { IndividualListItem } from "@/types/repositories/individuals";

import { LIVE_QUERY_KEY } from "./createQueryClient";
import { useRepositoryQuery } from "./useRepositoryQuery";

const QUERY_KEY = "individuals";

export function prefetchIndividuals(
  queryClient: QueryClient,
  { individuals }: Repositories,
): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: [LIVE_QUERY_KEY, QUERY_KEY],
    queryFn: () => individuals.listIndividuals(),
  });
}

export function useIndividuals(): UseQueryResult<IndividualListItem[]> {
  return useRepositoryQuery([QUERY_KEY], ({ individuals }) => individuals.listIndividuals());
}

/** Reads from the list that the home screen has cached. Undefined while loading or once deleted. */
export function useIndividual(individualId: string): IndividualListItem | undefined {
  return useIndividuals().data?.find(({ id }) => id === individualId);
}
