import { updateEvents } from '@/db/doseEventRepository';
import { updateItem } from '@/db/itemRepository';
import type { DoseEvent } from '@/domain/doses/doseEvent';
import type { Item } from '@/domain/items/item';
import { updateRefillNotice } from '@/services/items/refillNotice';
import { requireItem } from '@/services/items/requireItem';

import type { DoseContext } from './doseContext';
import { replanItem } from './itemStates';

export type StateChange = Pick<DoseEvent, 'state' | 'actedAt'>;

function isAfterSupplyCount({ supplyCountedAt }: Item, actedAt: Date | null): boolean {
  return supplyCountedAt !== null && actedAt !== null && actedAt >= supplyCountedAt;
}

/** The one path by which the user changes a dose's state. It keeps supply and courses in step. */
export async function changeDoseState(
  context: DoseContext,
  event: DoseEvent,
  change: StateChange,
): Promise<void> {
  const { connection } = context;
  const item = await requireItem(connection, event.itemId);

  const isRestoredToSupply = event.isDeductedFromSupply && isAfterSupplyCount(item, event.actedAt);
  const availableCount = (item.supplyCount ?? 0) + Number(isRestoredToSupply);
  const isDeductedFromSupply =
    change.state === 'taken' && availableCount > 0 && isAfterSupplyCount(item, change.actedAt);
  await updateEvents(connection, [event.id], { ...change, isDeductedFromSupply });

  const isScheduledTime = item.times.includes(event.time);
  if (item.courseDoseCount !== null || !isScheduledTime) await replanItem(context, item);
  if (isRestoredToSupply !== isDeductedFromSupply) {
    const supplyCount = availableCount - Number(isDeductedFromSupply);
    await updateItem(connection, item.id, { supplyCount });
    await updateRefillNotice(context, { ...item, supplyCount });
  }
}
