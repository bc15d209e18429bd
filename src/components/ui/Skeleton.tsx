import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

const ROW_COUNT = 6;

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('bg-skeleton', className)} />;
}

/** Announces its SkeletonBlocks as one loading indicator. */
export function Skeleton({ className, children }: { className?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      accessible
      className={clsx('flex-1 gap-2.5 overflow-hidden px-5 pt-1', className)}
    >
      {children}
    </View>
  );
}

export function ListSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-[5px]">
          <SkeletonBlock className="h-[88px] w-[88px] rounded-[15px]" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-3 w-2/5 rounded-full" />
            <SkeletonBlock className="h-5 w-1/2 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton className="gap-3.5">
      <SkeletonBlock className="h-48 rounded-card" />
      <SkeletonBlock className="h-6 w-3/5 rounded-full" />
      <SkeletonBlock className="h-4 w-2/5 rounded-full" />
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
