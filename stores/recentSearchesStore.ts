import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { isSameQuery } from '@/domain/labels/searchQuery';

const MAX_RECENT_SEARCH_COUNT = 8;

interface RecentSearches {
  /** Newest first. */
  queriesByProfileId: Record<string, string[] | undefined>;
}

export const useRecentSearchesStore = create<RecentSearches>()(
  persist((): RecentSearches => ({ queriesByProfileId: {} }), {
    name: 'recentSearches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function updateQueries(profileId: string, update: (queries: string[]) => string[] | undefined) {
  useRecentSearchesStore.setState(({ queriesByProfileId }) => ({
    queriesByProfileId: {
      ...queriesByProfileId,
      [profileId]: update(queriesByProfileId[profileId] ?? []),
    },
  }));
}

export function addRecentSearch(profileId: string, query: string): void {
  updateQueries(profileId, (queries) =>
    [query, ...queries.filter((other) => !isSameQuery(other, query))].slice(
      0,
      MAX_RECENT_SEARCH_COUNT,
    ),
  );
}

export function clearRecentSearches(profileId: string): void {
  updateQueries(profileId, () => undefined);
}
