import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Plant } from '@/types/api';

import { CareTiles } from './CareTiles';
import { LIGHT_ICONS } from './lightIcons';
import { PetSafetyBadge } from './PetSafetyBadge';

export function PlantSummary({ plant }: { plant: Plant }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="max-w-full">
          <Text role="heading" variant="headline">
            {plant.name}
          </Text>
          <Text variant="caption" tone="muted" className="italic">
            {plant.botanicalName}
          </Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          <Badge label={t(`plants.careNeed.${plant.care}`)} />
          <PetSafetyBadge petSafe={plant.petSafe} />
        </View>
      </View>
      {plant.archived && <Notice tone="amber" icon="archive" message={t('plants.archived')} />}
      <CareTiles
        tiles={[
          {
            icon: LIGHT_ICONS[plant.light],
            label: t('plants.light'),
            value: t(`enums.light.${plant.light}`),
          },
          {
            icon: 'water-outline',
            label: t('plants.waterEvery'),
            value: t('plants.days', { count: plant.waterEveryDays }),
          },
          {
            icon: 'resize-outline',
            label: t('plants.growsTo'),
            value: t('plants.size', { sizeCm: plant.sizeCm }),
          },
        ]}
      />
    </>
  );
}
