import { useQuery } from '@tanstack/react-query';

import type { LabelRecord, LabelReference } from '@/domain/label';
import { useServices } from '@/hooks/useServices';
import { loadCachedLabel, refreshLabel } from '@/services/labels/loadLabel';

interface LabelState {
  label: LabelRecord | null;
  /** Why the current label could not be fetched. `label` is then the cached copy, if any. */
  refreshError: Error | null;
  refresh(): void;
}

/**
 * Gives the cached copy at once and replaces it with the current one. A label can be 1 MB, so it is
 * read once instead of after every write, as `useDatabaseQuery` would.
 */
export function useLabel({ source, id }: LabelReference): LabelState {
  const services = useServices();
  const cached = useQuery({
    queryKey: ['cachedLabel', id],
    queryFn: () => loadCachedLabel(services, id),
    gcTime: 0,
  });
  const current = useQuery({
    queryKey: ['currentLabel', source, id],
    queryFn: ({ signal }) => refreshLabel(services, { source, id }, signal),
    gcTime: 0,
  });
  return {
    label: current.data ?? cached.data ?? null,
    refreshError: cached.isPending ? null : current.error,
    refresh: () => void current.refetch(),
  };
}
