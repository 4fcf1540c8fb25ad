import type { Language } from '@cantera/domain/common/wording';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null }), {
    name: 'cantera.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
