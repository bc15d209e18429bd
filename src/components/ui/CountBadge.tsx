import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Decorative: include the count in the parent control's accessibility label. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={clsx('min-w-[18px] items-center rounded-full bg-danger px-1 py-px', className)}
    >
      <Text variant="micro" weight="semibold" tone="inverse" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
