import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface FooterProps {
  /** A full-width strip above the row. */
  banner?: ReactNode;
  /** Laid out in a row: give the main Button `flex-1`. */
  children: ReactNode;
}

/** The last child of a Screen. It stays above the home indicator and the keyboard. */
export function Footer({ banner, children }: FooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      {banner}
      <View
        className="flex-row items-center gap-2.5 border-t border-line bg-card px-5 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
