import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/config/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SheetPortal } from './SheetHost';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 90;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** `fit` wraps the children in a padded ScrollView; `full` gives the whole height to children that scroll themselves. */
  height?: 'fit' | 'full';
  children?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. The children render in the SheetHost one pass after the caller,
 * so a text input keeps its state in a child component: a value from the caller would move the cursor.
 */
export function Sheet(props: SheetProps) {
  return (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  );
}

function SheetPanel({ title, subtitle, onClose, action, footer, height = 'fit', children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      const isDismissed = event.translationY > DISMISS_DRAG_DISTANCE;
      if (isDismissed) scheduleOnRN(onClose);
      // The delay lets a dismissed sheet slide out from where it was released.
      dragOffset.set(withDelay(isDismissed ? durationsMs.sheet : 0, withTiming(0)));
    });
  const heightStyle = height === 'full' ? styles.full : styles.fit;

  useHardwareBack(onClose);

  return (
    <View className="absolute inset-0" aria-modal onAccessibilityEscape={onClose}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.fade)}
        exiting={FadeOut.duration(durationsMs.fade)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View
          entering={SlideInDown.duration(durationsMs.sheet)}
          exiting={SlideOutDown.duration(durationsMs.fade)}
          style={heightStyle}
        >
          <Animated.View style={[heightStyle, dragStyle]}>
            <View
              role="dialog"
              aria-label={title}
              className="overflow-hidden rounded-t-sheet bg-card"
              style={[heightStyle, { paddingBottom: height === 'full' && !footer ? 0 : insets.bottom + 12 }]}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-5 pb-3 pt-2.5">
                  <View className="mb-2 h-1 w-10 self-center rounded-full bg-ink/15" />
                  <View className="min-h-11 flex-row items-center gap-3">
                    <Text role="heading" variant="headline" numberOfLines={3} className="flex-1">
                      {title}
                    </Text>
                    {action}
                  </View>
                  {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
                </View>
              </GestureDetector>
              {height === 'full' ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView
                  bounces={false}
                  keyboardShouldPersistTaps="handled"
                  className="shrink grow-0"
                  contentContainerClassName="gap-3.5 px-5 py-px"
                >
                  {children}
                </ScrollView>
              )}
              {footer && <View className="gap-2.5 px-5 pt-3.5">{footer}</View>}
            </View>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

// Reanimated and keyboard-controller views ignore className on iOS and Android.
const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  fit: { flexShrink: 1 },
  full: { flex: 1 },
});
