import { HOUR_MS, MINUTE_MS, toWallClock } from '@/domain/wallClock';

import type { DailyValue, Interval } from './metrics';

/** Sleep that resumes within this time belongs to the same night. */
const MAX_WAKING_MS = 2 * HOUR_MS;

interface Night {
  end: number;
  asleepMs: number;
}

function groupNights(intervals: Interval[]): Night[] {
  const spans = intervals
    .map(({ start, end }) => ({ start: start.getTime(), end: end.getTime() }))
    .filter(({ start, end }) => end > start)
    .sort((first, second) => first.start - second.start);
  const nights: Night[] = [];
  for (const { start, end } of spans) {
    const night = nights.at(-1);
    if (!night || start - night.end > MAX_WAKING_MS) {
      nights.push({ end, asleepMs: end - start });
    } else if (end > night.end) {
      night.asleepMs += end - Math.max(start, night.end);
      night.end = end;
    }
  }
  return nights;
}

/** Time that several sources recorded counts once, and a night belongs to the day it ends. */
export function sumSleepByDay(intervals: Interval[], timeZone: string): DailyValue[] {
  const minutesByDate = new Map<string, number>();
  for (const { end, asleepMs } of groupNights(intervals)) {
    const { date } = toWallClock(new Date(end), timeZone);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + asleepMs / MINUTE_MS);
  }
  return [...minutesByDate].map(([date, value]) => ({ date, value }));
}
