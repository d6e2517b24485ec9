import { updateItem } from '@/db/itemRepository';
import { getCourseProgress } from '@/domain/doses/course';
import type { Item } from '@/domain/items/item';
import { getSupply } from '@/domain/items/supply';
import { MINUTE_MS } from '@/domain/wallClock';
import type { DoseContext } from '@/services/doses/doseContext';
import { selectItemStates } from '@/services/doses/itemStates';

/** Leaves time to undo the dose that made the supply low. */
const REFILL_NOTICE_DELAY_MS = 5 * MINUTE_MS;

/** Plans one refill notification when the supply becomes low, and resets it after a refill. */
export async function updateRefillNotice(context: DoseContext, item: Item): Promise<void> {
  const { connection, now } = context;
  const [state] = await selectItemStates(context, [item]);
  const course = getCourseProgress(state, state.counts, now);
  const needsRefill = getSupply(item, course?.remainingCount ?? null)?.needsRefill ?? false;
  if (needsRefill === (item.refillNoticeAt !== null)) return;

  const refillNoticeAt = needsRefill ? new Date(+now.instant + REFILL_NOTICE_DELAY_MS) : null;
  await updateItem(connection, item.id, { refillNoticeAt });
}
