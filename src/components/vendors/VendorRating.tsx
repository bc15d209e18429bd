import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function VendorRating({ rating }: { rating: number }) {
  const { t } = useTranslation();
  if (rating === 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('vendors.notRated')}
      </Text>
    );
  }
  const formattedRating = rating.toFixed(1);
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={16} color="star" />
      <Text variant="label" aria-label={t('vendors.rating', { rating: formattedRating })}>
        {formattedRating}
      </Text>
    </View>
  );
}
