import type { TFunction } from 'i18next';
import { string } from 'yup';

/** Counts code points, as the server does; `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Trimmed text within the limits. A `minLength` of 0 makes the field optional. */
export function createTextSchema(t: TFunction, { minLength = 1, maxLength }: TextLimits) {
  const tooShortMessage =
    minLength === 1 ? t('common.validation.required') : t('common.validation.tooShort', { minLength });
  return string()
    .trim()
    .defined()
    .test('minLength', tooShortMessage, (text) => countCharacters(text) >= minLength)
    .test(
      'maxLength',
      t('common.validation.tooLong', { maxLength }),
      (text) => countCharacters(text) <= maxLength,
    );
}
