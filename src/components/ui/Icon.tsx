import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo } from 'react';

import { type ColorName, colors } from '@/config/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
