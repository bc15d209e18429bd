import { clsx } from 'clsx';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, caption, icon, value, onChange }: SwitchRowProps) {
  return (
    <PressableCard
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-3"
    >
      {icon && <Icon name={icon} size={22} color="primary" />}
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      <View className={clsx('w-[50px] rounded-full p-0.5', value ? 'items-end bg-primary' : 'bg-muted/60')}>
        <View className="h-[26px] w-[26px] rounded-full bg-card" />
      </View>
    </PressableCard>
  );
}
