import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';

export function FilterButton({ activeCount, onPress }: { activeCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const label = activeCount > 0 ? t('common.filtersWithCount', { activeCount }) : t('common.filters');
  return (
    <View>
      <IconButton icon="options-outline" label={label} onPress={onPress} />
      <CountBadge
        count={activeCount}
        tone="primary"
        className="pointer-events-none absolute -right-0.5 -top-0.5"
      />
    </View>
  );
}
