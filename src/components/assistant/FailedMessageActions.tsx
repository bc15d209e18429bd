import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/domain/chat';
import { useAccount } from '@/hooks/useAccount';
import { useChatDraft } from '@/hooks/useChatStore';
import { useIsOffline } from '@/hooks/useIsOffline';
import { sendMessage } from '@/services/messages';

interface FailedMessageActionsProps {
  message: ChatMessage;
  canSend: boolean;
  onEdit: (message: ChatMessage) => void;
}

export function FailedMessageActions({ message, canSend, onEdit }: FailedMessageActionsProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const [draft] = useChatDraft(message.conversationId);
  const { failure } = message;
  // A draft holds one photo, so editing must not replace it with the message's.
  const canEdit = message.isLocal && !(message.photoUri && draft.photoUri);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View role="alert" accessible className="flex-row items-center gap-1.5">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" weight="medium" tone="danger">
            {t('assistant.notSent')}
          </Text>
        </View>
        {canEdit && (
          <IconButton icon="create-outline" label={t('assistant.edit')} onPress={() => onEdit(message)} />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          disabled={!canSend}
          onPress={() => void sendMessage(account, message)}
        />
      </View>
      {failure && !isOffline && (
        <Notice
          message={failure.message}
          tone={failure.isDailyLimit ? 'amber' : 'neutral'}
          icon={failure.isDailyLimit ? 'moon' : undefined}
        />
      )}
    </View>
  );
}
