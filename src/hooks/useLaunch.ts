import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { watchNetwork } from '@/services/network';
import { restoreSession } from '@/services/session';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Loads the fonts and device storage, then hides the splash screen. Returns whether the app can render. */
export function useLaunch(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    ...Ionicons.font,
  });
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<Error | null>(null);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    Promise.all([usePreferencesStore.persist.rehydrate(), restoreSession()]).then(
      () => setIsRestored(true),
      setRestoreError,
    );
    return watchNetwork();
  }, []);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (restoreError) throw restoreError;
  return isReady;
}
