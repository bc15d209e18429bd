import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ConversationSummary } from '@/domain/chat';
import { formatRelativeDay } from '@/utils/formatDate';

interface ConversationRowProps {
  conversation: ConversationSummary;
  onDelete: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  onDelete,
}: ConversationRowProps) {
  const { t } = useTranslation();
  const { id, preview, updatedAt, hasFailedMessage } = conversation;
  const title = conversation.title || t('assistant.photo.label');
  const status = hasFailedMessage ? t('assistant.notSent') : formatRelativeDay(updatedAt);

  return (
    <View className="justify-center">
      <PressableCard
        aria-label={`${title}, ${status}`}
        onPress={() => router.push(`/assistant/${id}`)}
        className="flex-row items-center gap-3 py-3 pl-3 pr-12"
      >
        <View className="h-12 w-11 items-center justify-center rounded-b-[10px] rounded-t-[22px] bg-tint pt-1">
          <Icon name="sparkles" color="primary" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {preview ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {preview}
            </Text>
          ) : null}
          <Text variant="micro" tone={hasFailedMessage ? 'danger' : 'muted'}>
            {status}
          </Text>
        </View>
      </PressableCard>
      <View className="absolute right-1">
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="muted"
          label={t('assistant.delete.named', { title })}
          onPress={() => onDelete(id)}
        />
      </View>
    </View>
  );
});
