import { selectLastEventDate, updateEvents } from '@/db/doseEventRepository';
import { selectActiveItems, updateItem } from '@/db/itemRepository';
import { getCurrentState } from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import { addDays, toLocalDateTime, type WallClock } from '@/domain/wallClock';

import type { DoseContext } from './doseContext';
import { applyEventPlan, type ItemState, RECENT_DAY_COUNT, selectItemStates } from './itemStates';
import { applyZoneChange } from './zoneChange';

/** Bounds the work after a very long absence or a wrongly set clock. */
const MAX_BACKFILL_DAYS = 90;

/** Returns now, or the day on which the item's events ran out while the app was not running. */
async function getPlanStart(
  { connection, now }: DoseContext,
  { item, events }: ItemState,
): Promise<WallClock> {
  if (item.isAsNeeded || events.some(({ date }) => date >= now.date)) return now;
  const earliestDate = addDays(now.date, -MAX_BACKFILL_DAYS);
  const lastDate = await selectLastEventDate(connection, item.id);
  const date = lastDate && lastDate > earliestDate ? addDays(lastDate, 1) : earliestDate;
  return { date, time: '00:00' };
}

/** An item saved while the clock was wrongly ahead would have no doses until that date. */
async function resetFutureSchedules({ connection, now }: DoseContext): Promise<void> {
  const limit = addDays(now.date, RECENT_DAY_COUNT + 1);
  for (const { id, scheduledFrom } of await selectActiveItems(connection)) {
    if (scheduledFrom >= limit)
      await updateItem(connection, id, { scheduledFrom: toLocalDateTime(now) });
  }
}

/** Stores the states that the clock implies. Returns whether any changed. */
async function storeCurrentStates(
  { connection, now }: DoseContext,
  states: ItemState[],
): Promise<boolean> {
  const outdated = states
    .flatMap(({ events }) => events)
    .filter((event) => getCurrentState(event, now) !== event.state);
  for (const [state, events] of groupBy(outdated, (event) => getCurrentState(event, now))) {
    await updateEvents(
      connection,
      events.map(({ id }) => id),
      { state, actedAt: null },
    );
  }
  return outdated.length > 0;
}

/**
 * Brings every item's events up to the clock and the zone, and returns the result. It reads all
 * that it needs from the rows, so it also repairs the events after a backup is restored.
 */
export async function refreshEvents(context: DoseContext): Promise<ItemState[]> {
  await resetFutureSchedules(context);
  const items = await selectActiveItems(context.connection);
  let states = await selectItemStates(context, items);

  let hasAddedEvents = false;
  for (const state of states) {
    if (await applyEventPlan(context, state, await getPlanStart(context, state)))
      hasAddedEvents = true;
  }
  if (hasAddedEvents) states = await selectItemStates(context, items);
  if (await applyZoneChange(context, states)) states = await selectItemStates(context, items);
  if (!(await storeCurrentStates(context, states))) return states;

  // Each missed dose extends a dose-count course by one.
  for (const state of await selectItemStates(context, items)) await applyEventPlan(context, state);
  return selectItemStates(context, items);
}
