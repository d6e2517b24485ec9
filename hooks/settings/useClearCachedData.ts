import { useQueryClient } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY } from '@/hooks/useDatabaseQuery';
import { useRecentSearchesStore } from '@/stores/recentSearchesStore';
import { useScanStore } from '@/stores/scanStore';

/** Returns a function that clears the searches, scans and requests kept outside the database. */
export function useClearCachedData(): () => void {
  const queryClient = useQueryClient();
  return () => {
    useRecentSearchesStore.setState(useRecentSearchesStore.getInitialState());
    useScanStore.setState(useScanStore.getInitialState());
    queryClient.getMutationCache().clear();
    // Database queries reload after a write. Removing one would detach the screens that show it.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== DATABASE_QUERY_KEY });
  };
}
