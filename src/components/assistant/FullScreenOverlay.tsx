import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { SheetPortal } from '@/components/ui/SheetHost';
import { useHardwareBack } from '@/hooks/useHardwareBack';

interface FullScreenOverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dark layer over the whole app, open while it is mounted. */
export function FullScreenOverlay({ label, onClose, children }: FullScreenOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  return (
    <SheetPortal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
        className="absolute inset-0 bg-ink"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <StatusBar style="light" />
        <View className="z-10 px-5 py-2">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </SheetPortal>
  );
}
