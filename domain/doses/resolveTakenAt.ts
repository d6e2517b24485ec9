import {
  addDays,
  HOUR_MS,
  type LocalTime,
  type Moment,
  toInstant,
  type WallClock,
} from '@/domain/wallClock';

const MAX_EARLY_MS = 4 * HOUR_MS;
const MAX_LATE_MS = 12 * HOUR_MS;

/** Returns the instant of "taken at `time`". For a dose at 23:30, 00:20 is on the next day. */
export function resolveTakenAt(dose: WallClock, time: LocalTime, now: Moment): Date {
  const dueAt = toInstant(dose, now.timeZone).getTime();
  const [previousDay, sameDay, nextDay] = [-1, 0, 1].map((dayCount) =>
    toInstant({ date: addDays(dose.date, dayCount), time }, now.timeZone),
  );
  if (dueAt - previousDay.getTime() <= MAX_EARLY_MS) return previousDay;
  return nextDay.getTime() - dueAt <= MAX_LATE_MS && nextDay <= now.instant ? nextDay : sameDay;
}
