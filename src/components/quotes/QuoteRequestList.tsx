import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/layout/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { PartyListSkeleton } from '@/components/vendors/PartyListSkeleton';
import { pictures } from '@/config/pictures';
import { useQuoteRequests } from '@/hooks/useQuotes';
import { useReadReplies } from '@/hooks/useReadReplies';
import type { QuoteRequest } from '@/types/api';

import { QuoteRequestCard } from './QuoteRequestCard';
import { WithdrawSheet } from './WithdrawSheet';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

export function QuoteRequestList() {
  const { t } = useTranslation();
  const query = useQuoteRequests();
  const { data: requests, refetch } = query;
  const [requestToWithdraw, setRequestToWithdraw] = useState<QuoteRequest | null>(null);
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([0]);
  const newReplyIds = useReadReplies(
    useMemo(
      () => requests?.filter((_, index) => visibleIndexes.includes(index)) ?? [],
      [requests, visibleIndexes],
    ),
  );
  // A tab stays mounted, so with the socket down nothing else would refetch when the user returns to it.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (!requests) return <QueryFallback query={query} skeleton={<PartyListSkeleton />} />;
  if (requests.length === 0) {
    return (
      <EmptyState
        picture={pictures.materials}
        title={t('quotes.empty.title')}
        message={t('quotes.empty.message')}
        action={{ label: t('quotes.empty.action'), onPress: () => router.navigate('/vendors') }}
      />
    );
  }
  return (
    <>
      <PagedList
        query={query}
        data={requests}
        extraData={newReplyIds}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndexes(viewableItems.map(({ index }) => index))
        }
        renderItem={({ item: request }) => (
          <QuoteRequestCard
            request={request}
            hasNewReply={request.hasUnreadReply || newReplyIds.includes(request.id)}
            onWithdraw={setRequestToWithdraw}
          />
        )}
      />
      {requestToWithdraw && (
        <WithdrawSheet request={requestToWithdraw} onClose={() => setRequestToWithdraw(null)} />
      )}
    </>
  );
}
