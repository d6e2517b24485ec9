import {
  selectCurrentEvents,
  selectEvents,
  selectUnconfirmedMisses,
} from '@/db/doseEventRepository';
import { type Dose, toDose } from '@/domain/doses/dose';
import {
  compareByTime,
  type DoseEvent,
  getMsUntilDue,
  isAnswered,
  isUnconfirmedMiss,
} from '@/domain/doses/doseEvent';
import { addDays, DAY_MS, toInstant } from '@/domain/wallClock';
import { requireItem } from '@/services/items/requireItem';

import { changeDoseState } from './changeDoseState';
import { type DoseContext, type DoseServices, readDoses, writeDoses } from './doseContext';

/**
 * Returns the dose before each of `doses` if all of those were missed in the last 24 hours, and
 * otherwise nothing. A user who marks `doses` early probably took these late.
 */
export function loadPrecedingMisses(services: DoseServices, doses: Dose[]): Promise<Dose[]> {
  return readDoses(services, async ({ connection, now }) => {
    const itemIds = doses.map(({ itemId }) => itemId);
    const events = await selectCurrentEvents(connection, itemIds, addDays(now.date, -1));
    const findPrevious = (dose: Dose) =>
      events
        .filter((event) => event.itemId === dose.itemId && compareByTime(event, dose) < 0)
        .pop();
    const misses = doses
      .flatMap((dose) => findPrevious(dose) ?? [])
      .map((event) => toDose(event, now))
      .filter((dose) => isUnconfirmedMiss(dose) && getMsUntilDue(dose, now) > -DAY_MS);
    return misses.length === doses.length ? misses : [];
  });
}

function markTakenOnTime(context: DoseContext, event: DoseEvent): Promise<void> {
  const actedAt = toInstant(event, context.now.timeZone);
  return changeDoseState(context, event, { state: 'taken', actedAt });
}

/** Corrects missed doses to taken at their scheduled times. `undoDoses` reverts it. */
export function correctMissedDoses(services: DoseServices, doseIds: string[]): Promise<void> {
  return writeDoses(services, async (context) => {
    for (const event of await selectEvents(context.connection, doseIds)) {
      if (!isAnswered(event)) await markTakenOnTime(context, event);
    }
  });
}

/** Answers Today's question about a course's missed doses. Either answer ends the question. */
export function resolveCourseOverrun(
  services: DoseServices,
  itemId: string,
  state: 'taken' | 'missed',
): Promise<void> {
  return writeDoses(services, async (context) => {
    const { connection, now } = context;
    const { courseStart } = await requireItem(connection, itemId);
    const misses = await selectUnconfirmedMisses(connection, itemId, courseStart ?? now.date);
    for (const event of misses) {
      if (state === 'taken') await markTakenOnTime(context, event);
      else await changeDoseState(context, event, { state, actedAt: now.instant });
    }
  });
}
