import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/contexts/LocaleContext";
import {
  type InterventionResult,
  loadFactorComparisons,
  loadInterventionResults,
} from "@/lib/statistics/loadComparisons";
import type { FactorComparison } from "@/types/comparisons";

import { useRepositoryQuery } from "./useRepositoryQuery";

export function useFactorComparisons(individualId: string): UseQueryResult<FactorComparison[]> {
  const today = useToday();
  return useRepositoryQuery(["factorComparisons", individualId, today], (repositories) =>
    loadFactorComparisons(repositories, individualId, today),
  );
}

export function useInterventionResults(individualId: string): UseQueryResult<InterventionResult[]> {
  const today = useToday();
  return useRepositoryQuery(["interventionResults", individualId, today], (repositories) =>
    loadInterventionResults(repositories, individualId, today),
  );
}
