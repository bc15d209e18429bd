import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: 'primary' | 'danger';
  disabled?: boolean;
  className?: string;
}

export function TextButton({ label, onPress, icon, tone = 'primary', disabled, className }: TextButtonProps) {
  const color = disabled ? 'muted' : tone;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1 active:opacity-60',
        className,
      )}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" tone={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
