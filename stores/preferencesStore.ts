import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { TextSize } from '@/constants/typography';

interface Preferences {
  textSize: TextSize;
  activeProfileId: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ textSize: 'large', activeProfileId: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setTextSize(textSize: TextSize): void {
  usePreferencesStore.setState({ textSize });
}

export function setActiveProfile(activeProfileId: string): void {
  usePreferencesStore.setState({ activeProfileId });
}
