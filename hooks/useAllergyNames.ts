import type { UseQueryResult } from '@tanstack/react-query';

import { loadAllergyNames } from '@/services/profiles/allergies';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useAllergyNames(profileId: string): UseQueryResult<string[]> {
  return useDatabaseQuery(['allergyNames', profileId], (services) =>
    loadAllergyNames(services, profileId),
  );
}
