import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Profile } from '@/domain/profile';
import { loadProfiles } from '@/services/profiles/profiles';

import { useDatabaseQuery } from './useDatabaseQuery';

interface Profiles {
  profiles: Profile[];
  activeProfile: Profile;
}

export const ProfilesContext = createContext<Profiles | null>(null);

export function useProfileList(): UseQueryResult<Profile[]> {
  return useDatabaseQuery(['profiles'], loadProfiles);
}

/** Available on every screen after onboarding. */
export function useProfiles(): Profiles {
  const profiles = use(ProfilesContext);
  if (!profiles) throw new Error('useProfiles requires a ProfilesContext provider');
  return profiles;
}
