import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
} from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { PageRequest } from "@/types/pagination";
import type { Repositories } from "@/types/repositories";

import { LIVE_QUERY_KEY } from "./createQueryClient";
import { useFetchCondition } from "./useFetchCondition";

const PAGE_SIZE = 60;

export interface PagedQuery<Item> {
  /** The items of every loaded page. */
  data: Item[] | undefined;
  isError: boolean;
  /** True while `data` belongs to the previous `queryKey`. */
  isPlaceholderData: boolean;
  refetch: () => void;
  loadNextPage: () => void;
}

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

/** The paged counterpart of `useRepositoryQuery`. `PagedList` renders its result. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (repositories: Repositories, page: PageRequest) => Promise<Item[]>,
): PagedQuery<Item> {
  const { repositories } = useServices();
  const { data, isError, isPlaceholderData, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [LIVE_QUERY_KEY, ...queryKey],
      queryFn: ({ pageParam }) => readPage(repositories, { offset: pageParam, limit: PAGE_SIZE }),
      initialPageParam: 0,
      getNextPageParam: (lastPage, _, offset) =>
        lastPage.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
      select: flattenPages<Item>,
      placeholderData: keepPreviousData,
      enabled: useFetchCondition(),
    });

  return {
    data,
    isError,
    isPlaceholderData,
    refetch,
    loadNextPage: () => {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
