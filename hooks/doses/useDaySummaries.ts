import type { DaySummary } from '@/domain/doses/dose';
import type { LocalDate } from '@/domain/wallClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { loadDaySummaries } from '@/services/doses/loadDay';

export type DaySummaries = Partial<Record<LocalDate, DaySummary>>;

/** The active profile's summaries by date. Undefined until they have loaded. */
export function useDaySummaries(range: {
  from: LocalDate;
  to: LocalDate;
  itemId?: string | null;
}): DaySummaries | undefined {
  const query = { ...range, profileId: useProfiles().activeProfile.id };
  return useDatabaseQuery(['daySummaries', query], (services) => loadDaySummaries(services, query))
    .data;
}
