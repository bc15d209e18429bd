import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, colors } from '@/config/theme';

import { Icon, type IconName } from './Icon';

const BACKGROUND_CLASSES = {
  outline: 'border border-line bg-card active:bg-fill',
  plain: 'active:bg-fill',
  primary: 'bg-primary active:bg-primary-pressed',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_CLASSES;
  color?: ColorName;
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color = variant === 'primary' ? 'inverse' : 'ink',
  disabled = false,
  busy = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        disabled ? 'bg-disabled active:bg-disabled' : BACKGROUND_CLASSES[variant],
      )}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={21} color={disabled ? 'muted' : color} />
      )}
    </Pressable>
  );
}
