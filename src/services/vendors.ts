import { infiniteQueryOptions, type QueryClient, queryOptions } from '@tanstack/react-query';

import type { MaterialCategory, Vendor } from '@/types/api';

import type { ApiClient } from './apiClient';
import { CURSOR_PAGING, findListedItem } from './pagedQuery';

const VENDOR_LISTS_KEY = ['/vendors', 'lists'];

/** A city's vendors that have any of `categories`, or all of them when `categories` is empty. */
export function createVendorListQuery(api: ApiClient, city: string, categories: readonly MaterialCategory[]) {
  const category = categories.join(',') || undefined;
  return infiniteQueryOptions({
    queryKey: [...VENDOR_LISTS_KEY, { city, category }],
    queryFn: ({ pageParam: cursor }) =>
      api.sendRequest('get', '/vendors', { query: { city, category, cursor } }),
    ...CURSOR_PAGING,
    staleTime: 0,
  });
}

export function createVendorQuery(api: ApiClient, queryClient: QueryClient, id: string) {
  return queryOptions({
    queryKey: ['/vendors', 'details', id],
    queryFn: () => api.sendRequest('get', '/vendors/{id}', { path: { id } }),
    initialData: () => findListedItem<Vendor>(queryClient, VENDOR_LISTS_KEY, id),
    staleTime: 0,
    // Each opening starts from the list, which may be newer than the previous opening.
    gcTime: 0,
  });
}
