import type { UseQueryResult } from "@tanstack/react-query";

import type { IndividualListItem } from "@/types/repositories/individuals";

import { useRepositoryQuery } from "./useRepositoryQuery";

export function useIndividuals(): UseQueryResult<IndividualListItem[]> {
  return useRepositoryQuery(["individuals"], ({ individuals }) => individuals.listIndividuals());
}

/** Reads from the list that the home screen has cached. Undefined while loading or once deleted. */
export function useIndividual(individualId: string): IndividualListItem | undefined {
  return useIndividuals().data?.find(({ id }) => id === individualId);
}
