import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { type PagedQuery, useNextPage } from '@/components/layout/useNextPage';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/config/theme';
import type { ChatMessage } from '@/domain/chat';

import { FailedMessageActions } from './FailedMessageActions';
import { formatDayLabel } from './formatDayLabel';
import { QuestionBubble } from './QuestionBubble';
import { ReplyBubble } from './ReplyBubble';
import { TypingIndicator } from './TypingIndicator';

interface MessageListProps {
  /** Newest first. */
  messages: ChatMessage[];
  query: PagedQuery;
  canSend: boolean;
  onEdit: (message: ChatMessage) => void;
  onViewPhoto: (source: string) => void;
}

export function MessageList({ messages, query, canSend, onEdit, onViewPhoto }: MessageListProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const nextPageProps = useNextPage(query);
  const sendingMessageId = messages.find(({ status }) => status === 'sending')?.id;

  useEffect(() => {
    if (sendingMessageId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingMessageId]);

  const renderMessage: FlatListProps<ChatMessage>['renderItem'] = ({ item: message, index }) => {
    const olderMessage = messages[index + 1];
    const startsDay = !olderMessage || dayjs(message.createdAt).isAfter(olderMessage.createdAt, 'day');
    return (
      <View className="gap-2.5 pt-2.5">
        {startsDay && (
          <Text variant="caption" tone="muted" className="text-center">
            {formatDayLabel(message.createdAt)}
          </Text>
        )}
        {message.role === 'user' ? (
          <QuestionBubble message={message} onViewPhoto={onViewPhoto} />
        ) : (
          <ReplyBubble message={message} />
        )}
        {message.status === 'sending' && <TypingIndicator />}
        {message.status === 'failed' && (
          <FailedMessageActions message={message} canSend={canSend} onEdit={onEdit} />
        )}
      </View>
    );
  };

  // An inverted list stays at the newest message when the keyboard opens or an older page loads.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      {...nextPageProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

// The list is inverted: `flex-end` is the top of the screen, and `paddingTop` the bottom.
const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: sizes.gutter, paddingTop: 14 },
});
