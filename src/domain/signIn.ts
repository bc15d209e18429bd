import type { TFunction } from 'i18next';
import { object, string } from 'yup';

import { normalizeDigits } from './numbers';

export const SIGN_IN_CODE_LENGTH = 6;

export function createEmailFormSchema(t: TFunction) {
  const message = t('auth.invalidEmail');
  return object({
    email: string().trim().lowercase().required(message).email(message).matches(/@.+\./, message),
  });
}

/** Keeps the digits of a typed or pasted code. */
export function normalizeSignInCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
