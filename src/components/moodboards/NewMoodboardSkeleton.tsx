import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

import { TwoColumnGrid } from './TwoColumnGrid';

const ROOM_TILE_COUNT = 4;
const STYLE_TILE_COUNT = 6;

export function NewMoodboardSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-5 w-16 rounded-full" />
      <View className="flex-row gap-2">
        {Array.from({ length: ROOM_TILE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="h-[118px] w-[106px] rounded-card" />
        ))}
      </View>
      <SkeletonBlock className="mt-1 h-5 w-16 rounded-full" />
      <TwoColumnGrid>
        {Array.from({ length: STYLE_TILE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="aspect-square rounded-card" />
        ))}
      </TwoColumnGrid>
    </Skeleton>
  );
}
