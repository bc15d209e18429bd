import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-primary active:bg-primary-pressed', tone: 'inverse' },
  secondary: { background: 'bg-tint active:bg-disabled', tone: 'primary' },
  danger: { background: 'bg-danger active:bg-danger-pressed', tone: 'inverse' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  busy = false,
  className,
}: ButtonProps) {
  const tone = disabled ? 'muted' : VARIANTS[variant].tone;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-1.5',
        size === 'regular' ? 'min-h-[54px] px-5' : 'min-h-11 px-4',
        disabled ? 'bg-disabled active:bg-disabled' : VARIANTS[variant].background,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} color={tone} size={19} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
