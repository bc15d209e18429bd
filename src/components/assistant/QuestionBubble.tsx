import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ChatMessage } from '@/domain/chat';

import { ChatPhoto } from './ChatPhoto';

interface QuestionBubbleProps {
  message: ChatMessage;
  onViewPhoto: (source: string) => void;
}

export function QuestionBubble({ message, onViewPhoto }: QuestionBubbleProps) {
  const { t } = useTranslation();
  const photoSource = message.photoUrl ?? message.photoUri;
  return (
    <View
      className={clsx(
        'self-end rounded-card rounded-br-md',
        photoSource ? 'w-[77%] p-[5px]' : 'max-w-[86%]',
        message.status === 'failed' ? 'bg-muted' : 'bg-primary',
      )}
    >
      {photoSource ? (
        <Pressable
          role="button"
          aria-label={t('assistant.photo.view')}
          onPress={() => onViewPhoto(photoSource)}
          className="active:opacity-80"
        >
          <ChatPhoto source={photoSource} className="aspect-[3/2] w-full rounded-[15px]" />
        </Pressable>
      ) : null}
      {message.text ? (
        <Text selectable tone="inverse" className={photoSource ? 'px-[11px] pb-1.5 pt-2' : 'px-4 py-[11px]'}>
          {message.text}
        </Text>
      ) : null}
    </View>
  );
}
