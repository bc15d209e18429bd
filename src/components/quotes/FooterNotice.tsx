import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/ui/Notice';

/** A Footer's banner that says why its form cannot be sent. It stays in view whatever the scroll position. */
export function FooterNotice(props: Pick<ComponentProps<typeof Notice>, 'message' | 'children'>) {
  // Above the keyboard it would cover the focused field.
  if (useKeyboardState((state) => state.isVisible)) return null;
  return (
    <View className="bg-page px-5 py-2">
      <Notice tone="red" icon="alert-circle" {...props} />
    </View>
  );
}
