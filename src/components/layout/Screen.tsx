import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A TopBar or a PageTitle. */
  header?: ReactNode;
  /** Replaces the offline banner's default text. */
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({ header, offlineMessage, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {header}
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}
