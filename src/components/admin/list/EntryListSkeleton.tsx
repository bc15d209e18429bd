import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const ROW_COUNT = 8;

export function EntryRowSkeleton() {
  return (
    <View className="flex-row items-center gap-3 px-3 py-2.5">
      <SkeletonBlock className="h-12 w-12 rounded-picture" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3 w-3/4 rounded-full" />
      </View>
    </View>
  );
}

export function EntryListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[46px] rounded-field" />
      <SkeletonBlock className="h-11 rounded-field" />
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <EntryRowSkeleton key={index} />
        ))}
      </ListGroup>
    </Skeleton>
  );
}
