import type { Ref } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useBoardItems } from '@/hooks/useMoodboards';
import type { MoodboardDraft } from '@/types/api';

import { BoardHeading } from './BoardHeading';
import { BoardPreview } from './BoardPreview';
import { PaletteSwatches } from './PaletteSwatches';

interface ShareCardProps {
  board: MoodboardDraft;
  name: string;
  ref: Ref<View>;
}

/** The board as one picture. `collapsable={false}` keeps a native view for the capture. */
export function ShareCard({ board, name, ref }: ShareCardProps) {
  const { materials, plants } = useBoardItems(board);
  return (
    <View ref={ref} collapsable={false} className="gap-2.5 bg-page p-3.5">
      <BoardHeading board={board} name={name} variant="headline" />
      <BoardPreview board={board} className="aspect-[3/2] rounded-tile p-2" />
      <PaletteSwatches palette={board.palette} />
      <View className="-mx-1 flex-row flex-wrap items-center gap-y-1.5">
        {[...materials, ...plants].map((item) => (
          <View key={item.id} className="w-1/2 flex-row items-center gap-2 px-1">
            <Picture source={item.thumbnailUrl} className="h-8 w-8 rounded-lg" />
            <Text variant="micro" weight="medium" className="flex-1">
              {item.name}
            </Text>
          </View>
        ))}
        <View className="grow items-end px-1">
          <Logo />
        </View>
      </View>
    </View>
  );
}
