import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useWallClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { loadHealthWeek, requestHealthPermission } from '@/services/health/loadHealthWeek';

/** Reloads at midnight and on foreground, since permissions change in another app. */
export function useHealthWeek() {
  const services = useServices();
  const { date } = useWallClock();
  const query = useQuery({
    queryKey: ['healthWeek', date],
    queryFn: () => loadHealthWeek(services),
    gcTime: 0,
  });
  const { refetch } = query;
  // Health Connect does not tell a denial from a request that was never made.
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  const requestPermission = useAction(async () => {
    await requestHealthPermission(services);
    await refetch();
    setHasRequestedPermission(true);
  });

  return { query, requestPermission, hasRequestedPermission };
}
