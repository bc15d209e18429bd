import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compressPhoto, pickPhoto } from '@/services/photos';
import { showErrorToast } from '@/services/toast';

export type PhotoAttachment = ReturnType<typeof usePhotoAttachment>;

/** The steps from the photo button to a compressed photo: source, camera permission, and capture or gallery. */
export function usePhotoAttachment(onAttach: (photoUri: string) => void) {
  const { t } = useTranslation();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [step, setStep] = useState<'source' | 'denied' | 'camera' | null>(null);
  const [isCompressing, setIsCompressing] = useState(false);

  async function attachPhoto(compressedUri: Promise<string | null>) {
    setStep(null);
    setIsCompressing(true);
    try {
      const photoUri = await compressedUri;
      if (photoUri) onAttach(photoUri);
    } catch {
      showErrorToast(t('assistant.photo.unreadable'));
    } finally {
      setIsCompressing(false);
    }
  }

  return {
    step,
    isCompressing,
    canAskForCamera: permission?.canAskAgain ?? true,
    // The permission is read on every press, because the user can change it in Settings meanwhile.
    open: async () =>
      setStep((await getPermission()).status === PermissionStatus.DENIED ? 'denied' : 'source'),
    openCamera: async () => setStep((await requestPermission()).granted ? 'camera' : 'denied'),
    openGallery: () => attachPhoto(pickPhoto('chat')),
    attachCapture: (uri: string) => attachPhoto(compressPhoto(uri, 'chat')),
    close: () => setStep(null),
  };
}
