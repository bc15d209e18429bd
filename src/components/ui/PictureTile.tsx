import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from './Card';
import { Picture } from './Picture';
import { Text } from './Text';

interface PictureTileProps extends Pick<ComponentProps<typeof Picture>, 'source' | 'fit'> {
  title: string;
  caption?: string;
  onPress: () => void;
  selected?: boolean;
  size?: 'regular' | 'small';
  className?: string;
  /** Height or aspect ratio of the picture. */
  pictureClassName?: string;
  /** Content drawn over the picture. */
  children?: ReactNode;
}

export function PictureTile({
  source,
  fit,
  title,
  caption,
  onPress,
  selected,
  size = 'regular',
  className,
  pictureClassName = 'aspect-[5/4]',
  children,
}: PictureTileProps) {
  return (
    <PressableCard
      aria-label={caption ? `${title}, ${caption}` : title}
      selected={selected}
      onPress={onPress}
      className={clsx('p-[5px]', className)}
    >
      <Picture source={source} fit={fit} className={clsx('w-full rounded-[15px]', pictureClassName)}>
        {children}
      </Picture>
      <View className="gap-0.5 px-1.5 pb-1.5 pt-2">
        <Text variant={size === 'small' ? 'caption' : 'label'} weight="semibold">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </PressableCard>
  );
}
