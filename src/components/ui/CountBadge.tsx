import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'danger' | 'primary';
  className?: string;
}

/** Decorative: include the count in the parent control's accessibility label. */
export function CountBadge({ count, tone = 'danger', className }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'min-w-[18px] items-center rounded-full px-1 py-px',
        tone === 'danger' ? 'bg-danger' : 'bg-primary',
        className,
      )}
    >
      <Text variant="micro" weight="semibold" tone="inverse" maxFontSizeMultiplier={1} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
