import { t } from 'i18next';

import englishStrings from '@/i18n/en/admin.json';

import { ApiError } from './apiError';

type ServerErrorKey = keyof typeof englishStrings.serverErrors;

function isServerErrorKey(key: string): key is ServerErrorKey {
  return key in englishStrings.serverErrors;
}

/** The server's field errors have no codes, so their English text identifies them. An unknown one is unchanged. */
export function translateServerMessage(message: string): string {
  const key = Object.keys(englishStrings.serverErrors)
    .filter(isServerErrorKey)
    .find((candidate) => englishStrings.serverErrors[candidate] === message);
  return key ? t(`admin.serverErrors.${key}`) : message;
}

export function getFieldErrors(error: unknown): { name: string; message: string }[] {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  return Object.entries(fieldErrors).map(([name, message]) => ({
    name,
    message: translateServerMessage(message),
  }));
}
