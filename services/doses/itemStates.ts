import {
  countEventsByState,
  deleteEvents,
  insertEvents,
  NO_EVENTS,
  selectCurrentEvents,
} from '@/db/doseEventRepository';
import { selectActiveItems } from '@/db/itemRepository';
import type { StateCounts } from '@/domain/doses/course';
import { type DoseEvent, PENDING_EVENT_FIELDS } from '@/domain/doses/doseEvent';
import { planEvents } from '@/domain/doses/eventPlan';
import type { ScheduleState } from '@/domain/doses/projection';
import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/items/item';
import { isCourse } from '@/domain/items/schedule';
import { addDays, type WallClock } from '@/domain/wallClock';

import type { DoseContext } from './doseContext';

/** A zone change moves the date by up to 2 days. */
export const RECENT_DAY_COUNT = 2;

export interface ItemState extends ScheduleState<Item> {
  /** Events since `courseStart`. All zero for an item that is not a course. */
  counts: StateCounts;
}

/** Reads only recent events, so its cost does not grow with the history. */
export async function selectItemStates(
  { connection, now }: DoseContext,
  items: Item[],
): Promise<ItemState[]> {
  const itemIds = items.map(({ id }) => id);
  const events = await selectCurrentEvents(
    connection,
    itemIds,
    addDays(now.date, -RECENT_DAY_COUNT),
  );
  const eventsByItem = groupBy(events, ({ itemId }) => itemId);

  const states: ItemState[] = [];
  for (const item of items) {
    const counts =
      isCourse(item) && item.courseStart
        ? await countEventsByState(connection, item.id, item.courseStart)
        : NO_EVENTS;
    states.push({
      item,
      counts,
      events: eventsByItem.get(item.id) ?? [],
      takenCount: counts.taken,
    });
  }
  return states;
}

/** Returns the states of the profile's items that are not deleted. */
export async function selectProfileStates(
  context: DoseContext,
  profileId: string,
): Promise<ItemState[]> {
  return selectItemStates(context, await selectActiveItems(context.connection, profileId));
}

export function createEvent(id: string, item: Item, { date, time }: WallClock): DoseEvent {
  const { id: itemId, profileId, name: itemName, doseText } = item;
  return { ...PENDING_EVENT_FIELDS, id, itemId, profileId, itemName, doseText, date, time };
}

/** Adds and removes events to match the schedule from `from` on. Returns whether any changed. */
export async function applyEventPlan(
  { connection, now, createId }: DoseContext,
  state: ItemState,
  from: WallClock = now,
): Promise<boolean> {
  const { additions, removals } = planEvents(state, from, now.date);
  await deleteEvents(
    connection,
    removals.map(({ id }) => id),
  );
  await insertEvents(
    connection,
    additions.map((dose) => createEvent(createId(), state.item, dose)),
  );
  return additions.length + removals.length > 0;
}

export async function replanItem(context: DoseContext, item: Item): Promise<void> {
  if (item.archived) return;
  const [state] = await selectItemStates(context, [item]);
  await applyEventPlan(context, state);
}
