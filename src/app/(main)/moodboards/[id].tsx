import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { BoardScreen } from '@/components/moodboards/BoardScreen';
import { useMaterials, usePlants, useStyles } from '@/hooks/useCatalog';
import { useMoodboardDraft } from '@/hooks/useMoodboards';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';

export default function MoodboardScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const boardsQuery = useSyncedRecords('moodboards');
  const savedBoard = boardsQuery.data?.find((board) => board.id === id);
  const board = useMoodboardDraft(id) ?? savedBoard;
  const unloadedCatalogQuery = [useMaterials(), usePlants(), useStyles()].find((query) => !query.data);

  if (!board) return <MissingRecordScreen query={boardsQuery} />;
  if (unloadedCatalogQuery) return <MissingRecordScreen query={unloadedCatalogQuery} />;
  return <BoardScreen boardId={id} board={board} savedBoard={savedBoard} />;
}
