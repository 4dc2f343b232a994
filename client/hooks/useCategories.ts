import type { UseQueryResult } from "@tanstack/react-query";

import type { Category } from "@/types/entities";

import { useRepositoryQuery } from "./useRepositoryQuery";

/** Every category, archived ones included. */
export function useCategories(): UseQueryResult<Category[]> {
  return useRepositoryQuery(["categories"], ({ categories }) => categories.listCategories());
}

/** Labels by category ID. Empty while loading. */
export function useCategoryLabels(): ReadonlyMap<string, string> {
  const { data: categories } = useCategories();
  return new Map(categories?.map(({ id, label }) => [id, label]));
}
