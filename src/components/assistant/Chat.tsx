import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import type { ChatDraft, ChatMessage } from '@/domain/chat';
import { useAccount } from '@/hooks/useAccount';
import { useCatalogItems } from '@/hooks/useCatalogItems';
import { useChatStore } from '@/hooks/useChatStore';
import { useConversation } from '@/hooks/useConversations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePhotoAttachment } from '@/hooks/usePhotoAttachment';
import { playSelectionHaptic } from '@/services/haptics';
import { createMessage, sendMessage } from '@/services/messages';

import { ChatMenu } from './ChatMenu';
import { ChatSkeleton } from './ChatSkeleton';
import { ChatStarters } from './ChatStarters';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PhotoFlow } from './PhotoFlow';
import { PhotoViewer } from './PhotoViewer';

interface ChatProps {
  /** Null for a chat that has no message yet. */
  conversationId: string | null;
  focusItemId: string | undefined;
  onConversationChange: (conversationId: string | null) => void;
}

export function Chat({ conversationId, focusItemId, onConversationChange }: ChatProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const { query, messages, title, isAvailable, isAwaitingReply } = useConversation(conversationId);
  const [focusItem] = useCatalogItems(focusItemId ? [focusItemId] : []);
  const [viewedPhoto, setViewedPhoto] = useState<string | null>(null);
  const isHydrated = useChatStore((state) => state.isHydrated);
  const updateDraft = useChatStore((state) => state.updateDraft);
  const moveToDraft = useChatStore((state) => state.moveToDraft);

  const newChatDraftKey = `new/${focusItemId ?? ''}`;
  const draftKey = conversationId ?? newChatDraftKey;
  const attachment = usePhotoAttachment((photoUri) => updateDraft(draftKey, { photoUri }));
  const canSend = !isOffline && !isAwaitingReply;

  function sendDraft(draft: ChatDraft) {
    const focusItemIds = focusItem && messages.length === 0 ? [focusItem.id] : [];
    const message = createMessage(conversationId ?? randomUUID(), draft, focusItemIds);
    playSelectionHaptic();
    void sendMessage(account, message);
    if (conversationId === null) onConversationChange(message.conversationId);
  }

  function editMessage(message: ChatMessage) {
    const isOnlyMessage = messages.length === 1;
    if (isOnlyMessage) onConversationChange(null);
    moveToDraft(message, isOnlyMessage ? newChatDraftKey : draftKey);
  }

  if (!isHydrated || (!isAvailable && !query.error)) {
    return (
      <Screen header={<TopBar />}>
        <ChatSkeleton />
      </Screen>
    );
  }
  if (!isAvailable) return <MissingRecordScreen query={query} />;

  const displayedTitle = title || t(messages.length > 0 ? 'assistant.photo.label' : 'assistant.newChat');
  return (
    <Screen
      offlineMessage={t('assistant.offline')}
      header={
        <TopBar
          title={displayedTitle}
          actions={
            conversationId ? <ChatMenu conversationId={conversationId} title={displayedTitle} /> : null
          }
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        {messages.length > 0 ? (
          <MessageList
            messages={messages}
            query={query}
            canSend={canSend}
            onEdit={editMessage}
            onViewPhoto={setViewedPhoto}
          />
        ) : (
          <ChatStarters
            draftKey={draftKey}
            focusItem={focusItem}
            canSend={canSend && !attachment.isCompressing}
            onAddPhoto={attachment.open}
            onSend={sendDraft}
          />
        )}
        <Composer
          draftKey={draftKey}
          attachment={attachment}
          canSend={canSend}
          onSend={sendDraft}
          onViewPhoto={setViewedPhoto}
        />
      </KeyboardAvoidingView>
      <PhotoFlow attachment={attachment} />
      {viewedPhoto !== null && <PhotoViewer source={viewedPhoto} onClose={() => setViewedPhoto(null)} />}
    </Screen>
  );
}
