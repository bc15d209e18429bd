import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { hi } from './hi';

export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- `use` is a method of the default instance.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
});

/** The first supported language among the codes, which are in order of preference. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}

export function getLanguage(): Language {
  return resolveLanguage([i18n.language]);
}

export { i18n };
