import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="min-h-7 pt-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </View>
  );
}
