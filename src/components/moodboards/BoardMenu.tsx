import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import { MAX_MOODBOARD_NAME_LENGTH } from '@/domain/moodboard';
import type { MoodboardDraft } from '@/types/api';

import { ShareBoardSheet } from './ShareBoardSheet';

interface BoardMenuProps {
  board: MoodboardDraft;
  name: string;
  onRename: (name: string) => Promise<void>;
  /** Omit to leave Delete out of the menu. */
  onDelete?: () => void;
}

/** The top bar's Share and ••• buttons, with their sheets. */
export function BoardMenu({ board, name, onRename, onDelete }: BoardMenuProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'share' | 'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions: SheetAction[] = [
    { label: t('common.rename'), icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
  ];
  if (onDelete) {
    actions.push({
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => setOpenSheet('delete'),
    });
  }

  return (
    <>
      <IconButton icon="share-outline" label={t('common.share')} onPress={() => setOpenSheet('share')} />
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'share' && <ShareBoardSheet board={board} name={name} onClose={closeSheet} />}
      {openSheet === 'menu' && <ActionSheet title={name} actions={actions} onClose={closeSheet} />}
      {openSheet === 'rename' && (
        <NameSheet
          title={t('moodboards.renameTitle')}
          initialName={name}
          maxLength={MAX_MOODBOARD_NAME_LENGTH}
          onSubmit={onRename}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('moodboards.delete.title')}
          message={t('moodboards.delete.message', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            closeSheet();
            onDelete?.();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
