import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

/** A Footer's banner that says why its form cannot be sent. It stays in view whatever the scroll position. */
export function FooterNotice(props: Pick<ComponentProps<typeof Notice>, 'message' | 'children'>) {
  return (
    <View className="bg-page px-5 py-2">
      <Notice tone="red" icon="alert-circle" {...props} />
    </View>
  );
}
