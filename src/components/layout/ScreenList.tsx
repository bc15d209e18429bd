import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { sizes } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { useRefreshControl } from './useRefreshControl';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

function RowGap() {
  return <View className="h-2.5" />;
}

/** The virtualized body of a Screen. With `numColumns`, give each cell a horizontal margin of half a gap. */
export function ScreenList<Item>({ onRefresh, numColumns = 1, ...props }: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      numColumns={numColumns}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: numColumns > 1 ? sizes.gutter - sizes.gap / 2 : sizes.gutter,
        paddingTop: 4,
        paddingBottom: bottomInset + sizes.gutter,
      }}
      {...props}
    />
  );
}
