import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // A failure during launch occurs while the splash screen still covers the app.
  useEffect(() => void hideAsync(), []);
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </View>
  );
}
