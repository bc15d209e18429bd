import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, onPress, selected = false, icon, role = 'checkbox' }: ChipProps) {
  const tone = selected ? 'primary' : 'ink';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="py-[3px] active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-primary/60 bg-tint' : 'border-ink/15 bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="label" weight={selected ? 'semibold' : 'medium'} tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
