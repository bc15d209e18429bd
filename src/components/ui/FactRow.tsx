import { View } from 'react-native';

import { Text } from './Text';

/** A read-only ListGroup row. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-4 px-3.5 py-2.5">
      <Text variant="caption" tone="muted" className="max-w-[45%]">
        {label}
      </Text>
      <Text variant="caption" weight="medium" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
