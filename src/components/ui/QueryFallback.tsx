import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/apiError';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** What a screen shows while its query has no data: the skeleton, or the error with Retry. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}
