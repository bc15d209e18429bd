import { queryOptions } from '@tanstack/react-query';

import type { ApiClient, CachedList, ListItem, ListPath } from './apiClient';

/** The lists that the device keeps whole, so that they work offline. */
export const OFFLINE_LIST_PATHS: readonly ListPath[] = [
  '/cities',
  '/materials',
  '/plants',
  '/styles',
  '/favorites',
  '/airkits',
  '/estimates',
  '/moodboards',
];

export function createListQuery<P extends ListPath>(api: ApiClient, path: P) {
  return queryOptions({
    queryKey: [path],
    queryFn: ({ client, queryKey }) =>
      api.fetchList(path, client.getQueryData<CachedList<ListItem<P>>>(queryKey)),
    meta: { persist: true },
  });
}
