import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomPreview } from '@/components/room/RoomPreview';
import { SyncBadge } from '@/components/sync/SyncBadge';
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
  /** Undefined until the first save. */
  estimateId: string | undefined;
}

export const PreviewPanel = memo(function PreviewPanel({ size, lines, estimateId }: PreviewPanelProps) {
  const { t } = useTranslation();
  const lengthUnit = useLengthUnit();
  return (
    <View className="rounded-card bg-fill">
      <RoomPreview
        {...(size ?? UNMEASURED_ROOM_SIZE)}
        lines={lines}
        className="h-[172px] py-2.5 pl-12 pr-[88px]"
      />
      <SegmentedControl
        label={t('estimates.units.label')}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`estimates.units.${value}`) }))}
        value={lengthUnit}
        onChange={(value) => usePreferencesStore.setState({ lengthUnit: value })}
        className="absolute right-1.5 top-1.5"
      />
      <View className="absolute bottom-2.5 left-2.5 right-2.5 flex-row flex-wrap justify-between gap-1">
        {size && <Badge tone="white" label={formatQuantity(calculateAreaSqft('floor', size), 'sqft')} />}
        {estimateId ? <SyncBadge resource="estimates" recordKey={estimateId} /> : null}
      </View>
    </View>
  );
});
