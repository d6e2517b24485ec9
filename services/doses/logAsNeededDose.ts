import { insertEvents, selectEventAt } from '@/db/doseEventRepository';
import { toWallClock } from '@/domain/wallClock';
import { requireItem } from '@/services/items/requireItem';

import { checkNotInFuture } from './answerDoses';
import { changeDoseState } from './changeDoseState';
import { type DoseServices, writeDoses } from './doseContext';
import { createEvent } from './itemStates';

/** Returns the dose's id; `undoDoses` removes it. Two logs in one minute count as one dose. */
export function logAsNeededDose(
  services: DoseServices,
  itemId: string,
  takenAt?: Date,
): Promise<string> {
  return writeDoses(services, async (context) => {
    const { connection, now, createId } = context;
    const actedAt = takenAt ?? now.instant;
    checkNotInFuture(context, actedAt);

    const item = await requireItem(connection, itemId);
    const wallClock = toWallClock(actedAt, now.timeZone);
    const existing = await selectEventAt(connection, itemId, wallClock);
    const event = existing ?? { ...createEvent(createId(), item, wallClock), isAsNeeded: true };
    if (!existing) await insertEvents(connection, [{ ...event, state: 'taken' }]);
    await changeDoseState(context, event, { state: 'taken', actedAt });
    return event.id;
  });
}
