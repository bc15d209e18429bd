import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';
import { ScreenScroll } from './ScreenScroll';
import { StatusBarScrim } from './StatusBarScrim';
import { TopBar } from './TopBar';

// Beyond this offset the content, not the hero, is behind the top bar.
const HERO_SCROLL_DISTANCE = 130;

interface HeroScreenProps {
  /** Shown in the top bar once the hero has scrolled away. */
  title?: string;
  /** Drawn edge to edge, under the status bar. The content overlaps its last 28 points. */
  hero: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function HeroScreen({ title, hero, actions, footer, children }: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  const [isPastHero, setIsPastHero] = useState(false);
  return (
    <View className="flex-1 bg-page">
      <ScreenScroll
        className=""
        onScroll={(event) => setIsPastHero(event.nativeEvent.contentOffset.y > HERO_SCROLL_DISTANCE)}
      >
        {hero}
        <View className="-mt-7 rounded-t-sheet bg-page pt-5">
          <OfflineBanner />
          <View className="gap-3.5 px-5">{children}</View>
        </View>
      </ScreenScroll>
      {footer}
      <StatusBarScrim />
      <View
        pointerEvents="box-none"
        className={clsx('absolute left-0 right-0 top-0', isPastHero && 'border-b border-line bg-page')}
        style={{ paddingTop: insets.top }}
      >
        <TopBar title={isPastHero ? title : undefined} actions={actions} />
      </View>
    </View>
  );
}
