import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteConversation } from '@/hooks/useConversations';
import { showFailure, showToast } from '@/services/toast';

interface DeleteChatSheetProps {
  conversationId: string;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteChatSheet({ conversationId, onDeleted, onClose }: DeleteChatSheetProps) {
  const { t } = useTranslation();
  const deletion = useDeleteConversation();

  function finishDeletion() {
    showToast(t('assistant.delete.done'));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={t('assistant.delete.title')}
      message={t('assistant.delete.message')}
      confirmLabel={t('common.delete')}
      busy={deletion.isPending}
      onConfirm={() => deletion.mutateAsync(conversationId).then(finishDeletion, showFailure)}
      onClose={onClose}
    />
  );
}
