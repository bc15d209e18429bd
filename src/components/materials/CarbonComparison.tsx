import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { findConventionalReference, getCarbonPerSqft } from '@/domain/materials';
import { useMaterials } from '@/hooks/useCatalog';
import type { Material } from '@/types/api';
import { formatNumber } from '@/utils/formatNumber';

import { CarbonBadge } from './CarbonBadge';

const MIN_BAR_PERCENT = 4;

export function CarbonComparison({ material }: { material: Material }) {
  const { t } = useTranslation();
  const reference = findConventionalReference(material, useMaterials().data ?? []);
  const bars = [
    { label: t('materials.thisMaterial'), carbonKg: getCarbonPerSqft(material), color: 'bg-success' },
    ...(reference
      ? [{ label: reference.name, carbonKg: getCarbonPerSqft(reference), color: 'bg-muted/40' }]
      : []),
  ];
  const maxCarbonKg = Math.max(...bars.map((bar) => bar.carbonKg));

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <CarbonBadge score={material.carbonScore} />
        <Text variant="caption" tone="secondary">
          {t('materials.carbonUnit')}
        </Text>
      </View>
      {bars.map(({ label, carbonKg, color }) => (
        <View key={label} accessible className="flex-row items-center gap-2.5">
          <Text variant="caption" tone="secondary" className="w-[34%]">
            {label}
          </Text>
          <View className="flex-1">
            <View
              className={clsx('h-2 rounded-full', color)}
              style={{ width: `${Math.max(MIN_BAR_PERCENT, (100 * carbonKg) / maxCarbonKg || 0)}%` }}
            />
          </View>
          <Text variant="caption" weight="semibold" className="min-w-10 text-right">
            {formatNumber(carbonKg, maxCarbonKg < 0.2 ? 3 : 2)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
