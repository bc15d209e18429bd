import type { ItemType } from '@/types/api';

import { useAccount } from './useAccount';
import { useSyncedRecords } from './useSyncedRecords';

export const useFavorites = () => useSyncedRecords('favorites');

export function useFavorite(itemType: ItemType, itemId: string) {
  const { syncQueue } = useAccount();
  const matchesItem = (favorite: { itemId: string }) => favorite.itemId === itemId;
  const isFavorite = useFavorites().data?.some(matchesItem) ?? false;

  // Reads the sync queue rather than `isFavorite`, which is stale for a second tap before the next render.
  const toggleFavorite = () =>
    syncQueue.getRecords('favorites').some(matchesItem)
      ? syncQueue.deleteRecord('favorites', { itemType, itemId })
      : syncQueue.saveRecord('favorites', { itemType, itemId });

  return { isFavorite, toggleFavorite };
}
