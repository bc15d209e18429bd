import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { Plant } from '@/types/api';

import { describePlant } from './describePlant';

export const PlantCard = memo(function PlantCard({ plant }: { plant: Plant }) {
  const { t } = useTranslation();
  const caption = describePlant(t, plant);
  return (
    <View className="flex-1">
      <PressableCard
        aria-label={[plant.name, caption, plant.petSafe && t('plants.petSafe')].filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/plants/${plant.id}`)}
        className="grow p-[5px]"
      >
        <View className="aspect-square rounded-[15px] bg-fill p-2">
          <Picture source={plant.thumbnailUrl} fit="cutout" className="flex-1" />
          {plant.petSafe && (
            <View className="absolute left-1 right-8 top-2 flex-row">
              <Badge tone="white" icon="paw" label={t('plants.petSafe')} />
            </View>
          )}
        </View>
        <Text variant="label" className="px-1.5 pt-2">
          {plant.name}
        </Text>
        <Text variant="caption" tone="muted" className="px-1.5 pb-1.5 pt-0.5">
          {caption}
        </Text>
      </PressableCard>
      <View className="absolute right-1 top-1">
        <FavoriteButton itemType="plant" itemId={plant.id} itemName={plant.name} />
      </View>
    </View>
  );
});
