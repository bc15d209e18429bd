import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { Material } from '@/types/api';
import { formatPriceRange } from '@/utils/formatNumber';

import { CarbonBadge } from './CarbonBadge';

interface MaterialRowProps {
  material: Material;
  /** Badges shown after the material's own. */
  children?: ReactNode;
}

export const MaterialRow = memo(function MaterialRow({ material, children }: MaterialRowProps) {
  const { t } = useTranslation();
  return (
    <View>
      <PressableCard
        onPress={() => router.navigate(`/materials/${material.id}`)}
        className="flex-row gap-3 p-[5px]"
      >
        <Picture source={material.thumbnailUrl} className="min-h-[88px] w-[88px] rounded-[15px]" />
        <View className="flex-1 justify-center gap-1 py-1">
          <View className="gap-0.5 pr-9">
            <Text variant="label">{material.name}</Text>
            <Text variant="label">
              {formatPriceRange(material.priceMinInr, material.priceMaxInr)}{' '}
              <Text variant="caption" tone="muted">
                {t('materials.perUnit', { unit: t(`enums.unit.${material.unit}`) })}
              </Text>
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            <CarbonBadge score={material.carbonScore} />
            <Badge label={t('materials.voc', { level: t(`enums.vocLevel.${material.vocLevel}`) })} />
            {material.conventional && <Badge label={t('materials.conventional')} />}
            {material.archived && <Badge tone="amber" label={t('common.noLongerListed')} />}
            {children}
          </View>
        </View>
      </PressableCard>
      <View className="absolute right-1 top-2.5">
        <FavoriteButton itemType="material" itemId={material.id} itemName={material.name} variant="plain" />
      </View>
    </View>
  );
});
