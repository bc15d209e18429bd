import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

interface PartyRowProps {
  name: string;
  caption: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** A vendor or a homeowner: avatar, name and caption. */
export function PartyRow({ name, caption, children }: PartyRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}
