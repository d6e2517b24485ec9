import { type Query, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { startMinuteTimer } from '@/services/startMinuteTimer';

import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

const queryKey = [DATABASE_QUERY_KEY];

const isFirstLoad = (query: Query) => query.state.data === undefined && query.isActive();

/** Requests that arrive during a refresh share one further refresh, so a burst of writes is cheap. */
function createQueryRefresher(queryClient: QueryClient): () => Promise<void> {
  let isRefreshing = false;
  let isRefreshRequested = false;
  return async () => {
    isRefreshRequested = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isRefreshRequested) {
      // A first load is left to finish, so that its screen shows. It may predate the write, though.
      isRefreshRequested = queryClient.isFetching({ queryKey, predicate: isFirstLoad }) > 0;
      await queryClient.invalidateQueries({ queryKey });
    }
    isRefreshing = false;
  };
}

/** Reloads database queries after each write, at the start of each minute and on foreground. */
export function useQueryRefresh(): void {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const refreshQueries = useMemo(() => createQueryRefresher(queryClient), [queryClient]);

  useEffect(() => database.subscribe(refreshQueries), [database, refreshQueries]);
  useEffect(() => startMinuteTimer(clock, 0, refreshQueries), [clock, refreshQueries]);
  useForegroundEffect(refreshQueries);
}
