import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardChangesGuard } from '@/components/layout/DiscardChangesGuard';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_MOODBOARD_NAME_LENGTH } from '@/domain/moodboard';
import { useAccount } from '@/hooks/useAccount';
import { useBoardItems, useMoodboardActions } from '@/hooks/useMoodboards';
import { navigateBack } from '@/services/navigation';
import { showFailure, showToast } from '@/services/toast';
import type { Moodboard, MoodboardDraft } from '@/types/api';

import { BoardFooter } from './BoardFooter';
import { BoardHeading } from './BoardHeading';
import { BoardMaterials } from './BoardMaterials';
import { BoardMenu } from './BoardMenu';
import { BoardNextSteps } from './BoardNextSteps';
import { BoardNote } from './BoardNote';
import { BoardPlants } from './BoardPlants';
import { BoardPreview } from './BoardPreview';
import { PaletteSwatches } from './PaletteSwatches';

interface BoardScreenProps {
  boardId: string;
  /** The content on screen: the unsaved draft if there is one, or else `savedBoard`. */
  board: MoodboardDraft;
  savedBoard: Moodboard | undefined;
}

export function BoardScreen({ boardId, board, savedBoard }: BoardScreenProps) {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const { style, materials, plants } = useBoardItems(board);
  const { renameBoard, deleteBoard, discardDraft } = useMoodboardActions(boardId);
  const [draftName, setDraftName] = useState<string>();
  const defaultName = style?.name.slice(0, MAX_MOODBOARD_NAME_LENGTH) ?? t('moodboards.newBoard');
  const name = savedBoard?.name ?? draftName ?? defaultName;
  const isSaved = board === savedBoard;
  const isRegenerated = savedBoard !== undefined && !isSaved;

  function deleteAndLeave() {
    navigateBack();
    deleteBoard().then(() => showToast(t('moodboards.delete.done')), showFailure);
  }

  const menu = (
    <BoardMenu
      board={board}
      name={name}
      onRename={savedBoard ? renameBoard : async (newName) => setDraftName(newName)}
      onDelete={isSaved ? deleteAndLeave : undefined}
    />
  );

  return (
    <Screen header={<TopBar actions={menu} />} offlineMessage={t('moodboards.offline')}>
      <ScreenScroll onRefresh={refresh}>
        <BoardHeading board={board} name={name} variant="display" />
        <RefusalNotice resource="moodboards" recordKey={boardId} />
        {style?.archived && (
          <Notice tone="amber" message={t('moodboards.styleArchived', { name: style.name })} />
        )}
        <View>
          <BoardPreview board={board} className="aspect-[4/3] rounded-card p-3" />
          <View className="absolute bottom-2.5 left-2.5 flex-row">
            <SyncBadge resource="moodboards" recordKey={boardId} />
          </View>
        </View>
        <PaletteSwatches palette={board.palette} />
        {isRegenerated && (
          <Notice tone="blue" message={t('moodboards.regenerated.message')}>
            <TextButton label={t('moodboards.regenerated.revert')} onPress={discardDraft} />
          </Notice>
        )}
        <BoardMaterials materials={materials} />
        <BoardPlants plants={plants} />
        <BoardNote boardId={boardId} board={board} />
        <BoardNextSteps board={board} name={name} />
        {style?.description ? (
          <Text variant="caption" tone="muted" className="px-1">
            {t('moodboards.aboutStyle', { name: style.name, description: style.description })}
          </Text>
        ) : null}
      </ScreenScroll>
      <BoardFooter boardId={boardId} board={board} name={name} isSaved={isSaved} />
      {/* Generation is deterministic, so leaving a new board loses nothing but a typed name. */}
      <DiscardChangesGuard hasChanges={savedBoard ? isRegenerated : draftName !== undefined} />
    </Screen>
  );
}
