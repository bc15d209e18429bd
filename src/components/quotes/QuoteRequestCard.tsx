import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { PartyRow } from '@/components/vendors/PartyRow';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { compareQuote, isOpenRequest } from '@/domain/quotes';
import { dialPhoneNumber } from '@/services/phoneCalls';
import type { QuoteRequest } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

import { ReplyPanel } from './ReplyPanel';
import { StatusBadge } from './StatusBadge';

const MAX_REPLY_LINE_COUNT = 4;

interface QuoteRequestCardProps {
  request: QuoteRequest;
  hasNewReply: boolean;
  onWithdraw: (request: QuoteRequest) => void;
}

export const QuoteRequestCard = memo(function QuoteRequestCard({
  request,
  hasNewReply,
  onWithdraw,
}: QuoteRequestCardProps) {
  const { t } = useTranslation();
  const { vendor, estimateSnapshot, status } = request;
  const caption = [estimateSnapshot?.name, formatRelativeDay(request.createdAt)].filter(Boolean).join(' · ');

  return (
    <Card className="overflow-hidden">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/quotes/${request.id}`)}
        className="gap-3 p-3.5 active:bg-page"
      >
        {hasNewReply && (
          <View className="-mb-1 flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full bg-danger" />
            <Text variant="overline" tone="danger">
              {t('quotes.newReply')}
            </Text>
          </View>
        )}
        <PartyRow name={vendor.name} caption={caption}>
          <StatusBadge status={status} viewer="homeowner" />
        </PartyRow>
        <ReplyPanel
          request={request}
          comparison={compareQuote(request)}
          maxLineCount={MAX_REPLY_LINE_COUNT}
        />
      </Pressable>
      {isOpenRequest(request) && (
        <View className="-mt-3 flex-row items-center gap-4 px-3.5 pb-0.5">
          <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
            {request.description}
          </Text>
          <TextButton label={t('quotes.withdraw.action')} onPress={() => onWithdraw(request)} />
        </View>
      )}
      {status === 'quoted' && (
        <TextButton
          icon="call-outline"
          label={t('vendors.call', { phoneNumber: formatPhoneNumber(vendor.phoneNumber) })}
          onPress={() => dialPhoneNumber(vendor.phoneNumber)}
          className="-mt-2.5 mb-1 px-3.5"
        />
      )}
    </Card>
  );
});
