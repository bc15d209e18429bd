import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n';
import { STORAGE_PREFIX } from '@/services/deviceStorage';

export interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  lengthUnit: 'metres' | 'feet';
}

/** Device-wide settings; change them with `usePreferencesStore.setState`. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: null, lengthUnit: 'metres' }), {
    name: `${STORAGE_PREFIX}preferences`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
