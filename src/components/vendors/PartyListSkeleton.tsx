import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const CARD_COUNT = 5;

/** Cards in the shape of vendors (`withPictures`) or of requests. */
export function PartyListSkeleton({ withPictures = false }: { withPictures?: boolean }) {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="p-[5px]">
          {withPictures && <SkeletonBlock className="h-[84px] rounded-[15px]" />}
          <View className="flex-row items-center gap-3 p-2 pt-2.5">
            <SkeletonBlock className="h-12 w-12 rounded-field" />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
              <SkeletonBlock className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
          {!withPictures && <SkeletonBlock className="m-2 mb-3 h-3 w-4/5 rounded-full" />}
        </Card>
      ))}
    </Skeleton>
  );
}
