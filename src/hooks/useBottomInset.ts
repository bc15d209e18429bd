import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/config/theme';

/** The height that the home indicator and, on a tab's screen, the tab bar cover. */
export function useBottomInset(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isTabScreen ? sizes.tabBar : 0);
}
