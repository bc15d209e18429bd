import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { REPLY_BUBBLE_CLASSES } from './ReplyBubble';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;
const MIN_OPACITY = 0.3;

export function TypingIndicator() {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('assistant.typing')}
      accessible
      className={`${REPLY_BUBBLE_CLASSES} h-11 flex-row items-center gap-1.5`}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function TypingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(MIN_OPACITY);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)));
  }, [opacity, delayMs]);
  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-primary" />
    </Animated.View>
  );
}
