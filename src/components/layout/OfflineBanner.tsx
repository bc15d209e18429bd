import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useIsOffline';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      accessible
      className="mx-5 mb-2 min-h-9 flex-row items-center justify-center gap-2 rounded-picture bg-ink px-3 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="inverse" />
      <Text variant="caption" weight="medium" tone="inverse" className="shrink">
        {message ?? t('common.offline')}
      </Text>
    </View>
  );
}
