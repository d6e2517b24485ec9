import type { Dose } from '@/domain/doses/dose';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadUndoableDoses } from '@/services/doses/loadCurrentDoses';

export function useUndoableDoses(doseIds: string[]): Dose[] {
  const query = useDatabaseQuery(
    ['undoableDoses', doseIds],
    (services) => loadUndoableDoses(services, doseIds),
    { keepsPreviousData: true },
  );
  return query.data ?? [];
}
