import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

type CursorPage<Item> = { next_cursor: string | null; results: Item[] };

const FIRST_PAGE_CURSOR = "";

/** Reads a cursor-paginated route. `data` holds the items of every page loaded so far. */
export function useCursorQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<CursorPage<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam === FIRST_PAGE_CURSOR ? undefined : pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}
