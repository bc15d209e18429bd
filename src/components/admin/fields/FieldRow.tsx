import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Places fields side by side, or stacks them on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-3.5">
      {Children.map(children, (field) => (
        <View className="grow basis-[150px]">{field}</View>
      ))}
    </View>
  );
}
