import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagedList } from '@/components/layout/PagedList';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { PartyListSkeleton } from '@/components/vendors/PartyListSkeleton';
import { pictures } from '@/config/pictures';
import { OPEN_STATUSES } from '@/domain/quotes';
import { useInboxRequests } from '@/hooks/useQuotes';
import type { QuoteStatus } from '@/types/api';

import { InboxCard } from './InboxCard';

const CLOSED_STATUSES = ['quoted', 'declined', 'withdrawn'] as const;
type StatusFilter = 'all' | 'open' | (typeof CLOSED_STATUSES)[number];

function getFilterStatuses(filter: StatusFilter): readonly QuoteStatus[] {
  if (filter === 'all') return [];
  return filter === 'open' ? OPEN_STATUSES : [filter];
}

export function InboxList({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const query = useInboxRequests(vendorId, getFilterStatuses(filter));
  const requests = query.data;

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        picture={pictures.courtyard}
        pictureFit="room"
        title={t('quotes.inbox.empty.title')}
        message={t('quotes.inbox.empty.message')}
        action={{
          label: t('quotes.inbox.empty.action'),
          variant: 'secondary',
          onPress: () => router.navigate(`/vendors/${vendorId}`),
        }}
      />
    ) : (
      <EmptyState
        icon="file-tray-outline"
        title={t(`quotes.inbox.noMatch.${filter}`)}
        action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: () => setFilter('all') }}
      />
    );

  return (
    <>
      <View className="pb-1">
        <ChipRow<StatusFilter>
          label={t('quotes.inbox.status')}
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'open', label: t('quotes.inbox.toAnswer') },
            ...CLOSED_STATUSES.map((value) => ({ value, label: t(`quotes.status.${value}`) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {!requests && <QueryFallback query={query} skeleton={<PartyListSkeleton />} />}
      {requests?.length === 0 && emptyState}
      {requests && requests.length > 0 && (
        <PagedList
          key={filter}
          query={query}
          data={requests}
          renderItem={({ item }) => <InboxCard request={item} />}
        />
      )}
    </>
  );
}
