import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createListQuery } from '@/services/listQuery';
import { applyMutations, filterMutations, getMutationId, type Mutation } from '@/services/sync/mutation';
import type { SyncedRecords, SyncedResource } from '@/services/sync/resources';

import { useAccount } from './useAccount';

export interface SyncedRecordsResult<Item> {
  /** Newest first, with unsent edits applied. Undefined until something is known. */
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Edit records through `useAccount().syncQueue`. */
export function useSyncedRecords<R extends SyncedResource>(
  resource: R,
): SyncedRecordsResult<SyncedRecords[R]> {
  const { api, mutations, refresh } = useAccount();
  const { data: list, error } = useQuery(createListQuery(api, `/${resource}` as const));
  const serverRecords = list?.items as SyncedRecords[R][] | undefined;
  const unsentMutations = useStore(
    mutations.state,
    useShallow((state) => filterMutations(resource, Object.values(state))),
  );
  const data = useMemo(
    () =>
      serverRecords || unsentMutations.length > 0
        ? applyMutations(resource, serverRecords ?? [], unsentMutations)
        : undefined,
    [resource, serverRecords, unsentMutations],
  );
  return { data, error, refetch: refresh };
}

/** The record's unsent or refused edit. `recordKey` is its `id`, or a favorite's `itemId`. */
export function useUnsentMutation(resource: SyncedResource, recordKey: string): Mutation | undefined {
  return useStore(useAccount().mutations.state, (state) => state[getMutationId(resource, recordKey)]);
}

export function useUnsentMutationCount(): number {
  return useStore(useAccount().mutations.state, (state) => Object.keys(state).length);
}
