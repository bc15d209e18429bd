import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ChatSkeleton() {
  return (
    <Skeleton className="pt-4">
      <SkeletonBlock className="h-11 w-3/5 self-end rounded-card" />
      <SkeletonBlock className="h-32 w-5/6 rounded-card" />
      <SkeletonBlock className="h-[38px] w-2/5 rounded-full" />
      <SkeletonBlock className="h-16 w-2/3 self-end rounded-card" />
      <SkeletonBlock className="h-24 w-5/6 rounded-card" />
    </Skeleton>
  );
}
