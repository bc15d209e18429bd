import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  label: string;
  caption?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a Picture or an Avatar. */
  leading?: ReactNode;
  destructive?: boolean;
  /** Makes the row one choice of a radio group, with a radio mark instead of the chevron. */
  selected?: boolean;
  onPress: () => void;
}

export function ListRow({
  label,
  caption,
  value,
  icon,
  leading,
  destructive,
  selected,
  onPress,
}: ListRowProps) {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={[label, caption, value].filter(Boolean).join(', ')}
      aria-checked={selected}
      onPress={onPress}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-fill"
    >
      {leading ?? (icon && <Icon name={icon} size={21} color={destructive ? 'danger' : 'primary'} />)}
      <View className="flex-1">
        <Text variant="label" weight={caption ? 'semibold' : 'medium'} tone={destructive ? 'danger' : 'ink'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" tone="muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {selected === undefined ? (
        <Icon name="chevron-forward" size={17} color="muted" />
      ) : (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={23}
          color={selected ? 'primary' : 'muted'}
        />
      )}
    </Pressable>
  );
}
