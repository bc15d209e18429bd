import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { calculateCarbonKg, calculateLabour, type EstimateContent, type RupeeRange } from '@/domain/estimate';
import { useMaterialsById } from '@/hooks/useCatalog';
import { formatRupeeRange } from '@/utils/formatNumber';
import { formatCarbon, formatContractorRange } from '@/utils/formatQuantity';

interface BreakdownSheetProps {
  content: EstimateContent;
  onGetQuotes: () => void;
  onClose: () => void;
}

export function BreakdownSheet({ content, onGetQuotes, onClose }: BreakdownSheetProps) {
  const { t } = useTranslation();
  const materialsById = useMaterialsById();
  const { lines, totalLowInr, totalHighInr } = content;

  return (
    <Sheet
      title={t('estimates.breakdown.title')}
      footer={<Button label={t('estimates.getQuotes')} onPress={onGetQuotes} />}
      onClose={onClose}
    >
      <View>
        {lines.map((line) => (
          <BreakdownRow key={`${line.surface}/${line.materialId}`} range={line}>
            <Picture
              source={materialsById.get(line.materialId)?.thumbnailUrl}
              className="h-9 w-9 rounded-[10px]"
            />
            <View className="flex-1">
              <Text variant="caption" weight="semibold">
                {line.materialName}
              </Text>
              <Text variant="caption" tone="muted">
                {t(`enums.surface.${line.surface}`)} · {formatCarbon(calculateCarbonKg([line]))}
              </Text>
            </View>
          </BreakdownRow>
        ))}
        <BreakdownRow range={calculateLabour(lines)}>
          <Text tone="secondary" className="flex-1">
            {t('estimates.breakdown.labour')}
          </Text>
        </BreakdownRow>
        <View accessible className="pt-2.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="title">{t('estimates.total')}</Text>
            <Text variant="title">{formatRupeeRange(totalLowInr, totalHighInr)}</Text>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" tone="muted">
              {t('estimates.breakdown.rounded')}
            </Text>
            <Text variant="caption" tone="muted">
              {formatCarbon(calculateCarbonKg(lines))}
            </Text>
          </View>
        </View>
      </View>
      <View accessible className="gap-0.5 rounded-tile bg-fill p-3.5">
        <Text variant="caption" tone="secondary">
          {t('estimates.contractor.label')}
        </Text>
        <Text variant="title">{formatContractorRange(lines)}</Text>
        <Text variant="caption" tone="secondary">
          {t('estimates.contractor.scope')}
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        {t('estimates.breakdown.note')}
      </Text>
    </Sheet>
  );
}

function BreakdownRow({ range, children }: { range: RupeeRange; children: ReactNode }) {
  return (
    <View accessible className="min-h-[54px] flex-row items-center gap-3 border-b border-line py-2.5">
      {children}
      <Text variant="caption" weight="medium" className="max-w-[45%] text-right">
        {formatRupeeRange(range.lowInr, range.highInr)}
      </Text>
    </View>
  );
}
