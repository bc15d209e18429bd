import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { useStylesById } from '@/hooks/useCatalog';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDraftGeneration, useMoodboardActions } from '@/hooks/useMoodboards';
import { playSuccessHaptic } from '@/services/haptics';
import { showFailure, showToast } from '@/services/toast';
import type { MoodboardDraft } from '@/types/api';

interface BoardFooterProps {
  boardId: string;
  board: MoodboardDraft;
  name: string;
  isSaved: boolean;
}

export function BoardFooter({ boardId, board, name, isSaved }: BoardFooterProps) {
  const { t } = useTranslation();
  const { roomType, styleId, variantIndex } = board;
  const isOffline = useIsOffline();
  const isStyleArchived = useStylesById().get(styleId)?.archived;
  const { generateDraft, isGenerating } = useDraftGeneration();
  const { saveDraft } = useMoodboardActions(boardId);
  const saving = useMutation({
    mutationFn: () => saveDraft(board, name),
    onSuccess: () => {
      playSuccessHaptic();
      showToast(t('moodboards.savedToast'));
    },
    onError: showFailure,
  });

  return (
    <Footer>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('moodboards.regenerate')}
        disabled={isOffline || isStyleArchived}
        busy={isGenerating}
        onPress={() => generateDraft(boardId, { roomType, styleId, variantIndex: variantIndex + 1 })}
        className="grow"
      />
      <Button
        icon={isSaved ? 'checkmark' : undefined}
        label={t(isSaved ? 'moodboards.saved' : 'common.save')}
        disabled={isSaved}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
        className="w-[45%] shrink"
      />
    </Footer>
  );
}
