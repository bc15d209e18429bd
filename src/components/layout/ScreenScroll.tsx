import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes } from '@/config/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { useRefreshControl } from './useRefreshControl';

// The Footer, with its banner, covers this much above the keyboard.
const FOCUSED_FIELD_CLEARANCE = sizes.footer + 60;

interface ScreenScrollProps {
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
  /** Replaces the default gutter and gap. */
  className?: string;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The scrolling body of a Screen. It keeps the focused field above the keyboard and the Footer. */
export function ScreenScroll({
  onRefresh,
  onScroll,
  className = 'gap-3.5 px-5 pt-1',
  ref,
  children,
}: ScreenScrollProps) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      onScroll={onScroll}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className={clsx('grow', className)} style={{ paddingBottom: bottomInset + sizes.gutter }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
