import { Stack } from 'expo-router';
import { useMemo } from 'react';

import { useResponseOutcome } from '@/hooks/doses/useResponseOutcome';
import { ProfilesContext, useProfileList } from '@/hooks/useProfiles';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { useStackOptions } from './useStackOptions';

/** Every screen below this layout has an active profile. */
export function MainLayout() {
  const stackOptions = useStackOptions();
  const { data: profiles } = useProfileList();
  useResponseOutcome(profiles ?? []);
  const activeProfileId = usePreferencesStore((preferences) => preferences.activeProfileId);
  const context = useMemo(() => {
    if (!profiles?.length) return null;
    const activeProfile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0];
    return { profiles, activeProfile };
  }, [activeProfileId, profiles]);

  if (!context) return null;
  return (
    <ProfilesContext value={context}>
      <Stack screenOptions={stackOptions} />
    </ProfilesContext>
  );
}
