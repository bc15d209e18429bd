import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query';

import type { InboxRequest, QuoteRequest, QuoteState, QuoteStatus } from '@/types/api';

import type { ApiClient } from './apiClient';
import { CURSOR_PAGING, findListedItem, type Page } from './pagedQuery';

const QUOTES_KEY = ['/quotes'];
const LISTS_KEY = [...QUOTES_KEY, 'lists'];
const REQUEST_LIST_KEY = [...LISTS_KEY, 'homeowner'];
const INBOX_LISTS_KEY = [...LISTS_KEY, 'vendor'];
const getDetailsKey = (id: string) => [...QUOTES_KEY, 'details', id];

// staleTime is 0 throughout: the other party changes this data, and the socket may be down.
// A detail's gcTime is 0, so that each opening starts from the list, which may be newer than the previous opening.

export function createQuoteCountsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [...QUOTES_KEY, 'counts'],
    queryFn: () => api.sendRequest('get', '/quotes/counts'),
    staleTime: 0,
    meta: { persist: true },
  });
}

export function createQuoteRequestListQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: REQUEST_LIST_KEY,
    queryFn: ({ pageParam: cursor }) => api.sendRequest('get', '/quotes', { query: { cursor } }),
    ...CURSOR_PAGING,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function createQuoteRequestQuery(api: ApiClient, queryClient: QueryClient, id: string) {
  return queryOptions({
    queryKey: [...getDetailsKey(id), 'homeowner'],
    queryFn: () => api.sendRequest('get', '/quotes/{id}', { path: { id } }),
    initialData: () => findListedItem<QuoteRequest>(queryClient, REQUEST_LIST_KEY, id),
    staleTime: 0,
    gcTime: 0,
  });
}

/** The listing's requests with any of `statuses`, or all of them when `statuses` is empty. */
export function createInboxListQuery(api: ApiClient, vendorId: string, statuses: readonly QuoteStatus[]) {
  const status = statuses.join(',') || undefined;
  return infiniteQueryOptions({
    queryKey: [...INBOX_LISTS_KEY, vendorId, { status }],
    queryFn: ({ pageParam: cursor }) =>
      api.sendRequest('get', '/quotes/inbox', { query: { status, cursor } }),
    ...CURSOR_PAGING,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function createInboxRequestQuery(api: ApiClient, queryClient: QueryClient, id: string) {
  return queryOptions({
    queryKey: [...getDetailsKey(id), 'vendor'],
    queryFn: () => api.sendRequest('get', '/quotes/inbox/{id}', { path: { id } }),
    initialData: () => findListedItem<InboxRequest>(queryClient, INBOX_LISTS_KEY, id),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Refetches the lists, details and counts that are on screen, and marks the others stale. */
export async function invalidateQuotes(queryClient: QueryClient): Promise<void> {
  // Invalidation alone reuses a query's first fetch, which may have read the data before the change.
  await queryClient.cancelQueries({ queryKey: QUOTES_KEY });
  await queryClient.invalidateQueries({ queryKey: QUOTES_KEY });
}

/** Writes a confirmed change into every cached copy of the request, so that it shows even if the refetch fails. */
export function storeQuoteState(queryClient: QueryClient, state: QuoteState): void {
  const mergeState = (request: QuoteState) => (request.id === state.id ? { ...request, ...state } : request);
  queryClient.setQueriesData<QuoteState>(
    { queryKey: getDetailsKey(state.id) },
    (request) => request && mergeState(request),
  );
  queryClient.setQueriesData<InfiniteData<Page<QuoteState>>>(
    { queryKey: LISTS_KEY },
    (list) =>
      list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(mergeState) })) },
  );
}

/** Puts a confirmed new request at the top of the cached list. */
export function storeNewQuoteRequest(queryClient: QueryClient, request: QuoteRequest): void {
  if (findListedItem(queryClient, REQUEST_LIST_KEY, request.id)) return;
  queryClient.setQueryData<InfiniteData<Page<QuoteRequest>>>(
    REQUEST_LIST_KEY,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) =>
          index === 0 ? { ...page, items: [request, ...page.items] } : page,
        ),
      },
  );
}
