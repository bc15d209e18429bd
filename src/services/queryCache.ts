import { hashKey, type InfiniteData, QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError } from './apiError';
import type { UserStorage } from './deviceStorage';

const STALE_TIME_MS = 5 * 60 * 1000;

interface PersistedQuery {
  queryKey: QueryKey;
  data: unknown;
}

export interface QueryCache {
  queryClient: QueryClient;
  /** Resolves when the query's current data is in device storage, or the write has failed. Never rejects. */
  persistQuery: (queryKey: QueryKey) => Promise<void>;
}

/** Restores a user's queries, and from then on stores those with `meta: { persist: true }`, one key each. */
export async function openQueryCache(storage: UserStorage): Promise<QueryCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // networkMode: a request fails rather than pauses while offline, so a screen can show its error state.
      queries: { networkMode: 'always', staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const storedDataByHash = new Map<string, unknown>();

  for (const { queryKey, data } of await storage.readAllJson<PersistedQuery>()) {
    storedDataByHash.set(hashKey(queryKey), queryClient.setQueryData(queryKey, data, { updatedAt: 0 }));
  }

  function persistQuery(queryKey: QueryKey): Promise<void> {
    const queryHash = hashKey(queryKey);
    const data = queryClient.getQueryData(queryKey);
    storedDataByHash.set(queryHash, data);
    // The server holds this data, and full storage must not keep confirmed mutations in the queue.
    return storage
      .setItem(queryHash, JSON.stringify({ queryKey, data: keepFirstPage(data) }))
      .catch((error) => console.warn(`Could not persist ${queryHash}`, error));
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' && storedDataByHash.delete(query.queryHash)) {
      void storage.removeItem(query.queryHash);
    }
    if (
      type === 'updated' &&
      query.meta?.persist &&
      query.state.data !== storedDataByHash.get(query.queryHash)
    ) {
      void persistQuery(query.queryKey);
    }
  });

  return { queryClient, persistQuery };
}

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.isTransient;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}
