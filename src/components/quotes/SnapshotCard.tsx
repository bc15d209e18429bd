import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomPreview } from '@/components/room/RoomPreview';
import { PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useRoomSizeFormatter } from '@/hooks/useRoomSizeFormatter';
import type { EstimateQuantities } from '@/types/api';
import { formatQuantity } from '@/utils/formatQuantity';

import { QuantitiesSheet } from './QuantitiesSheet';

const SUMMARY_LINE_COUNT = 3;

/** The estimate as it was when the request was sent, without prices. It opens the full quantities. */
export function SnapshotCard({ snapshot }: { snapshot: EstimateQuantities }) {
  const { t } = useTranslation();
  const formatRoomSize = useRoomSizeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { name, lengthM, widthM, heightM, lines } = snapshot;
  const summaryLines = [
    formatRoomSize(snapshot),
    ...lines
      .slice(0, SUMMARY_LINE_COUNT)
      .map((line) => `${line.materialName}, ${formatQuantity(Math.round(line.areaSqft), 'sqft')}`),
  ];
  if (lines.length > SUMMARY_LINE_COUNT) {
    summaryLines.push(t('quotes.snapshot.moreLines', { lineCount: lines.length - SUMMARY_LINE_COUNT }));
  }

  return (
    <>
      <PressableCard onPress={() => setIsOpen(true)} className="flex-row gap-3 p-[5px]">
        <RoomPreview
          compact
          lengthM={lengthM}
          widthM={widthM}
          heightM={heightM}
          lines={lines}
          className="min-h-[116px] w-[33%] rounded-[15px] bg-fill p-2"
        />
        <View className="flex-1 justify-center gap-1 py-2 pr-2">
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="muted">
            {summaryLines.join('\n')}
          </Text>
          <Text variant="caption" weight="semibold" tone="primary">
            {t('quotes.snapshot.seeQuantities')}
          </Text>
        </View>
      </PressableCard>
      {isOpen && <QuantitiesSheet snapshot={snapshot} onClose={() => setIsOpen(false)} />}
    </>
  );
}
