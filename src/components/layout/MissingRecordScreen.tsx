import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { ApiError } from '@/services/apiError';
import { navigateBack } from '@/services/navigation';

import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface MissingRecordScreenProps {
  /** The query that should have returned the record: the record's own, or its list's. */
  query: ComponentProps<typeof QueryFallback>['query'] & { data: unknown };
  title?: string;
}

/** A detail screen without its record: loading, failed to load, or removed. */
export function MissingRecordScreen({ query, title }: MissingRecordScreenProps) {
  const { t } = useTranslation();
  const isRemoved =
    query.data !== undefined || (query.error instanceof ApiError && query.error.status === 404);
  return (
    <Screen header={<TopBar title={title} />}>
      {isRemoved ? (
        <EmptyState
          icon="file-tray-outline"
          title={t('common.removed.title')}
          message={t('common.removed.message')}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
