import { selectEvents } from '@/db/doseEventRepository';
import { type Dose, toDose } from '@/domain/doses/dose';
import { isAnswered, isOpen } from '@/domain/doses/doseEvent';
import { addDays, MINUTE_MS } from '@/domain/wallClock';

import { type DoseServices, readDoses } from './doseContext';
import { selectDoses } from './loadDay';

/** Later changes go through the dose sheet, where they cannot happen by accident. */
const UNDO_WINDOW_MS = 10 * MINUTE_MS;

/** Returns the profile's open doses that are due or nearly so, in time order. */
export function loadCurrentDoses(services: DoseServices, profileId: string): Promise<Dose[]> {
  return readDoses(services, async (context) => {
    const { date } = context.now;
    const doses = await selectDoses(context, { profileId, from: addDays(date, -1), to: date });
    return doses.filter(
      (dose) => isOpen(dose) && !dose.isEarly && dose.zoneChangeEffect !== 'passed',
    );
  });
}

/** Returns those of `doseIds` that are still answered and were answered recently. */
export function loadUndoableDoses(services: DoseServices, doseIds: string[]): Promise<Dose[]> {
  return readDoses(services, async ({ connection, now }) => {
    const cutoff = new Date(now.instant.getTime() - UNDO_WINDOW_MS);
    return (await selectEvents(connection, doseIds))
      .filter((event) => isAnswered(event) && event.actedAt !== null && event.actedAt > cutoff)
      .map((event) => toDose(event, now));
  });
}
