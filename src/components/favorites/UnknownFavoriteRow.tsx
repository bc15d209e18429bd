import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { ItemType } from '@/types/api';

import { FavoriteButton } from './FavoriteButton';

/** A favorite from another device whose item is newer than the cached catalog. */
export function UnknownFavoriteRow({ itemType, itemId }: { itemType: ItemType; itemId: string }) {
  const { t } = useTranslation();
  const name = t(`favorites.${itemType}.unknown`);
  return (
    <Card className="flex-row items-center gap-3 p-[5px]">
      <Picture source={null} className="h-[88px] w-[88px] rounded-[15px]" />
      <Text tone="muted" className="flex-1">
        {name}
      </Text>
      <FavoriteButton itemType={itemType} itemId={itemId} itemName={name} />
    </Card>
  );
}
