import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '@/config/theme';

/** Keeps the status bar legible over a picture. */
export function StatusBarScrim() {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradients.statusBar}
      locations={[0.3, 1]}
      className="pointer-events-none absolute left-0 right-0 top-0"
      style={{ height: insets.top * 1.7 }}
    />
  );
}
