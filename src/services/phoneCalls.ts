import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { formatPhoneNumber } from '@/domain/phoneNumber';

import { showErrorToast } from './toast';

/** Opens the dialer. A device without one shows the number instead. */
export function dialPhoneNumber(phoneNumber: string): void {
  openURL(`tel:${phoneNumber}`).catch(() =>
    showErrorToast(t('vendors.callFailed', { phoneNumber: formatPhoneNumber(phoneNumber) })),
  );
}
