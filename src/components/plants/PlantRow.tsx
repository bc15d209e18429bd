import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { Plant } from '@/types/api';

import { describePlant } from './describePlant';
import { PetSafetyBadge } from './PetSafetyBadge';

interface PlantRowProps {
  plant: Plant;
  /** Badges shown after the plant's own. */
  children?: ReactNode;
}

export function PlantRow({ plant, children }: PlantRowProps) {
  const { t } = useTranslation();
  return (
    <View>
      <PressableCard
        onPress={() => router.navigate(`/plants/${plant.id}`)}
        className="flex-row gap-3 p-[5px]"
      >
        <View className="min-h-[88px] w-[88px] rounded-[15px] bg-fill p-1.5">
          <Picture source={plant.thumbnailUrl} fit="cutout" className="flex-1" />
        </View>
        <View className="flex-1 justify-center gap-1.5 py-1">
          <View className="gap-0.5 pr-9">
            <Text variant="label">{plant.name}</Text>
            <Text variant="caption" tone="muted">
              {describePlant(t, plant)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            <PetSafetyBadge petSafe={plant.petSafe} />
            {plant.archived && <Badge tone="amber" label={t('common.noLongerListed')} />}
            {children}
          </View>
        </View>
      </PressableCard>
      <View className="absolute right-1 top-2.5">
        <FavoriteButton itemType="plant" itemId={plant.id} itemName={plant.name} />
      </View>
    </View>
  );
}
