import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useAirKitActions } from '@/hooks/useAirKits';
import { showFailure } from '@/services/toast';
import type { Plant } from '@/types/api';

import { QuantityStepper } from './QuantityStepper';

interface AirKitItemRowProps {
  kitId: string;
  plantId: string;
  /** Undefined while the cached catalog lacks `plantId`. */
  plant: Plant | undefined;
  quantity: number;
  caption?: string;
  /** A second caption, in the warning colour. */
  warning?: string;
  /** Makes the picture and the text a button. */
  onOpen?: (plantId: string) => void;
}

export const AirKitItemRow = memo(function AirKitItemRow({
  kitId,
  plantId,
  plant,
  quantity,
  caption,
  warning,
  onOpen,
}: AirKitItemRowProps) {
  const { t } = useTranslation();
  const { incrementPlant, decrementPlant } = useAirKitActions();
  const name = plant?.name ?? t('airKits.unknownPlant');
  const description = (
    <View className="flex-row items-center gap-2">
      <View className="h-11 w-11 rounded-picture bg-fill p-0.5">
        <Picture source={plant?.thumbnailUrl} fit="cutout" className="flex-1" />
      </View>
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="caption" weight="medium" tone="warning">
            {warning}
          </Text>
        ) : null}
      </View>
    </View>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 py-2.5">
      <View className="min-w-36 flex-1">
        {onOpen ? (
          <Pressable role="button" onPress={() => onOpen(plantId)} className="active:opacity-60">
            {description}
          </Pressable>
        ) : (
          description
        )}
      </View>
      <QuantityStepper
        name={name}
        quantity={quantity}
        onIncrement={() => incrementPlant(kitId, plantId).catch(showFailure)}
        onDecrement={() => decrementPlant(kitId, plantId, name).catch(showFailure)}
      />
    </View>
  );
});
