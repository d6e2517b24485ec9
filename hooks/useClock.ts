import { useQuery } from '@tanstack/react-query';

import { type Formatter, getFormatter } from '@/domain/formatter';
import { toWallClock, type WallClock } from '@/domain/wallClock';

import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useServices } from './useServices';

/** Re-renders the caller whenever `read` returns a different value at a query refresh. */
function useRefreshedValue<Value extends object>(name: string, read: () => Value): Value {
  const query = useQuery({
    queryKey: [DATABASE_QUERY_KEY, name],
    queryFn: read,
    initialData: read,
    gcTime: 0,
  });
  return query.data;
}

/** The current local date and time. It updates each minute. */
export function useWallClock(): WallClock {
  const { clock } = useServices();
  return useRefreshedValue('wallClock', () => toWallClock(clock.getNow(), clock.getTimeZone()));
}

/** Formats dates and times as the device does. */
export function useFormatter(): Formatter {
  const { clock } = useServices();
  const preferences = useRefreshedValue('displayPreferences', () => clock.getDisplayPreferences());
  return getFormatter(preferences);
}
