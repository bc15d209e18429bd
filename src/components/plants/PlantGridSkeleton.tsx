import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const ROW_COUNT = 4;

export function PlantGridSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-2.5">
          <PlantCardSkeleton />
          <PlantCardSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

function PlantCardSkeleton() {
  return (
    <Card className="flex-1 gap-2.5 p-[5px] pb-3.5">
      <SkeletonBlock className="aspect-square rounded-[15px]" />
      <SkeletonBlock className="ml-1.5 h-3.5 w-3/5 rounded-full" />
      <SkeletonBlock className="ml-1.5 h-3 w-4/5 rounded-full" />
    </Card>
  );
}
