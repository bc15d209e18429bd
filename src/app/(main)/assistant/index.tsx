import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '@/components/assistant/ConversationRow';
import { DeleteChatSheet } from '@/components/assistant/DeleteChatSheet';
import { Footer } from '@/components/layout/Footer';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { roomPictures } from '@/config/pictures';
import { useConversations } from '@/hooks/useConversations';

const openNewChat = () => router.navigate('/assistant/new');

export default function ConversationsScreen() {
  const { t } = useTranslation();
  const { query, conversations } = useConversations();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const isEmpty = query.data !== undefined && conversations.length === 0;

  return (
    <Screen header={<TopBar title={t('assistant.title')} />} offlineMessage={t('assistant.offline')}>
      {isEmpty ? (
        <EmptyState
          picture={roomPictures.bedroom}
          title={t('assistant.emptyTitle')}
          message={t('assistant.intro')}
          action={{ label: t('assistant.newChat'), icon: 'sparkles', onPress: openNewChat }}
        />
      ) : (
        <>
          {conversations.length > 0 ? (
            <PagedList
              query={query}
              data={conversations}
              renderItem={({ item }) => <ConversationRow conversation={item} onDelete={setIdToDelete} />}
            />
          ) : (
            <QueryFallback query={query} />
          )}
          <Footer>
            <Button label={t('assistant.newChat')} icon="sparkles" onPress={openNewChat} className="flex-1" />
          </Footer>
        </>
      )}
      {idToDelete !== null && (
        <DeleteChatSheet conversationId={idToDelete} onClose={() => setIdToDelete(null)} />
      )}
    </Screen>
  );
}
