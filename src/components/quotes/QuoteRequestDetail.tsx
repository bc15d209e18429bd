import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { CallRow } from '@/components/vendors/CallRow';
import { VendorIdentity } from '@/components/vendors/VendorIdentity';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { compareQuote, isOpenRequest } from '@/domain/quotes';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useReadReplies } from '@/hooks/useReadReplies';
import type { QuoteRequest } from '@/types/api';
import { formatDate } from '@/utils/formatDate';

import { ReplyPanel } from './ReplyPanel';
import { SnapshotCard } from './SnapshotCard';
import { StatusBadge } from './StatusBadge';
import { WithdrawSheet } from './WithdrawSheet';

interface QuoteRequestDetailProps {
  request: QuoteRequest;
  onRefresh: () => Promise<unknown>;
}

/** The homeowner's view of a request. */
export function QuoteRequestDetail({ request, onRefresh }: QuoteRequestDetailProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { vendor, status, estimateSnapshot, mobileNumber } = request;
  const comparison = compareQuote(request);
  useReadReplies(useMemo(() => [request], [request]));

  const action = isOpenRequest(request)
    ? { label: t('quotes.withdraw.confirm'), disabled: isOffline, onPress: () => setIsWithdrawing(true) }
    : {
        label: t('quotes.detail.askAnother'),
        onPress: () =>
          router.navigate({ pathname: '/vendors', params: { estimateId: request.estimateId ?? undefined } }),
      };

  return (
    <Screen
      header={
        <TopBar title={t('quotes.request')} actions={<StatusBadge status={status} viewer="homeowner" />} />
      }
    >
      <ScreenScroll onRefresh={onRefresh}>
        <VendorIdentity vendor={vendor} />
        {status !== 'quoted' && !request.declineReason && (
          <Notice message={t(`quotes.detail.status.${status}`)} />
        )}
        <ReplyPanel request={request} comparison={comparison} />
        {comparison && (
          <Text variant="caption" tone="muted" className="-mt-1.5 px-1">
            {t('quotes.comparison.basis')}
          </Text>
        )}
        <ListGroup>
          <CallRow phoneNumber={vendor.phoneNumber} />
        </ListGroup>
        <SectionHeader title={t('quotes.detail.yourRequest')} />
        <Text tone="secondary" selectable className="-mt-2">
          {request.description}
        </Text>
        {estimateSnapshot && <SnapshotCard snapshot={estimateSnapshot} />}
        <ListGroup>
          <FactRow label={t('quotes.detail.sentOn')} value={formatDate(request.createdAt)} />
          <FactRow label={t('quotes.detail.start')} value={t(`quotes.timeline.${request.timeline}`)} />
          <FactRow label={t('quotes.detail.contactTime')} value={request.contactTime} />
          {mobileNumber ? (
            <FactRow label={t('quotes.detail.mobile')} value={formatPhoneNumber(mobileNumber)} />
          ) : null}
        </ListGroup>
      </ScreenScroll>
      <Footer>
        <Button variant="secondary" {...action} className="flex-1" />
      </Footer>
      {isWithdrawing && <WithdrawSheet request={request} onClose={() => setIsWithdrawing(false)} />}
    </Screen>
  );
}
