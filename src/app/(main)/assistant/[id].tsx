import { router, useLocalSearchParams } from 'expo-router';

import { Chat } from '@/components/assistant/Chat';

const NEW_CHAT_ID = 'new';

export default function ChatScreen() {
  const { id, focusItemId } = useLocalSearchParams<{ id: string; focusItemId?: string }>();
  return (
    <Chat
      conversationId={id === NEW_CHAT_ID ? null : id}
      focusItemId={focusItemId}
      onConversationChange={(conversationId) => router.setParams({ id: conversationId ?? NEW_CHAT_ID })}
    />
  );
}
