import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import {
  getNextOffset,
  searchByName,
  type SearchFilters,
} from '@/services/identification/searchByName';

const STALE_TIME_MS = 5 * 60_000;

export type NameSearch = ReturnType<typeof useNameSearch>;

/** A change of `query` or of the filters aborts the superseded request. */
export function useNameSearch(query: string) {
  const services = useServices();
  const [selection, setSelection] = useState<{ query: string; filters: SearchFilters }>();
  const filters = selection?.query === query ? selection.filters : {};

  const results = useInfiniteQuery({
    queryKey: ['nameSearch', query, filters],
    queryFn: ({ pageParam, signal }) =>
      searchByName(services, { query, filters, offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam: (_lastPage, pages) => getNextOffset(pages),
    enabled: query !== '',
    staleTime: STALE_TIME_MS,
  });

  return {
    results,
    filters,
    setFilters: (newFilters: SearchFilters) => setSelection({ query, filters: newFilters }),
  };
}
