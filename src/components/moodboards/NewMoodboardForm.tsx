import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer } from '@/components/layout/Footer';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDraftGeneration } from '@/hooks/useMoodboards';
import type { RoomType, Style } from '@/types/api';

import { RoomStrip } from './RoomStrip';
import { StyleGrid } from './StyleGrid';

export function NewMoodboardForm({ styles }: { styles: readonly Style[] }) {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const isOffline = useIsOffline();
  const { generateDraft, isGenerating } = useDraftGeneration();
  const [roomType, setRoomType] = useState<RoomType>('living');
  const [chosenStyleId, setChosenStyleId] = useState<string>();
  const listedStyles = styles.filter((style) => !style.archived);
  const style = listedStyles.find(({ id }) => id === chosenStyleId) ?? listedStyles[0];

  if (!style) {
    return (
      <EmptyState
        icon="color-palette-outline"
        title={t('moodboards.noStyles.title')}
        message={t('moodboards.noStyles.message')}
      />
    );
  }

  const generateBoard = () => {
    const boardId = randomUUID();
    generateDraft(boardId, { roomType, styleId: style.id }, () => router.navigate(`/moodboards/${boardId}`));
  };

  return (
    <>
      <ScreenScroll onRefresh={refresh} className="gap-2 px-5">
        <SectionHeader title={t('moodboards.room')} />
        <RoomStrip value={roomType} onChange={setRoomType} />
        <SectionHeader title={t('moodboards.style')} />
        <StyleGrid styles={listedStyles} selectedId={style.id} onChange={setChosenStyleId} />
      </ScreenScroll>
      <Footer>
        <Button
          icon="sparkles"
          label={t('moodboards.generate')}
          disabled={isOffline}
          busy={isGenerating}
          onPress={generateBoard}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
