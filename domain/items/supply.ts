import type { Item } from './item';

const REFILL_NOTICE_DAYS = 7;
const MIN_REFILL_NOTICE_DOSES = 2;
const AS_NEEDED_REFILL_NOTICE_DOSES = 5;

export interface Supply {
  doseCount: number;
  /** Null for an as-needed item. */
  dayCount: number | null;
  needsRefill: boolean;
}

/** `remainingCourseDoses` is null for an item that is not a course. */
export function getSupply(item: Item, remainingCourseDoses: number | null): Supply | null {
  const { supplyCount: doseCount, times, daysOfWeek, intervalDays } = item;
  if (doseCount === null) return null;
  if (item.isAsNeeded) {
    return { doseCount, dayCount: null, needsRefill: doseCount <= AS_NEEDED_REFILL_NOTICE_DOSES };
  }

  const cycleDays = intervalDays ?? 7;
  const cycleDoses = times.length * (intervalDays === null ? daysOfWeek.length : 1);
  const dayCount = Math.floor((doseCount * cycleDays) / cycleDoses);
  const isLow = dayCount <= REFILL_NOTICE_DAYS || doseCount < MIN_REFILL_NOTICE_DOSES;
  const coversCourse = remainingCourseDoses !== null && doseCount >= remainingCourseDoses;
  return { doseCount, dayCount, needsRefill: isLow && !coversCourse };
}
