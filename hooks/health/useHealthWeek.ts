import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useWallClock } from '@/hooks/useClock';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import {
  type HealthWeek,
  loadHealthWeek,
  requestHealthPermission,
} from '@/services/health/loadHealthWeek';

/** Reloads at midnight and on foreground, since permissions change in another app. */
export function useHealthWeek() {
  const services = useServices();
  const { date } = useWallClock();
  // Health Connect does not tell a denial from a request that was never made.
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const query = useQuery({
    queryKey: ['healthWeek', date],
    queryFn: () => loadHealthWeek(services),
    select: (week): HealthWeek =>
      week.status === 'needsPermission' && hasRequestedPermission ? { status: 'denied' } : week,
    gcTime: 0,
  });
  const { refetch } = query;

  useForegroundEffect(refetch);

  const requestPermission = useAction(async () => {
    await requestHealthPermission(services);
    await refetch();
    setHasRequestedPermission(true);
  });

  return { query, requestPermission };
}
