import type { Dose } from '@/domain/doses/dose';
import { isAnswered } from '@/domain/doses/doseEvent';
import { MINUTE_MS } from '@/domain/wallClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadDose } from '@/services/doses/loadHistory';

/** Later changes go through the dose sheet, where they cannot happen by accident. */
const UNDO_WINDOW_MS = 10 * MINUTE_MS;

/** Returns those of `doseIds` that are still answered and were answered recently. */
export function useUndoableDoses(doseIds: string[]): Dose[] {
  const query = useDatabaseQuery(
    ['undoableDoses', doseIds],
    async (services) => {
      const doses = await Promise.all(doseIds.map((id) => loadDose(services, id)));
      const cutoff = services.clock.getNow().getTime() - UNDO_WINDOW_MS;
      return doses
        .filter((dose) => dose !== null)
        .filter((dose) => isAnswered(dose) && (dose.actedAt?.getTime() ?? 0) > cutoff);
    },
    { keepsPreviousData: true },
  );
  return query.data ?? [];
}
