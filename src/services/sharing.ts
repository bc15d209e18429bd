import * as Sharing from 'expo-sharing';
import { t } from 'i18next';

import { showErrorToast } from './toast';

// iOS identifies a file's type by its Uniform Type Identifier, Android by its MIME type.
const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
} as const;

interface ShareOptions {
  mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS;
  title: string;
}

/** Opens the system share sheet for a local file. On a device without one, it shows an error toast. */
export async function shareFile(uri: string, { mimeType, title }: ShareOptions): Promise<void> {
  if (!(await Sharing.isAvailableAsync())) {
    showErrorToast(t('common.sharingUnavailable'));
    return;
  }
  await Sharing.shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: title });
}
