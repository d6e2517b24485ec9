import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Services } from '@/services/services';

import { useServices } from './useServices';

/** Queries whose key starts with this reload after each write, each minute and on foreground. */
export const DATABASE_QUERY_KEY = 'database';

/**
 * `key` must hold every input of `load`, and `load` must not return undefined. With
 * `keepsPreviousData`, the last result stays while a changed key loads: never use it with a key
 * that holds a profile id, unless the screen remounts when the profile changes.
 */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  load: (services: Services) => Promise<Result>,
  options: { keepsPreviousData?: boolean } = {},
): UseQueryResult<Result> {
  const services = useServices();
  // A covered screen keeps its data, and reloads it when it shows again.
  const isFocused = useIsFocused();
  return useQuery({
    enabled: isFocused,
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => load(services),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    gcTime: 0,
  });
}
