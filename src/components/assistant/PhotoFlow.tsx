import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { PhotoAttachment } from '@/hooks/usePhotoAttachment';

import { CameraCapture } from './CameraCapture';

/** The sheet or camera for the attachment's current step. */
export function PhotoFlow({ attachment }: { attachment: PhotoAttachment }) {
  const { t } = useTranslation();
  const { step, canAskForCamera, openCamera, openGallery, attachCapture, close } = attachment;
  const galleryAction: SheetAction = {
    label: t('assistant.photo.choose'),
    icon: 'images-outline',
    onPress: openGallery,
  };

  switch (step) {
    case null:
      return null;
    case 'camera':
      return <CameraCapture onCapture={attachCapture} onClose={close} />;
    case 'source':
      return (
        <ActionSheet
          title={t('assistant.photo.sourceTitle')}
          subtitle={t('assistant.photo.privacy')}
          actions={[
            { label: t('assistant.photo.take'), icon: 'camera-outline', onPress: openCamera },
            galleryAction,
          ]}
          onClose={close}
        />
      );
    case 'denied':
      return (
        <ActionSheet
          title={t('assistant.camera.deniedTitle')}
          subtitle={t('assistant.camera.deniedMessage')}
          actions={[
            canAskForCamera
              ? { label: t('assistant.camera.allow'), icon: 'camera-outline', onPress: openCamera }
              : {
                  label: t('assistant.camera.openSettings'),
                  icon: 'settings-outline',
                  onPress: () => void Linking.openSettings(),
                },
            galleryAction,
            { label: t('assistant.camera.textOnly'), icon: 'chatbubble-outline', onPress: close },
          ]}
          onClose={close}
        />
      );
  }
}
