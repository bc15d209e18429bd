import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { playSelectionHaptic } from '@/services/haptics';
import { showErrorToast } from '@/services/toast';

import { FullScreenOverlay } from './FullScreenOverlay';

interface CameraCaptureProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

/** An in-app camera: Android can kill the app while the system camera is open. */
export function CameraCapture({ onCapture, onClose }: CameraCaptureProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  function handleMountError() {
    showErrorToast(t('assistant.camera.failed'));
    onClose();
  }

  async function capturePhoto() {
    setIsReady(false);
    playSelectionHaptic();
    try {
      const picture = await cameraRef.current?.takePictureAsync();
      if (picture) onCapture(picture.uri);
    } catch {
      showErrorToast(t('assistant.camera.captureFailed'));
      setIsReady(true);
    }
  }

  return (
    <FullScreenOverlay label={t('assistant.camera.label')} onClose={onClose}>
      <View className="mx-2 flex-1 overflow-hidden rounded-sheet">
        <CameraView
          ref={cameraRef}
          facing="back"
          onCameraReady={() => setIsReady(true)}
          onMountError={handleMountError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View className="items-center gap-3.5 px-5 py-4">
        <Text variant="caption" tone="inverse" className="text-center">
          {t('assistant.camera.hint')}
        </Text>
        <Pressable
          role="button"
          aria-label={t('assistant.camera.shutter')}
          disabled={!isReady}
          onPress={capturePhoto}
          className="h-[74px] w-[74px] rounded-full border-4 border-inverse p-1 active:opacity-60"
        >
          <View className={isReady ? 'flex-1 rounded-full bg-card' : 'flex-1 rounded-full bg-muted'} />
        </Pressable>
      </View>
    </FullScreenOverlay>
  );
}
