import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useBoardCaption } from '@/hooks/useMoodboards';
import type { Moodboard } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

import { BoardPreview } from './BoardPreview';
import { PaletteDots } from './PaletteDots';

export const MoodboardCard = memo(function MoodboardCard({ board }: { board: Moodboard }) {
  const caption = useBoardCaption(board, board.name);
  return (
    <PressableCard
      onPress={() => router.navigate(`/moodboards/${board.id}`)}
      className="flex-row gap-3 p-[5px]"
    >
      <BoardPreview board={board} compact className="min-h-[116px] w-[38%] rounded-[15px] p-2" />
      <View className="flex-1 justify-center gap-1 py-1.5 pr-2">
        <Text variant="label" numberOfLines={2}>
          {board.name}
        </Text>
        <Text variant="caption" tone="muted">
          {`${caption} · ${formatRelativeDay(board.createdAt)}`}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <PaletteDots palette={board.palette} />
          <SyncBadge resource="moodboards" recordKey={board.id} />
        </View>
      </View>
    </PressableCard>
  );
});
