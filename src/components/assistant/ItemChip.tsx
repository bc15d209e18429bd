import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CatalogItem } from '@/hooks/useCatalogItems';
import { useUser } from '@/hooks/useUser';

import { ItemPicture } from './ItemPicture';

export function ItemChip({ item }: { item: CatalogItem }) {
  const { t } = useTranslation();
  const { hasPets } = useUser();
  const isPlant = item.itemType === 'plant';
  const isUnsafe = hasPets && isPlant && !item.petSafe;
  const warnings = [
    ...(isUnsafe ? [t('plants.keepAwayFromPets')] : []),
    ...(item.archived ? [t('common.noLongerListed')] : []),
  ];

  return (
    <Pressable
      role="button"
      aria-label={[item.name, ...warnings].join(', ')}
      onPress={() => router.navigate(isPlant ? `/plants/${item.id}` : `/materials/${item.id}`)}
      className="max-w-full py-[3px] active:opacity-70"
    >
      <View className="min-h-[38px] flex-row items-center gap-2 rounded-full border border-ink/15 bg-card py-0.5 pl-1 pr-3.5">
        <ItemPicture item={item} className="h-[30px] w-[30px] rounded-full" />
        <View className="shrink">
          <Text variant="label" weight="medium">
            {item.name}
          </Text>
          {warnings.length > 0 && (
            <View className="flex-row items-center gap-1">
              {isUnsafe && <Icon name="paw" size={11} color="warning" />}
              <Text variant="micro" tone="warning" className="shrink">
                {warnings.join(', ')}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}
