import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMaterialsById } from '@/hooks/useCatalog';
import { useRoomSizeFormatter } from '@/hooks/useRoomSizeFormatter';
import type { EstimateQuantities } from '@/types/api';
import { formatQuantity, formatQuantityToBuy } from '@/utils/formatQuantity';

export function QuantitiesSheet({
  snapshot,
  onClose,
}: {
  snapshot: EstimateQuantities;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const materialsById = useMaterialsById();
  const formatRoomSize = useRoomSizeFormatter();
  return (
    <Sheet
      title={t('quotes.snapshot.quantities')}
      subtitle={`${t(`enums.roomName.${snapshot.roomType}`)} · ${formatRoomSize(snapshot)}`}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('quotes.snapshot.done')} onPress={onClose} />}
    >
      <ListGroup>
        {snapshot.lines.map((line, index) => (
          <View key={index} accessible className="flex-row items-center gap-3 p-2.5 pr-3.5">
            <Picture
              source={materialsById.get(line.materialId)?.thumbnailUrl}
              className="h-12 w-12 rounded-picture"
            />
            <View className="flex-1 gap-0.5">
              <Text variant="label">{line.materialName}</Text>
              <Text variant="caption" tone="muted">
                {t(`enums.surface.${line.surface}`)} · {formatQuantity(line.areaSqft, 'sqft')}
              </Text>
            </View>
            <View className="max-w-[40%] items-end gap-0.5">
              <Text variant="label" className="text-right">
                {formatQuantityToBuy(line)}
              </Text>
              <Text variant="caption" tone="muted">
                {t('quotes.snapshot.toBuy')}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted">
        {t('quotes.snapshot.note')}
      </Text>
    </Sheet>
  );
}
