import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '@/components/layout/DiscardChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMarkViewed } from '@/hooks/useQuotes';
import { useReplyForm } from '@/hooks/useReplyForm';
import type { InboxRequest } from '@/types/api';

import { DeclineSheet } from './DeclineSheet';
import { HomeownerSummary } from './HomeownerSummary';
import { ReplyFields } from './ReplyFields';
import { ReplyPanel } from './ReplyPanel';
import { SnapshotCard } from './SnapshotCard';
import { StatusBadge } from './StatusBadge';

interface InboxRequestDetailProps {
  request: InboxRequest;
  onRefresh: () => Promise<unknown>;
}

/** The vendor's view of a request. */
export function InboxRequestDetail({ request, onRefresh }: InboxRequestDetailProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useReplyForm(request);
  const [isDeclining, setIsDeclining] = useState(false);
  const { status, estimateSnapshot } = request;
  const { isDirty, isSubmitting } = form.formState;
  useMarkViewed(request);

  const secondaryAction = form.isCorrecting
    ? { label: t('common.cancel'), onPress: form.cancelCorrection }
    : {
        label: t('quotes.decline.action'),
        disabled: isOffline || isSubmitting,
        onPress: () => setIsDeclining(true),
      };

  return (
    <Screen
      header={
        <TopBar title={t('quotes.request')} actions={<StatusBadge status={status} viewer="vendor" />} />
      }
      offlineMessage={t('quotes.reply.offline')}
    >
      <ScreenScroll onRefresh={onRefresh}>
        <HomeownerSummary request={request} />
        {(status === 'withdrawn' || status === 'declined') && (
          <Notice message={t(`quotes.inbox.closed.${status}`)} />
        )}
        <Text tone="secondary" selectable>
          {request.description}
        </Text>
        {estimateSnapshot && <SnapshotCard snapshot={estimateSnapshot} />}
        {(form.isEditing || status === 'quoted') && <SectionHeader title={t('quotes.reply.title')} />}
        {form.isEditing ? (
          <ReplyFields control={form.control} autoFocus={form.isCorrecting} />
        ) : (
          <ReplyPanel request={request} />
        )}
      </ScreenScroll>
      {form.isEditing && (
        <Footer>
          <Button variant="secondary" {...secondaryAction} className="max-w-[45%]" />
          <Button
            label={form.isCorrecting ? t('quotes.reply.submitCorrection') : t('quotes.reply.submit')}
            disabled={isOffline}
            busy={isSubmitting}
            onPress={form.submitReply}
            className="flex-1"
          />
        </Footer>
      )}
      {status === 'quoted' && !form.isEditing && (
        <Footer>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('quotes.reply.correct')}
            onPress={form.startCorrection}
            className="flex-1"
          />
        </Footer>
      )}
      {isDeclining && <DeclineSheet requestId={request.id} onClose={() => setIsDeclining(false)} />}
      <DiscardChangesGuard hasChanges={form.isEditing && isDirty} />
    </Screen>
  );
}
