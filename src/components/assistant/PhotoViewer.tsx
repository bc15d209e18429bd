import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ChatPhoto } from './ChatPhoto';
import { FullScreenOverlay } from './FullScreenOverlay';

const MAX_SCALE = 4;

export function PhotoViewer({ source, onClose }: { source: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <FullScreenOverlay label={t('assistant.photo.label')} onClose={onClose}>
      <ZoomablePhoto source={source} />
    </FullScreenOverlay>
  );
}

function ZoomablePhoto({ source }: { source: string }) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange))))
    .onEnd(() => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const panGesture = Gesture.Pan().onChange(({ changeX, changeY }) => {
    if (scale.get() === 1) return;
    offsetX.set(offsetX.get() + changeX);
    offsetY.set(offsetY.get() + changeY);
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
      <Animated.View style={[{ flex: 1 }, zoomStyle]}>
        <ChatPhoto
          source={source}
          fit="cutout"
          label={t('assistant.photo.label')}
          className="mb-14 flex-1 bg-ink"
        />
      </Animated.View>
    </GestureDetector>
  );
}
