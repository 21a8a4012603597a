import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryFilters,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';

import { queryClient } from './queryClient';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Result> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Result>;
  enabled?: boolean;
  meta?: { persist: boolean };
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The same list as TanStack options, to prefetch it or to read a page's other fields. */
export function toInfiniteQueryOptions<Result extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<Result>) {
  return infiniteQueryOptions({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}

/** A keyset-paginated list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Page<Item>>) {
  const query = useInfiniteQuery({
    ...toInfiniteQueryOptions(options),
    select: flattenPages<Item>,
  });

  async function loadMore() {
    // A list reports its end again when its footer changes, which would repeat a failure forever.
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // Cancelling a refetch would leave the loaded pages stale, yet marked as fresh.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadMore };
}

/** The cached items of all lists that match `filters`. */
export function getPagedItems<Item>(filters: QueryFilters): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>(filters)
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Applies `update` to each cached page of the lists whose key starts with `queryKey`. */
export function updatePagedItems<Item>(
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
      },
  );
}
