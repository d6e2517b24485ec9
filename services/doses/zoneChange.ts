import { selectCurrentEvents, updateEvents } from '@/db/doseEventRepository';
import { selectActiveItems } from '@/db/itemRepository';
import {
  deleteZoneChangeNotice,
  selectScheduleZone,
  selectZoneChangeNotice,
  upsertScheduleZone,
  upsertZoneChangeNotice,
} from '@/db/timeZoneRepository';
import { type Dose, toDose } from '@/domain/doses/dose';
import { type DoseEvent, isOpen, isSoonerAfterZoneChange } from '@/domain/doses/doseEvent';
import { findZoneChangeEffects } from '@/domain/doses/zoneChange';
import { MINUTE_MS, toInstant } from '@/domain/wallClock';

import { type DoseContext, type DoseServices, writeDoses } from './doseContext';
import type { ItemState } from './itemStates';

export interface ZoneChangeNotice {
  previousTimeZone: string;
  timeZone: string;
  /** Positive when the clock moved forward, so that doses come sooner. */
  shiftMinutes: number;
  /** Unanswered doses that the change put in the past. */
  passedDoses: Dose[];
  /** Upcoming doses that now follow the previous one sooner than scheduled. */
  closerDoses: Dose[];
}

function getShiftMinutes(previousTimeZone: string, { now }: DoseContext): number {
  return (+toInstant(now, previousTimeZone) - +toInstant(now, now.timeZone)) / MINUTE_MS;
}

/** Records the effects of a change of zone since the last call. Returns whether clocks moved. */
export async function applyZoneChange(context: DoseContext, states: ItemState[]): Promise<boolean> {
  const { connection, now } = context;
  const previousTimeZone = await selectScheduleZone(connection);
  if (previousTimeZone === now.timeZone) return false;
  await upsertScheduleZone(connection, now.timeZone);
  if (!previousTimeZone || getShiftMinutes(previousTimeZone, context) === 0) return false;

  for (const { item, events } of states) {
    for (const [id, zoneChangeEffect] of findZoneChangeEffects(events, previousTimeZone, now)) {
      await updateEvents(connection, [id], { zoneChangeEffect });
    }
    if (events.some(isOpen))
      await upsertZoneChangeNotice(connection, item.profileId, previousTimeZone);
  }
  return true;
}

async function selectListedEvents(
  { connection, now }: DoseContext,
  profileId: string,
): Promise<DoseEvent[]> {
  const itemIds = (await selectActiveItems(connection, profileId)).map(({ id }) => id);
  const events = await selectCurrentEvents(connection, itemIds, now.date);
  return events.filter(isSoonerAfterZoneChange);
}

export async function selectZoneChange(
  context: DoseContext,
  profileId: string,
): Promise<ZoneChangeNotice | null> {
  const previousTimeZone = await selectZoneChangeNotice(context.connection, profileId);
  if (!previousTimeZone) return null;

  const events = await selectListedEvents(context, profileId);
  const doses = events.map((event) => toDose(event, context.now)).filter(isOpen);
  return {
    previousTimeZone,
    timeZone: context.now.timeZone,
    shiftMinutes: getShiftMinutes(previousTimeZone, context),
    passedDoses: doses.filter(({ zoneChangeEffect }) => zoneChangeEffect === 'passed'),
    closerDoses: doses.filter(({ zoneChangeEffect }) => zoneChangeEffect === 'closer'),
  };
}

/** The listed doses that are still unanswered can turn missed from now on. */
export function dismissZoneChange(services: DoseServices, profileId: string): Promise<void> {
  return writeDoses(services, async (context) => {
    const ids = (await selectListedEvents(context, profileId)).map(({ id }) => id);
    await updateEvents(context.connection, ids, { zoneChangeEffect: null });
    await deleteZoneChangeNotice(context.connection, profileId);
  });
}
