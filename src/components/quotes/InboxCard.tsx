import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PartyRow } from '@/components/vendors/PartyRow';
import type { InboxRequest } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';
import { formatRupees } from '@/utils/formatNumber';

import { StatusBadge } from './StatusBadge';

export const InboxCard = memo(function InboxCard({ request }: { request: InboxRequest }) {
  const { t } = useTranslation();
  const { status, estimateSnapshot, replyAmountInr } = request;
  const summary = [t(`quotes.timeline.${request.timeline}`), estimateSnapshot?.name]
    .filter(Boolean)
    .join(' · ');

  return (
    <PressableCard onPress={() => router.navigate(`/inbox/${request.id}`)} className="gap-2.5 p-3.5">
      <PartyRow
        name={request.homeownerName ?? t('enums.role.homeowner')}
        caption={[request.homeownerCity, formatRelativeDay(request.createdAt)].filter(Boolean).join(' · ')}
      >
        <StatusBadge status={status} viewer="vendor" />
      </PartyRow>
      <Text tone={status === 'sent' ? 'ink' : 'secondary'} numberOfLines={2}>
        {request.description}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="calendar-outline" size={15} color="muted" />
        <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1">
          {summary}
        </Text>
        {replyAmountInr !== null && <Text variant="label">{formatRupees(replyAmountInr)}</Text>}
      </View>
    </PressableCard>
  );
});
