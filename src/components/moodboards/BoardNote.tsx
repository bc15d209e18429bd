import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMoodboardNote } from '@/hooks/useMoodboards';
import { getErrorMessage } from '@/services/apiError';
import { requestNote } from '@/services/moodboards';
import { showFailure } from '@/services/toast';
import type { MoodboardDraft } from '@/types/api';

interface BoardNoteProps {
  boardId: string;
  board: MoodboardDraft & { notes?: string | null };
}

/** The assistant's note: written, being written, or absent with a way to request it. */
export function BoardNote({ boardId, board }: BoardNoteProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useIsOffline();
  const noteQuery = useMoodboardNote(boardId, board);
  const notes = board.notes ?? noteQuery.data;

  function renderContent() {
    if (notes) {
      return (
        <Text selectable tone="secondary">
          {notes}
        </Text>
      );
    }
    if (noteQuery.isFetching) {
      return (
        <View
          role="progressbar"
          accessible
          aria-label={t('moodboards.note.pending')}
          className="gap-2.5 pb-1"
        >
          <Text tone="muted">{t('moodboards.note.pending')}</Text>
          <View className="h-3 rounded-full bg-line" />
          <View className="h-3 rounded-full bg-line" />
          <View className="h-3 w-3/5 rounded-full bg-line" />
        </View>
      );
    }
    return (
      <View className="-mb-2.5 items-start">
        <Text tone="secondary">
          {t(noteQuery.isFetched ? 'moodboards.note.failed' : 'moodboards.note.absent')}
        </Text>
        {noteQuery.error && (
          <Text variant="caption" tone="muted">
            {getErrorMessage(noteQuery.error)}
          </Text>
        )}
        <TextButton
          label={t('moodboards.note.request')}
          disabled={isOffline}
          onPress={() => void requestNote(account, boardId, board).catch(showFailure)}
        />
      </View>
    );
  }

  return (
    <View className="gap-1.5 rounded-tile bg-fill p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon name="sparkles" size={16} color="primary" />
        <Text role="heading" variant="label" tone="primary" className="flex-1">
          {t('moodboards.note.title')}
        </Text>
      </View>
      {renderContent()}
    </View>
  );
}
