import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The paging options of an infinite query over a list with `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
};

export function selectPagedItems<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The item as the most recently fetched list under `queryKey` holds it. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  const getUpdatedAt = (listKey: QueryKey) => queryClient.getQueryState(listKey)?.dataUpdatedAt ?? 0;
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .sort(([firstKey], [secondKey]) => getUpdatedAt(secondKey) - getUpdatedAt(firstKey))
    .flatMap(([, list]) => (list ? selectPagedItems(list) : []))
    .find((item) => item.id === id);
}
