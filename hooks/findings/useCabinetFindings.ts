import type { UseQueryResult } from '@tanstack/react-query';

import type { ItemFindings } from '@/domain/findings/itemFindings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { loadCabinetFindings } from '@/services/findings/cabinetFindings';

/** The findings of every item of the active profile. All callers share one query. */
export function useCabinetFindings(): UseQueryResult<ItemFindings[]> {
  const profileId = useProfiles().activeProfile.id;
  return useDatabaseQuery(['cabinetFindings', profileId], (services) =>
    loadCabinetFindings(services, profileId),
  );
}
