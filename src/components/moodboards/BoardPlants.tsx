import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PetWarning } from '@/components/plants/PetWarning';
import { PictureTile } from '@/components/ui/PictureTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Plant } from '@/types/api';

export function BoardPlants({ plants }: { plants: readonly Plant[] }) {
  const { t } = useTranslation();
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
          <PictureTile
            key={plant.id}
            size="small"
            source={plant.thumbnailUrl}
            fit="cutout"
            title={plant.name}
            caption={plant.archived ? t('common.noLongerListed') : undefined}
            onPress={() => router.push(`/plants/${plant.id}`)}
            className="w-[112px] grow"
            pictureClassName={plant.archived ? 'h-[88px] opacity-50' : 'h-[88px]'}
          />
        ))}
      </ScrollView>
      <PetWarning plants={plants} />
    </View>
  );
}
