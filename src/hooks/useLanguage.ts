import { useLocales } from 'expo-localization';
import { useLayoutEffect, useSyncExternalStore } from 'react';

import { getLanguage, i18n, type Language, resolveLanguage } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

export function useDeviceLanguage(): Language {
  return resolveLanguage(useLocales().map((locale) => locale.languageCode));
}

/** Applies the language chosen in Profile, or else the phone's. */
export function useLanguagePreference(): void {
  const preferredLanguage = usePreferencesStore((state) => state.language);
  const deviceLanguage = useDeviceLanguage();
  const language = preferredLanguage ?? deviceLanguage;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
