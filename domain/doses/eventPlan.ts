import { addDays, type LocalDate, toLocalDateTime, type WallClock } from '@/domain/wallClock';

import { compareByTime, type DoseEvent, isOpen } from './doseEvent';
import {
  getProjectionStart,
  listOpenEventsBefore,
  projectDoses,
  type ScheduleState,
} from './projection';

/** Today and the 13 days after it. */
const STORED_DAY_COUNT = 14;

export interface EventPlan {
  additions: WallClock[];
  removals: DoseEvent[];
}

export function getLastStoredDate(today: LocalDate): LocalDate {
  return addDays(today, STORED_DAY_COUNT - 1);
}

/**
 * Returns the changes that make the item's events match its schedule from `from` on. Applying them
 * and planning again gives no change. The next dose day is stored even when it is beyond the 14 days.
 */
export function planEvents(state: ScheduleState, from: WallClock, today: LocalDate): EventPlan {
  const { item, events, takenCount } = state;
  const start = getProjectionStart(item, from);
  const lastDate = getLastStoredDate(today);
  const unplannedEventsByTime = new Map(
    events
      .filter((event) => isOpen(event) && compareByTime(event, start) >= 0)
      .map((event) => [toLocalDateTime(event), event]),
  );
  const additions: WallClock[] = [];
  const replaced: DoseEvent[] = [];

  let nextDoseDate: LocalDate | undefined;
  for (const { date, time, replaces } of projectDoses(state, from)) {
    if (date > today) nextDoseDate ??= date;
    if (date > lastDate && date !== nextDoseDate) break;
    if (!unplannedEventsByTime.delete(toLocalDateTime({ date, time })))
      additions.push({ date, time });
    if (replaces) replaced.push(replaces);
  }

  const allowedOpenCount = Math.max(0, (item.courseDoseCount ?? Infinity) - takenCount);
  const excessEvents = listOpenEventsBefore(events, start).slice(allowedOpenCount);
  return { additions, removals: [...unplannedEventsByTime.values(), ...replaced, ...excessEvents] };
}
