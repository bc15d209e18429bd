import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { typeScale } from '@/config/theme';
import { type ChatDraft, countExcessCharacters, isDraftEmpty } from '@/domain/chat';
import { useChatDraft } from '@/hooks/useChatStore';
import type { PhotoAttachment } from '@/hooks/usePhotoAttachment';
import { EMPTY_DRAFT } from '@/stores/chatStore';

import { ChatPhoto } from './ChatPhoto';

interface ComposerProps {
  draftKey: string;
  attachment: PhotoAttachment;
  canSend: boolean;
  onSend: (draft: ChatDraft) => void;
  onViewPhoto: (source: string) => void;
}

export function Composer({ draftKey, attachment, canSend, onSend, onViewPhoto }: ComposerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [draft, updateDraft] = useChatDraft(draftKey);
  const { photoUri } = draft;
  const excessCount = countExcessCharacters(draft.text);

  return (
    <View
      className="gap-2.5 border-t border-line bg-card px-5 pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {photoUri !== null && (
        <View className="flex-row items-center gap-3">
          <Pressable
            role="button"
            aria-label={t('assistant.photo.view')}
            onPress={() => onViewPhoto(photoUri)}
            className="active:opacity-70"
          >
            <ChatPhoto source={photoUri} className="h-14 w-[72px] rounded-picture" />
          </Pressable>
          <Text variant="caption" tone="secondary" className="flex-1">
            {t('assistant.photo.attached')}
          </Text>
          <IconButton
            icon="close"
            variant="plain"
            label={t('assistant.photo.remove')}
            onPress={() => updateDraft({ photoUri: null })}
          />
        </View>
      )}
      {excessCount > 0 && (
        <Text role="alert" variant="caption" tone="danger">
          {t('assistant.tooLong', { count: excessCount })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="camera-outline"
          label={t('assistant.photo.add')}
          busy={attachment.isCompressing}
          onPress={attachment.open}
        />
        <View className="min-h-11 flex-1 justify-center rounded-[22px] bg-fill px-3.5">
          <TextInput
            multiline
            aria-label={t('assistant.messageLabel')}
            placeholder={t('assistant.placeholder')}
            value={draft.text}
            style={{ fontSize: typeScale.body.size }}
            onChangeText={(text) => updateDraft({ text })}
            className="max-h-32 py-3 web:outline-none web:[field-sizing:content]"
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('assistant.send')}
          disabled={!canSend || isDraftEmpty(draft) || excessCount > 0 || attachment.isCompressing}
          onPress={() => {
            onSend(draft);
            updateDraft(EMPTY_DRAFT);
          }}
        />
      </View>
    </View>
  );
}
