import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

interface PartyRowProps {
  name: string;
  caption: string;
  /** Shown at the end of the row, or below the caption when the row is narrow. */
  children?: ReactNode;
}

/** A vendor or a homeowner: avatar, name and caption. */
export function PartyRow({ name, caption, children }: PartyRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow basis-[140px] gap-0.5">
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
