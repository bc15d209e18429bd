import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomPreview } from '@/components/room/RoomPreview';
import { Badge } from '@/components/ui/Badge';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { calculateAreaSqft, type LineSnapshot } from '@/domain/estimate';
import type { LengthUnit, RoomSize } from '@/domain/roomSize';
import { useLengthUnit } from '@/hooks/useRoomSizeFormatter';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { formatQuantity } from '@/utils/formatQuantity';

const LENGTH_UNITS: readonly LengthUnit[] = ['metres', 'feet'];
const UNMEASURED_ROOM_SIZE: RoomSize = { lengthM: 4, widthM: 4, heightM: 3 };

interface PreviewPanelProps {
  size: RoomSize | null;
  lines: readonly LineSnapshot[];
}

export const PreviewPanel = memo(function PreviewPanel({ size, lines }: PreviewPanelProps) {
  const { t } = useTranslation();
  const lengthUnit = useLengthUnit();
  return (
    <View className="rounded-card bg-fill">
      <RoomPreview {...(size ?? UNMEASURED_ROOM_SIZE)} lines={lines} className="h-[172px] px-9 py-2.5" />
      <SegmentedControl
        label={t('estimates.units.label')}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`estimates.units.${value}`) }))}
        value={lengthUnit}
        onChange={(value) => usePreferencesStore.setState({ lengthUnit: value })}
        className="absolute right-1.5 top-1.5"
      />
      {size && (
        <View className="absolute bottom-2.5 left-2.5">
          <Badge tone="white" label={formatQuantity(calculateAreaSqft('floor', size), 'sqft')} />
        </View>
      )}
    </View>
  );
});
