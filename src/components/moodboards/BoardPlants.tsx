import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PetWarning } from '@/components/plants/PetWarning';
import { PictureTile } from '@/components/ui/PictureTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MAX_FONT_SCALE } from '@/config/theme';
import type { Plant } from '@/types/api';

// At the default text size, three tiles fill a 393-point screen.
const TILE_WIDTH = 112;

export function BoardPlants({ plants }: { plants: readonly Plant[] }) {
  const { t } = useTranslation();
  const tileWidth = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  if (plants.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader title={t('moodboards.plants')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="grow gap-2 px-5"
      >
        {plants.map((plant) => (
          <View key={plant.id} className="grow" style={{ width: tileWidth }}>
            <PictureTile
              size="small"
              source={plant.thumbnailUrl}
              fit="cutout"
              title={plant.name}
              caption={plant.archived ? t('common.noLongerListed') : undefined}
              onPress={() => router.navigate(`/plants/${plant.id}`)}
              className="grow"
              pictureClassName={plant.archived ? 'h-[88px] opacity-50' : 'h-[88px]'}
            />
          </View>
        ))}
      </ScrollView>
      <PetWarning plants={plants} />
    </View>
  );
}
