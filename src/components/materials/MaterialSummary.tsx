import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { suitsClimate } from '@/domain/materials';
import { useUser } from '@/hooks/useUser';
import type { Material } from '@/types/api';
import { formatPriceRange } from '@/utils/formatNumber';

import { CarbonComparison } from './CarbonComparison';

export function MaterialSummary({ material }: { material: Material }) {
  const { t } = useTranslation();
  const { climateZone } = useUser();
  return (
    <>
      <View className="gap-0.5">
        <Text variant="overline" tone="muted">
          {t(`enums.category.${material.category}`)}
        </Text>
        <Text role="heading" variant="headline">
          {material.name}
        </Text>
        <Text variant="title">
          {formatPriceRange(material.priceMinInr, material.priceMaxInr)}{' '}
          <Text variant="caption" tone="muted">
            {t('materials.perUnitBeforeLabour', { unit: t(`enums.unit.${material.unit}`) })}
          </Text>
        </Text>
      </View>
      {material.archived && <Notice tone="amber" icon="archive" message={t('materials.archived')} />}
      <CarbonComparison material={material} />
      <View className="flex-row flex-wrap gap-2">
        <Badge
          icon="cloud-outline"
          label={t('materials.voc', { level: t(`enums.vocLevel.${material.vocLevel}`) })}
        />
        {suitsClimate(material, climateZone) ? (
          <Badge tone="green" icon="checkmark" label={t('materials.suitsClimate')} />
        ) : (
          <Badge tone="amber" icon="alert-circle" label={t('materials.unsuitedToClimate')} />
        )}
        {material.conventional && <Badge label={t('materials.conventional')} />}
      </View>
    </>
  );
}
