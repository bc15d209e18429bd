import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

import { getErrorMessage } from './apiError';

const BRIEF_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : BRIEF_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For `promise.catch(showFailure)` and a mutation's `onError`. */
export function showFailure(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}
