import { iterateDoseDates, type Schedule } from '@/domain/items/schedule';
import type { WallClock } from '@/domain/wallClock';

import { type DoseEvent, isOpen } from './doseEvent';
import { projectDoses, type ScheduleState } from './projection';

/**
 * Returns today's upcoming doses that an edit would remove only because their new times have
 * passed. `edited` holds the new schedule and the events of the `previous` one.
 */
export function listDroppedDoses(
  previous: Schedule,
  edited: ScheduleState,
  now: WallClock,
): DoseEvent[] {
  const { item, events } = edited;
  const [nextDoseDate] = iterateDoseDates(item, now.date);
  const hasPassedTime = item.times.some(
    (time) => time < now.time && !previous.times.includes(time),
  );
  const hasFewerTimes = item.times.length < previous.times.length;
  if (nextDoseDate !== now.date || !hasPassedTime || hasFewerTimes) return [];

  const editedTimes: string[] = [];
  for (const { date, time, replaces } of projectDoses(edited, now)) {
    if (date > now.date) break;
    if (!replaces) editedTimes.push(time);
  }
  const upcoming = events.filter(
    (event) => isOpen(event) && event.date === now.date && event.time >= now.time,
  );
  if (upcoming.length <= editedTimes.length) return [];
  return upcoming.filter(({ time }) => !editedTimes.includes(time));
}
