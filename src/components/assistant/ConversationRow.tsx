import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { roomPictures } from '@/config/pictures';
import type { ConversationSummary } from '@/domain/chat';
import { useCatalogItems } from '@/hooks/useCatalogItems';

import { formatDayLabel } from './formatDayLabel';
import { ItemPicture } from './ItemPicture';

const COVER_CLASSES = 'h-[88px] w-[88px] rounded-[15px]';

interface ConversationRowProps {
  conversation: ConversationSummary;
  onDelete: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  onDelete,
}: ConversationRowProps) {
  const { t } = useTranslation();
  const { id, preview, coverItemId, updatedAt, hasFailedMessage } = conversation;
  const [coverItem] = useCatalogItems(coverItemId ? [coverItemId] : []);
  const title = conversation.title || t('assistant.photo.label');
  const status = hasFailedMessage ? t('assistant.notSent') : formatDayLabel(updatedAt);

  return (
    <View className="justify-center">
      <PressableCard
        aria-label={`${title}, ${status}`}
        onPress={() => router.navigate(`/assistant/${id}`)}
        className="flex-row items-center gap-3 p-[5px] pr-11"
      >
        {coverItem ? (
          <ItemPicture item={coverItem} className={COVER_CLASSES} />
        ) : (
          <Picture source={roomPictures.living} fit="room" className={COVER_CLASSES} />
        )}
        <View className="flex-1 gap-0.5 py-1">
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
      <View className="absolute right-0.5">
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
