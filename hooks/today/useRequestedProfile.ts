import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';

import { setActiveProfile } from '@/stores/preferencesStore';

/** Activates the profile that a tapped reminder names. Returns a value that changes with each tap. */
export function useRequestedProfile(): string | undefined {
  const { profileId, openedAt } = useLocalSearchParams<{ profileId?: string; openedAt?: string }>();
  useLayoutEffect(() => {
    if (profileId) setActiveProfile(profileId);
  }, [profileId, openedAt]);
  return openedAt;
}
