import { useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Item } from '@/domain/items/item';
import type { LocalDate } from '@/domain/wallClock';
import { DATABASE_QUERY_KEY, useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { type Adherence, loadAdherence } from '@/services/doses/loadAdherence';
import { type HistoryDay, loadHistoryItems, loadHistoryPage } from '@/services/doses/loadHistory';

export function useHistoryItems(): UseQueryResult<Item[]> {
  const profileId = useProfiles().activeProfile.id;
  return useDatabaseQuery(['historyItems', profileId], (services) =>
    loadHistoryItems(services, profileId),
  );
}

/** The days with doses, newest first, loaded page by page. */
export function useHistoryDays(itemId: string | null) {
  const services = useServices();
  const profileId = useProfiles().activeProfile.id;
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'historyDays', profileId, itemId],
    queryFn: ({ pageParam }) =>
      loadHistoryPage(services, { profileId, itemId, to: pageParam ?? undefined }),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: ({ nextTo }) => nextTo,
    select: ({ pages }) => pages.flatMap(({ days }) => days),
    gcTime: 0,
  });
}

/** Null for a day without doses. The caller must remount when the active profile changes. */
export function useHistoryDay(
  itemId: string | null,
  date: LocalDate,
): UseQueryResult<HistoryDay | null> {
  const query = { profileId: useProfiles().activeProfile.id, itemId, to: date, dayCount: 1 };
  return useDatabaseQuery(
    ['historyDay', query],
    async (services) => {
      const { days } = await loadHistoryPage(services, query);
      return days.find((day) => day.date === date) ?? null;
    },
    { keepsPreviousData: true },
  );
}

/** The caller must remount when the active profile changes. */
export function useAdherence(range: {
  itemId: string | null;
  from: LocalDate;
  to: LocalDate;
}): UseQueryResult<Adherence> {
  const query = { ...range, profileId: useProfiles().activeProfile.id };
  return useDatabaseQuery(['adherence', query], (services) => loadAdherence(services, query), {
    keepsPreviousData: true,
  });
}
