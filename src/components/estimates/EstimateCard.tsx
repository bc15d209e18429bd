import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomPreview } from '@/components/room/RoomPreview';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { calculateCarbonKg } from '@/domain/estimate';
import { useRoomSizeFormatter } from '@/hooks/useRoomSizeFormatter';
import type { Estimate } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';
import { formatRupeeRange } from '@/utils/formatNumber';
import { formatCarbon, formatContractorRange } from '@/utils/formatQuantity';

interface EstimateCardProps {
  estimate: Estimate;
  onOpenMenu: (estimateId: string) => void;
}

export const EstimateCard = memo(function EstimateCard({ estimate, onOpenMenu }: EstimateCardProps) {
  const { t } = useTranslation();
  const formatSize = useRoomSizeFormatter();
  const { id, name, lengthM, widthM, heightM, lines } = estimate;

  return (
    <View>
      <PressableCard onPress={() => router.navigate(`/estimates/${id}`)} className="flex-row gap-3 p-[5px]">
        <View className="w-[30%] justify-center rounded-[15px] bg-fill">
          <RoomPreview
            compact
            lengthM={lengthM}
            widthM={widthM}
            heightM={heightM}
            lines={lines}
            className="h-[104px] p-1.5"
          />
        </View>
        <View className="flex-1 gap-0.5 py-1.5 pr-1">
          <Text variant="label" numberOfLines={2} className="pr-8">
            {name}
          </Text>
          <Text variant="caption" tone="muted" className="pr-8">
            {formatSize({ lengthM, widthM })} · {formatRelativeDay(estimate.updatedAt)}
          </Text>
          <Text variant="title">{formatRupeeRange(estimate.totalLowInr, estimate.totalHighInr)}</Text>
          <Text variant="micro" tone="muted">
            {t('estimates.contractor.short', { range: formatContractorRange(lines) })}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            <Badge tone="green" icon="leaf" label={formatCarbon(calculateCarbonKg(lines))} />
            <SyncBadge resource="estimates" recordKey={id} />
          </View>
        </View>
      </PressableCard>
      <View className="absolute right-0.5 top-0.5">
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          color="muted"
          label={t('estimates.lines.options', { name })}
          onPress={() => onOpenMenu(id)}
        />
      </View>
    </View>
  );
});
