import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CarbonBadge } from '@/components/materials/CarbonBadge';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import type { Material, RoomType } from '@/types/api';
import { formatUnitRate } from '@/utils/formatQuantity';

import { getMaterialWarnings } from './materialWarnings';

interface MaterialOptionProps {
  material: Material;
  roomType: RoomType;
  /** The estimate already has this material on the picker's surface. */
  isAdded: boolean;
  onSelect: (material: Material) => void;
}

export const MaterialOption = memo(function MaterialOption({
  material,
  roomType,
  isAdded,
  onSelect,
}: MaterialOptionProps) {
  const { t } = useTranslation();
  const { climateZone } = useUser();
  return (
    <PressableCard disabled={isAdded} onPress={() => onSelect(material)} className="flex-row gap-3 p-[5px]">
      <Picture source={material.thumbnailUrl} className="min-h-[76px] w-[76px] rounded-[15px]" />
      <View className="flex-1 justify-center py-1 pr-1.5">
        <Text variant="label">{material.name}</Text>
        <Text variant="caption" tone="muted">
          {formatUnitRate(material)}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <CarbonBadge score={material.carbonScore} />
          {isAdded && <Badge tone="blue" icon="checkmark" label={t('estimates.picker.added')} />}
          {getMaterialWarnings(t, material, roomType, climateZone).map((warning) => (
            <Badge key={warning} tone="amber" label={warning} />
          ))}
          {material.conventional && <Badge label={t('materials.conventional')} />}
        </View>
      </View>
    </PressableCard>
  );
});
