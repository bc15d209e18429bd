import type { QueryClient } from '@tanstack/react-query';

import type { Session } from '@/types/api';

import type { ApiClient } from './apiClient';
import type { Refusal } from './apiError';
import { createUserStorage, type DeviceStorage, type UserStorage } from './deviceStorage';
import { createListQuery, OFFLINE_LIST_PATHS } from './listQuery';
import { openQueryCache } from './queryCache';
import type { SyncClock } from './sync/clock';
import { type MutationStore, openMutationStore } from './sync/mutationStore';
import { SyncQueue } from './sync/syncQueue';

/** Everything that belongs to one signed-in session. The next session gets new instances of all of it. */
export interface Account {
  session: Session;
  api: ApiClient;
  queryClient: QueryClient;
  mutations: MutationStore;
  syncQueue: SyncQueue;
  /** For feature state, such as chat drafts. It is erased when the session ends. */
  storage: UserStorage;
  /** Sends unsent edits and refetches the offline lists and every query on screen. Never rejects. */
  refresh: () => Promise<void>;
  close: () => void;
}

interface AccountDependencies {
  session: Session;
  api: ApiClient;
  deviceStorage: DeviceStorage;
  clock: SyncClock;
  onRefusal: (refusal: Refusal) => void;
}

/** Reads device storage only, so it never waits for the network. */
export async function openAccount({
  session,
  api,
  deviceStorage,
  clock,
  onRefusal,
}: AccountDependencies): Promise<Account> {
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const userId = session.user.id;
  const [cache, mutations] = await Promise.all([
    openQueryCache(createUserStorage(deviceStorage, userId, 'cache', closeSignal)),
    openMutationStore(createUserStorage(deviceStorage, userId, 'queue', closeSignal)),
  ]);
  const { queryClient } = cache;
  const syncQueue = new SyncQueue({ api, cache, mutations, clock, closeSignal, onRefusal });

  return {
    session,
    api,
    queryClient,
    mutations,
    syncQueue,
    storage: createUserStorage(deviceStorage, userId, 'state', closeSignal),

    async refresh() {
      await Promise.all([
        syncQueue.flush(),
        queryClient.invalidateQueries({}, { cancelRefetch: false }),
        ...OFFLINE_LIST_PATHS.map((path) => queryClient.prefetchQuery(createListQuery(api, path))),
      ]);
    },

    close() {
      closeController.abort();
      void queryClient.cancelQueries();
    },
  };
}
