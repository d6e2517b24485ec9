import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/items/item';
import { iterateDoseDates, type Schedule } from '@/domain/items/schedule';
import {
  countMinutesBetween,
  type LocalDate,
  type LocalTime,
  parseLocalDateTime,
  toLocalDateTime,
  type WallClock,
} from '@/domain/wallClock';

import { compareByTime, type DoseEvent, isAnswered, isOpen } from './doseEvent';

export type SavedSchedule = Schedule & Pick<Item, 'scheduledFrom' | 'lastDayDoseCount'>;

/** What decides an item's upcoming doses. */
export interface ScheduleState<Subject extends SavedSchedule = SavedSchedule> {
  item: Subject;
  /** The item's open events, and all its events from the first projected day on. */
  events: DoseEvent[];
  /** Doses taken since `courseStart`. Needed for courses only. */
  takenCount: number;
}

export interface ProjectedDose extends WallClock {
  /** An unanswered dose earlier that day, whose time was edited to this one. */
  replaces?: DoseEvent;
}

function listTimes(item: Omit<SavedSchedule, 'scheduledFrom'>, date: LocalDate): LocalTime[] {
  const isShortened = date === item.courseEnd && item.lastDayDoseCount !== null;
  return isShortened ? item.times.slice(0, item.lastDayDoseCount ?? 0) : item.times;
}

/** Yields the schedule's times from `from` on, as the server computes them: without any event. */
export function* iterateScheduledTimes(
  item: Omit<SavedSchedule, 'scheduledFrom'>,
  from: WallClock,
): Generator<WallClock> {
  for (const date of iterateDoseDates(item, from.date)) {
    for (const time of listTimes(item, date)) {
      if (date > from.date || time >= from.time) yield { date, time };
    }
  }
}

function findNearestTime(times: LocalTime[], target: LocalTime): LocalTime | undefined {
  const getDistance = (time: LocalTime) => Math.abs(countMinutesBetween(time, target));
  return [...times].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** An event at a time that the schedule no longer has counts as that day's nearest dose. */
function projectDay(slots: WallClock[], events: DoseEvent[], from: WallClock): ProjectedDose[] {
  if (events.length === 0) return slots.filter((slot) => compareByTime(slot, from) >= 0);

  const times = slots.map(({ time }) => time);
  const fixedEvents = events.filter((event) => !isOpen(event) || compareByTime(event, from) < 0);
  const unmatched = fixedEvents.filter(({ time }) => !times.includes(time));
  let freeTimes = times.filter((time) => !fixedEvents.some((event) => event.time === time));

  for (const event of unmatched.filter(isAnswered)) {
    const nearest = findNearestTime(freeTimes, event.time);
    freeTimes = freeTimes.filter((time) => time !== nearest);
  }
  const replacedByTime = new Map<LocalTime, DoseEvent>();
  for (const event of unmatched.filter((candidate) => !isAnswered(candidate))) {
    const newTimes = freeTimes.filter(
      (time) => !replacedByTime.has(time) && !events.some((other) => other.time === time),
    );
    const nearest = findNearestTime(newTimes, event.time);
    if (nearest) replacedByTime.set(nearest, event);
  }
  return slots
    .filter((slot) => freeTimes.includes(slot.time) && compareByTime(slot, from) >= 0)
    .map((slot) => ({ ...slot, replaces: replacedByTime.get(slot.time) }));
}

/** Returns the later of `now` and the time when the item's schedule begins. */
export function getProjectionStart({ scheduledFrom }: SavedSchedule, now: WallClock): WallClock {
  const { date, time } = now;
  return scheduledFrom > toLocalDateTime(now) ? parseLocalDateTime(scheduledFrom) : { date, time };
}

/** Returns the events before `from` that are still open, oldest first. */
export function listOpenEventsBefore(events: DoseEvent[], from: WallClock): DoseEvent[] {
  return events.filter((event) => isOpen(event) && compareByTime(event, from) < 0);
}

/** Yields the doses that remain to be taken from `now` on. Only a course's doses end. */
export function* projectDoses(state: ScheduleState, now: WallClock): Generator<ProjectedDose> {
  const { item, events, takenCount } = state;
  const from = getProjectionStart(item, now);
  const eventsByDate = groupBy(events, ({ date }) => date);
  let remainingCount =
    (item.courseDoseCount ?? Infinity) - takenCount - listOpenEventsBefore(events, from).length;

  for (const date of iterateDoseDates(item, from.date)) {
    const slots = listTimes(item, date).map((time) => ({ date, time }));
    for (const dose of projectDay(slots, eventsByDate.get(date) ?? [], from)) {
      const isAlreadyCounted = dose.replaces !== undefined && isOpen(dose.replaces);
      if (!isAlreadyCounted) {
        if (remainingCount <= 0) return;
        remainingCount -= 1;
      }
      yield dose;
    }
  }
}
