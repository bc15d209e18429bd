import { useQuery } from '@tanstack/react-query';

import { createListQuery } from '@/services/listQuery';
import { applyMutations, filterMutations } from '@/services/sync/mutation';
import type { Favorite, ItemType } from '@/types/api';

import { useAccount } from './useAccount';
import { useSyncedRecords, useUnsentMutation } from './useSyncedRecords';

export const useFavorites = () => useSyncedRecords('favorites');

/** Subscribes to one item only, so that a change renders one heart and not every heart on the screen. */
export function useFavorite(itemType: ItemType, itemId: string) {
  const { api, syncQueue } = useAccount();
  const matchesItem = (favorite: Favorite) => favorite.itemId === itemId;
  const { data: serverFavorites = [] } = useQuery({
    ...createListQuery(api, '/favorites'),
    select: (list) => list.items.filter(matchesItem),
  });
  const mutation = useUnsentMutation('favorites', itemId);
  const mutations = filterMutations('favorites', mutation ? [mutation] : []);
  const isFavorite = applyMutations('favorites', serverFavorites, mutations).length > 0;

  // Reads the sync queue rather than `isFavorite`, which is stale for a second tap before the next render.
  const toggleFavorite = () =>
    syncQueue.getRecords('favorites').some(matchesItem)
      ? syncQueue.deleteRecord('favorites', { itemType, itemId })
      : syncQueue.saveRecord('favorites', { itemType, itemId });

  return { isFavorite, toggleFavorite };
}
