import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/services/navigation';

import { DeleteChatSheet } from './DeleteChatSheet';

export function ChatMenu({ conversationId, title }: { conversationId: string; title: string }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={title}
          actions={[
            { label: t('assistant.newChat'), icon: 'add', onPress: () => router.replace('/assistant/new') },
            {
              label: t('assistant.delete.action'),
              icon: 'trash-outline',
              destructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteChatSheet conversationId={conversationId} onDeleted={navigateBack} onClose={closeSheet} />
      )}
    </>
  );
}
