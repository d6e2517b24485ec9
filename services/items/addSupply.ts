import { updateItem } from '@/db/itemRepository';
import { MAX_SUPPLY_COUNT } from '@/domain/items/item';
import { type DoseServices, writeDoses } from '@/services/doses/doseContext';

import { updateRefillNotice } from './refillNotice';
import { requireItem } from './requireItem';

/** Adds a refill of `addedCount` doses to a tracked supply. Returns the new count. */
export function addSupply(
  services: DoseServices,
  itemId: string,
  addedCount: number,
): Promise<number> {
  return writeDoses(services, async (context) => {
    const item = await requireItem(context.connection, itemId);
    const supplyCount = Math.min(MAX_SUPPLY_COUNT, (item.supplyCount ?? 0) + addedCount);
    await updateItem(context.connection, itemId, { supplyCount });
    await updateRefillNotice(context, { ...item, supplyCount });
    return supplyCount;
  });
}
