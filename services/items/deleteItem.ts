import {
  deleteEvents,
  insertEvents,
  selectCurrentEvents,
  updateEvents,
} from '@/db/doseEventRepository';
import { updateItem } from '@/db/itemRepository';
import { type DoseEvent, isOpen, isOverdue } from '@/domain/doses/doseEvent';
import { type DoseServices, writeDoses } from '@/services/doses/doseContext';

import { requireItem } from './requireItem';

/** What `restoreItem` needs to undo a deletion. */
export interface ItemDeletion {
  itemId: string;
  removedEvents: DoseEvent[];
}

/** Removes the item's unanswered doses and keeps its history. */
export function deleteItem(services: DoseServices, itemId: string): Promise<ItemDeletion> {
  return writeDoses(services, async ({ connection, now }) => {
    const openEvents = (await selectCurrentEvents(connection, [itemId], now.date)).filter(isOpen);
    const overdueIds = openEvents.filter((event) => isOverdue(event, now)).map(({ id }) => id);
    const removedEvents = openEvents.filter((event) => !isOverdue(event, now));

    await updateEvents(connection, overdueIds, { state: 'missed' });
    await deleteEvents(
      connection,
      removedEvents.map(({ id }) => id),
    );
    await updateItem(connection, itemId, { archived: true });
    return { itemId, removedEvents };
  });
}

export function restoreItem(
  { database }: DoseServices,
  { itemId, removedEvents }: ItemDeletion,
): Promise<void> {
  return database.write(async (connection) => {
    await requireItem(connection, itemId);
    await updateItem(connection, itemId, { archived: false });
    await insertEvents(connection, removedEvents);
  });
}
