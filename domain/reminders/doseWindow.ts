import { compareByTime, type DoseEvent, getMsUntilDue, isOpen } from '@/domain/doses/doseEvent';
import { iterateScheduledTimes, projectDoses, type ScheduleState } from '@/domain/doses/projection';
import type { Item } from '@/domain/items/item';
import { isCourse } from '@/domain/items/schedule';
import { type Moment, toLocalDateTime, type WallClock } from '@/domain/wallClock';

/** Two days of a large regimen. The rest of the limit is left for snoozes and notices. */
const REGULAR_ALERT_COUNT = 48;

export interface Handover {
  item: Item;
  /** The item's first dose that the phone has not scheduled. */
  firstDose: WallClock;
  /** A course's projected last dose. */
  lastDose: WallClock | null;
}

/** The split between the first alerts that the phone schedules and those left to the server. */
export interface DoseWindow {
  localEvents: DoseEvent[];
  handovers: Handover[];
}

/** False once the dose has had its first alert, even if a zone change moved it into the future. */
export function needsFirstAlert(event: DoseEvent, now: Moment): boolean {
  const hasAlerted = event.snoozeCount > 0 || event.zoneChangeEffect === 'postponed';
  return isOpen(event) && !hasAlerted && getMsUntilDue(event, now) > 0;
}

/**
 * Returns the last scheduled time that the server must not push, because its dose was answered
 * early, already alerted, or is covered by an earlier dose that day.
 */
function findLastSuppressedTime(
  { item, events }: ScheduleState<Item>,
  now: Moment,
): WallClock | null {
  const lastDate = events.filter((event) => !needsFirstAlert(event, now)).at(-1)?.date;
  if (!lastDate) return null;

  const alerting = events.filter((event) => needsFirstAlert(event, now));
  const alertingTimes = new Set(alerting.map(toLocalDateTime));
  let lastSuppressedTime = null;
  for (const scheduledTime of iterateScheduledTimes(item, now)) {
    if (scheduledTime.date > lastDate) break;
    if (!alertingTimes.has(toLocalDateTime(scheduledTime))) lastSuppressedTime = scheduledTime;
  }
  return lastSuppressedTime;
}

/** Doses at one time stay together: answering one moves the window while another's push is unsent. */
function sliceAtTimeBoundary(events: DoseEvent[], count: number): DoseEvent[] {
  const firstExcluded = events[count];
  if (!firstExcluded) return events;
  const earlier = events.filter((event) => compareByTime(event, firstExcluded) < 0);
  return earlier.length >= count / 2 ? earlier : events.slice(0, count);
}

function findHandover(
  state: ScheduleState<Item>,
  localEvents: Set<DoseEvent>,
  now: Moment,
): Handover | null {
  const { item, events } = state;
  const eventsByTime = new Map(events.map((event) => [toLocalDateTime(event), event]));
  let firstDose: WallClock | null = null;
  let lastDose: WallClock | null = null;

  for (const dose of projectDoses(state, now)) {
    const event = eventsByTime.get(toLocalDateTime(dose));
    if (event && (localEvents.has(event) || !needsFirstAlert(event, now))) continue;
    firstDose ??= dose;
    if (!isCourse(item)) break;
    lastDose = dose;
  }
  return firstDose && { item, firstDose, lastDose };
}

/** `states` holds the items that have reminders. At most `capacity` events are scheduled locally. */
export function planDoseWindow(
  states: ScheduleState<Item>[],
  capacity: number,
  now: Moment,
): DoseWindow {
  const upcoming = states
    .flatMap(({ events }) => events.filter((event) => needsFirstAlert(event, now)))
    .sort(compareByTime);
  const localEvents = new Set(
    sliceAtTimeBoundary(upcoming, Math.min(capacity, REGULAR_ALERT_COUNT)),
  );

  // The server pushes every time from its start on, so the phone keeps the doses before a suppressed one.
  for (const state of states) {
    const lastSuppressedTime = findLastSuppressedTime(state, now);
    if (!lastSuppressedTime) continue;
    for (const event of state.events) {
      const isKept = needsFirstAlert(event, now) && compareByTime(event, lastSuppressedTime) < 0;
      if (isKept && localEvents.size < capacity) localEvents.add(event);
    }
  }

  const handovers = states.flatMap((state) => findHandover(state, localEvents, now) ?? []);
  return { localEvents: [...localEvents], handovers };
}
