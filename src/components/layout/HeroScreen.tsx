import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';
import { ScreenScroll } from './ScreenScroll';
import { StatusBarScrim } from './StatusBarScrim';
import { TopBar } from './TopBar';

interface HeroScreenProps {
  /** Drawn edge to edge, under the status bar. The content overlaps its last 28 points. */
  hero: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function HeroScreen({ hero, actions, footer, children }: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <ScreenScroll className="">
        {hero}
        <View className="-mt-7 rounded-t-sheet bg-page pt-5">
          <OfflineBanner />
          <View className="gap-3.5 px-5">{children}</View>
        </View>
      </ScreenScroll>
      {footer}
      <StatusBarScrim />
      <View pointerEvents="box-none" className="absolute left-0 right-0" style={{ top: insets.top }}>
        <TopBar actions={actions} />
      </View>
    </View>
  );
}
