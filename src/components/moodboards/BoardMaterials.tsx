import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PictureTile } from '@/components/ui/PictureTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Material } from '@/types/api';

import { TwoColumnGrid } from './TwoColumnGrid';

export function BoardMaterials({ materials }: { materials: readonly Material[] }) {
  const { t } = useTranslation();
  if (materials.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeader title={t('moodboards.materials')} />
      <TwoColumnGrid>
        {materials.map((material) => (
          <PictureTile
            key={material.id}
            size="small"
            source={material.thumbnailUrl}
            title={material.name}
            caption={
              material.archived ? t('common.noLongerListed') : t(`enums.category.${material.category}`)
            }
            onPress={() => router.navigate(`/materials/${material.id}`)}
            className="grow"
            pictureClassName={material.archived ? 'h-[84px] opacity-50' : 'h-[84px]'}
          />
        ))}
      </TwoColumnGrid>
    </View>
  );
}
