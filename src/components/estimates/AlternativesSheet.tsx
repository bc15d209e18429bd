import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { PressableCard } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Alternative } from '@/domain/alternatives';
import type { LineSnapshot } from '@/domain/estimate';
import { playSelectionHaptic } from '@/services/haptics';
import type { Material } from '@/types/api';
import { formatRupees } from '@/utils/formatNumber';
import { formatCarbon } from '@/utils/formatQuantity';

interface AlternativesSheetProps {
  line: LineSnapshot;
  alternatives: readonly Alternative[];
  onSelect: (material: Material) => void;
  onClose: () => void;
}

function formatPriceDifference(t: TFunction, differenceInr: number): string {
  if (differenceInr === 0) return t('estimates.alternatives.samePrice');
  const amount = formatRupees(Math.abs(differenceInr));
  return t(differenceInr < 0 ? 'estimates.alternatives.cheaper' : 'estimates.alternatives.dearer', {
    amount,
  });
}

export function AlternativesSheet({ line, alternatives, onSelect, onClose }: AlternativesSheetProps) {
  const { t } = useTranslation();
  const [selectedMaterial, setSelectedMaterial] = useState(alternatives[0]?.material);

  function confirmSelection(): void {
    onClose();
    if (selectedMaterial) onSelect(selectedMaterial);
  }

  return (
    <Sheet
      title={t(`estimates.alternatives.title.${line.surface}`)}
      subtitle={t('estimates.alternatives.subtitle', { name: line.materialName })}
      footer={<Button label={t(`estimates.alternatives.use.${line.surface}`)} onPress={confirmSelection} />}
      onClose={onClose}
    >
      <View role="radiogroup" className="gap-2.5">
        {alternatives.map(({ material, savedCarbonKg, priceDifferenceInr }) => (
          <PressableCard
            key={material.id}
            selected={material === selectedMaterial}
            onPress={() => {
              playSelectionHaptic();
              setSelectedMaterial(material);
            }}
            className="flex-row gap-3 p-[5px]"
          >
            <Picture source={material.thumbnailUrl} className="min-h-[72px] w-[72px] rounded-[15px]" />
            <View className="flex-1 justify-center gap-1.5 py-1">
              <Text variant="label">{material.name}</Text>
              <View className="flex-row flex-wrap gap-1.5">
                <Badge tone="green" icon="leaf" label={`−${formatCarbon(savedCarbonKg)}`} />
                <Badge label={formatPriceDifference(t, priceDifferenceInr)} />
              </View>
            </View>
          </PressableCard>
        ))}
      </View>
    </Sheet>
  );
}
