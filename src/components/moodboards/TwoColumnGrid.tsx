import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Give each child `grow`, so that the two of a row have the same height. */
export function TwoColumnGrid({ children }: { children: ReactNode }) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (cell) => (
        <View className="w-1/2 p-1">{cell}</View>
      ))}
    </View>
  );
}
