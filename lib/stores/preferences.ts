import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import * as z from '@/vendor/zod';

const preferencesSchema = z.object({
  language: z.enum(['system', 'zh', 'en']),
  theme: z.enum(['system', 'light', 'dark']),
});

type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system' };

/** Settings of the device. They outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'menpai/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedValue) => preferencesSchema.safeParse(storedValue).data ?? DEFAULT_PREFERENCES,
    skipHydration: true,
  }),
);

/** Resolves with the defaults in place when the stored preferences are unreadable. */
export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}
