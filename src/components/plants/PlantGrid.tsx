import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/useAccount';
import type { Plant } from '@/types/api';

import { PlantCard } from './PlantCard';

const getPlantId = (plant: Plant) => plant.id;
const renderPlant = ({ item }: { item: Plant }) => <PlantCard plant={item} />;

interface PlantGridProps {
  plants: Plant[];
  /** The grid returns to its top when this changes. */
  queryKey: string;
}

export const PlantGrid = memo(function PlantGrid({ plants, queryKey }: PlantGridProps) {
  const { t } = useTranslation();
  const { refresh } = useAccount();

  return (
    <ScreenList
      scrollResetKey={queryKey}
      numColumns={2}
      data={plants}
      keyExtractor={getPlantId}
      renderItem={renderPlant}
      // The cards have their own margin: the last cell gets no separator, so its card would be taller.
      ItemSeparatorComponent={null}
      onRefresh={refresh}
      ListHeaderComponent={
        <View className="-mt-1 flex-row items-center justify-between gap-3 px-[5px]">
          <Text variant="caption" tone="muted" aria-live="polite">
            {t('plants.count', { count: plants.length })}
          </Text>
          <TextButton
            icon="leaf-outline"
            label={t('airKits.mine')}
            onPress={() => router.navigate('/air-kits')}
          />
        </View>
      }
    />
  );
});
