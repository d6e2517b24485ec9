import type { DateRange, DoseFilter } from '@/db/doseHistoryRepository';
import { type DoseState, isOpen } from '@/domain/doses/doseEvent';

import { type DoseServices, readDoses } from './doseContext';
import { selectDoses } from './loadDay';

/** Counts scheduled doses that are no longer open. */
export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  doseCount: number;
  /** From 0 to 1, or null when `doseCount` is 0. */
  takenFraction: number | null;
}

export async function loadAdherence(
  services: DoseServices,
  query: DoseFilter & DateRange,
): Promise<Adherence> {
  const allDoses = await readDoses(services, (context) => selectDoses(context, query));
  const doses = allDoses.filter((dose) => !dose.isAsNeeded && !isOpen(dose));
  const countDoses = (state: DoseState) => doses.filter((dose) => dose.state === state).length;
  const takenCount = countDoses('taken');
  return {
    takenCount,
    skippedCount: countDoses('skipped'),
    missedCount: countDoses('missed'),
    doseCount: doses.length,
    takenFraction: doses.length > 0 ? takenCount / doses.length : null,
  };
}
