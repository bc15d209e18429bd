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

type PlantPair = [Plant, Plant | undefined];

// Each list item is a row: with FlashList's `numColumns`, a row's cards keep unequal heights after a filter.
function splitIntoPairs(plants: Plant[]): PlantPair[] {
  return plants.flatMap((plant, index): PlantPair[] => (index % 2 === 0 ? [[plant, plants[index + 1]]] : []));
}

function renderPair({ item: [first, second] }: { item: PlantPair }) {
  return (
    <View className="flex-row gap-2.5">
      <PlantCard plant={first} />
      {second ? <PlantCard plant={second} /> : <View className="flex-1" />}
    </View>
  );
}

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
      data={splitIntoPairs(plants)}
      renderItem={renderPair}
      onRefresh={refresh}
      ListHeaderComponent={
        <View className="-mt-1 flex-row items-center justify-between gap-3">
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
