import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Reloads database queries after each write, at the start of each minute and on foreground. */
export function useQueryRefresh(): void {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refreshQueries = async () => {
      // Invalidation alone would let a first load that began before the write count as current.
      await queryClient.cancelQueries({ queryKey: [DATABASE_QUERY_KEY] });
      await queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
    };

    let timer: ReturnType<typeof setTimeout>;
    const scheduleMinuteRefresh = () => {
      const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
      timer = setTimeout(() => {
        void refreshQueries();
        scheduleMinuteRefresh();
      }, delayMs);
    };
    scheduleMinuteRefresh();

    const unsubscribeDatabase = database.subscribe(refreshQueries);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshQueries();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeDatabase();
      appStateSubscription.remove();
    };
  }, [clock, database, queryClient]);
}
