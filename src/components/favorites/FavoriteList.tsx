import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { pictures } from '@/config/pictures';
import { indexById } from '@/domain/indexById';
import { useFavorites } from '@/hooks/useFavorites';
import type { ItemType } from '@/types/api';

import { UnknownFavoriteRow } from './UnknownFavoriteRow';

const EMPTY_PROMPTS = {
  material: { picture: pictures.materials, pictureFit: 'cover', catalogPath: '/materials' },
  plant: { picture: pictures.peaceLily, pictureFit: 'cutout', catalogPath: '/plants' },
} as const;

interface FavoriteListProps<Item> {
  itemType: ItemType;
  catalogQuery: { data: Item[] | undefined; error: Error | null; refetch: () => unknown };
  renderRow: (item: Item, syncBadge: ReactNode) => ReactNode;
}

export function FavoriteList<Item extends { id: string }>({
  itemType,
  catalogQuery,
  renderRow,
}: FavoriteListProps<Item>) {
  const { t } = useTranslation();
  const favoritesQuery = useFavorites();
  const favorites = favoritesQuery.data?.filter((favorite) => favorite.itemType === itemType);
  if (!favorites) return <QueryFallback query={favoritesQuery} />;
  if (favorites.length === 0) {
    const { catalogPath, ...pictureProps } = EMPTY_PROMPTS[itemType];
    return (
      <EmptyState
        {...pictureProps}
        title={t(`favorites.${itemType}.emptyTitle`)}
        message={t(`favorites.${itemType}.emptyMessage`)}
        action={{
          label: t(`favorites.${itemType}.browse`),
          icon: 'search',
          onPress: () => router.navigate(catalogPath),
        }}
      />
    );
  }
  if (!catalogQuery.data) return <QueryFallback query={catalogQuery} />;

  const itemsById = indexById(catalogQuery.data);
  return (
    <ScreenList
      data={favorites}
      keyExtractor={(favorite) => favorite.itemId}
      onRefresh={favoritesQuery.refetch}
      renderItem={({ item: { itemId } }) => {
        const item = itemsById.get(itemId);
        const syncBadge = <SyncBadge resource="favorites" recordKey={itemId} />;
        return (
          <View className="gap-1.5">
            {item ? renderRow(item, syncBadge) : <UnknownFavoriteRow itemType={itemType} itemId={itemId} />}
            <RefusalNotice key={itemId} resource="favorites" recordKey={itemId} />
          </View>
        );
      }}
    />
  );
}
