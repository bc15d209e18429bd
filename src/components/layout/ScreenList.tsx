import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { sizes } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { useRefreshControl } from './useRefreshControl';

// About one row beyond the screen. Every mounted row can render again on a search keystroke.
const DRAW_DISTANCE = 100;

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  /** The list returns to its top when this changes, for example with the search text. */
  scrollResetKey?: string;
}

function RowGap() {
  return <View className="h-2.5" />;
}

/** The virtualized body of a Screen. */
export function ScreenList<Item>({ onRefresh, scrollResetKey, ...props }: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingTop: 4,
        paddingBottom: bottomInset + sizes.gutter,
      }}
      {...props}
    />
  );
}
