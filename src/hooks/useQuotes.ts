import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/services/apiError';
import { selectPagedItems } from '@/services/pagedQuery';
import {
  createInboxListQuery,
  createInboxRequestQuery,
  createQuoteRequestListQuery,
  createQuoteRequestQuery,
  invalidateQuotes,
  storeNewQuoteRequest,
  storeQuoteState,
} from '@/services/quotes';
import type { InboxRequest, QuoteCreation, QuoteStatus, QuoteUpdate } from '@/types/api';

import { useAccount } from './useAccount';
import { useIsOffline } from './useIsOffline';
import { USER_QUERY_KEY } from './useUser';

export function useQuoteRequests() {
  return useInfiniteQuery({ ...createQuoteRequestListQuery(useAccount().api), select: selectPagedItems });
}

export function useQuoteRequest(id: string) {
  const { api, queryClient } = useAccount();
  return useQuery(createQuoteRequestQuery(api, queryClient, id));
}

export function useInboxRequests(vendorId: string, statuses: readonly QuoteStatus[]) {
  const { api, queryClient } = useAccount();
  const query = useInfiniteQuery({
    ...createInboxListQuery(api, vendorId, statuses),
    select: selectPagedItems,
  });
  // A 403 means that a curator has unlinked the listing, so the cached `vendorId` is out of date.
  const isForbidden = query.error instanceof ApiError && query.error.status === 403;
  useEffect(() => {
    if (isForbidden) void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
  }, [isForbidden, queryClient]);
  return query;
}

export function useInboxRequest(id: string) {
  const { api, queryClient } = useAccount();
  return useQuery(createInboxRequestQuery(api, queryClient, id));
}

export function useCreateQuoteRequest() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: QuoteCreation) => api.sendRequest('post', '/quotes', { body }),
    onSuccess: (request) => storeNewQuoteRequest(queryClient, request),
    onSettled: () => void invalidateQuotes(queryClient),
  });
}

/** Changes a request's status. A refusal usually means that the other party changed it first, so that refetches too. */
export function useUpdateQuote(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (body: QuoteUpdate) => api.sendRequest('patch', '/quotes/{id}', { path: { id }, body }),
    onSuccess: (state) => storeQuoteState(queryClient, state),
    onSettled: () => void invalidateQuotes(queryClient),
  });
}

/** Marks a sent request as viewed. A failure needs no message: it stays new, and the next opening tries again. */
export function useMarkViewed({ id, status }: InboxRequest): void {
  const { api, queryClient } = useAccount();
  const isOffline = useIsOffline();
  // The response is not stored: it could arrive after that of a reply, and would undo it.
  const { mutate: markViewed } = useMutation({
    mutationFn: (id: string) =>
      api.sendRequest('patch', '/quotes/{id}', { path: { id }, body: { status: 'viewed' } }),
    onSuccess: () => void invalidateQuotes(queryClient),
  });
  useEffect(() => {
    if (status === 'sent' && !isOffline) markViewed(id);
  }, [id, status, isOffline, markViewed]);
}
