import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '@/domain/wallClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { type Day, loadDay } from '@/services/doses/loadDay';
import { loadToday, type TodayOverview } from '@/services/doses/loadToday';

export interface TodayData extends TodayOverview {
  day: Day;
}

/**
 * One query, so that the next dose and the day's list never disagree. The caller must remount
 * when the active profile changes.
 */
export function useToday(date: LocalDate): UseQueryResult<TodayData> {
  const profileId = useProfiles().activeProfile.id;
  return useDatabaseQuery(
    ['today', profileId, date],
    async (services) => {
      const [overview, day] = await Promise.all([
        loadToday(services, profileId),
        loadDay(services, profileId, date),
      ]);
      return { ...overview, day };
    },
    { keepsPreviousData: true },
  );
}
