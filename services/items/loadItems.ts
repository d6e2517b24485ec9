import { selectLastTakenEvent } from '@/db/doseEventRepository';
import { selectItem } from '@/db/itemRepository';
import { type CourseProgress, getCourseProgress } from '@/domain/doses/course';
import type { Item } from '@/domain/items/item';
import { getSupply, type Supply } from '@/domain/items/supply';
import { type DoseContext, type DoseServices, readDoses } from '@/services/doses/doseContext';
import { type ItemState, selectItemStates, selectProfileStates } from '@/services/doses/itemStates';

export interface ItemOverview extends Item {
  /** Null for an item that is not a course. */
  course: CourseProgress | null;
  /** Null when the supply is not tracked. */
  supply: Supply | null;
  /** Loaded for an as-needed item only. */
  lastTakenAt: Date | null;
}

/** Sorted by name, with finished courses last. */
export async function selectItemOverviews(
  { connection, now }: DoseContext,
  states: ItemState[],
): Promise<ItemOverview[]> {
  const overviews: ItemOverview[] = [];
  for (const state of states) {
    const { item, counts } = state;
    const course = getCourseProgress(state, counts, now);
    const supply = getSupply(item, course?.remainingCount ?? null);
    const lastEvent = item.isAsNeeded ? await selectLastTakenEvent(connection, item.id) : null;
    const lastTakenAt = lastEvent?.actedAt ?? null;
    overviews.push({ ...item, course, supply, lastTakenAt });
  }
  const getRank = ({ course }: ItemOverview) => (course?.isFinished ? 1 : 0);
  return overviews.sort(
    (first, second) => getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );
}

export function loadItems(services: DoseServices, profileId: string): Promise<ItemOverview[]> {
  return readDoses(services, async (context) =>
    selectItemOverviews(context, await selectProfileStates(context, profileId)),
  );
}

/** Returns null for an unknown or deleted item. */
export function loadItem(services: DoseServices, itemId: string): Promise<ItemOverview | null> {
  return readDoses(services, async (context) => {
    const item = await selectItem(context.connection, itemId);
    if (!item || item.archived) return null;
    const [overview] = await selectItemOverviews(context, await selectItemStates(context, [item]));
    return overview;
  });
}
