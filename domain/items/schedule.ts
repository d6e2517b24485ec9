import { z } from 'zod';

import {
  addDays,
  countDaysBetween,
  getDayOfWeek,
  type LocalDate,
  type LocalTime,
} from '@/domain/wallClock';

export const ALL_DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];
export const MAX_TIMES_PER_DAY = 12;
const MAX_INTERVAL_DAYS = 365;
const MAX_COURSE_DOSE_COUNT = 999;
const MAX_COURSE_YEARS = 5;

export interface Schedule {
  /** An as-needed item has no times, course or reminders. */
  isAsNeeded: boolean;
  times: LocalTime[];
  /** 0 is Sunday. Ignored when `intervalDays` is set. */
  daysOfWeek: number[];
  /** Every N days, counted from `courseStart`. */
  intervalDays: number | null;
  /** Required with `intervalDays`, `courseEnd` or `courseDoseCount`. */
  courseStart: LocalDate | null;
  /** Inclusive. A course has this or `courseDoseCount`, never both. */
  courseEnd: LocalDate | null;
  courseDoseCount: number | null;
}

const AS_NEEDED_SCHEDULE: Schedule = {
  isAsNeeded: true,
  times: [],
  daysOfWeek: ALL_DAYS_OF_WEEK,
  intervalDays: null,
  courseStart: null,
  courseEnd: null,
  courseDoseCount: null,
};

export const localDateSchema = z.iso
  .date('Choose a date.')
  .startsWith('20', 'Choose a date between the years 2000 and 2099.');

export function createCountSchema(minimum: number, maximum: number) {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message).nullable();
}

export const scheduleShape = {
  isAsNeeded: z.boolean(),
  times: z.array(z.iso.time({ precision: -1, error: 'Choose a time.' })),
  daysOfWeek: z.array(z.int().min(0).max(6)),
  intervalDays: createCountSchema(2, MAX_INTERVAL_DAYS),
  courseStart: localDateSchema.nullable(),
  courseEnd: localDateSchema.nullable(),
  courseDoseCount: createCountSchema(1, MAX_COURSE_DOSE_COUNT),
};

/** Adds an issue, on the field to correct, for each rule that spans several fields. */
export function checkSchedule(schedule: Schedule, context: z.RefinementCtx): void {
  if (schedule.isAsNeeded) return;
  const { times, daysOfWeek, intervalDays, courseStart, courseEnd, courseDoseCount } = schedule;
  const addIssue = (field: keyof Schedule, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (times.length === 0) addIssue('times', 'Add at least one time.');
  if (times.length > MAX_TIMES_PER_DAY)
    addIssue('times', `Use ${MAX_TIMES_PER_DAY} times or fewer.`);
  if (new Set(times).size < times.length) addIssue('times', 'Two of these times are the same.');
  if (intervalDays === null && daysOfWeek.length === 0) {
    addIssue('daysOfWeek', 'Choose at least one day.');
  }
  if (courseEnd !== null && courseDoseCount !== null) {
    addIssue('courseEnd', 'Choose a last day or a number of doses, not both.');
  }
  if (courseStart === null) {
    const needsStart = (intervalDays ?? courseEnd ?? courseDoseCount) !== null;
    if (needsStart) addIssue('courseStart', 'Choose the first day.');
  } else if (courseEnd !== null) {
    const dayCount = countDaysBetween(courseStart, courseEnd);
    if (dayCount < 0) {
      addIssue('courseEnd', 'The last day can’t be before the first day.');
    } else if (dayCount > MAX_COURSE_YEARS * 366) {
      addIssue('courseEnd', `Choose a last day within ${MAX_COURSE_YEARS} years, or no end.`);
    } else if (
      intervalDays === null &&
      dayCount < 7 &&
      iterateDoseDates(schedule, courseStart).next().done
    ) {
      addIssue('daysOfWeek', 'None of these days falls between the first and last day.');
    }
  }
}

/** Returns only the schedule's fields, in a canonical form that can be compared. */
export function normalizeSchedule(schedule: Schedule): Schedule {
  if (schedule.isAsNeeded) return AS_NEEDED_SCHEDULE;
  const { times, daysOfWeek, intervalDays, courseStart, courseEnd, courseDoseCount } = schedule;
  return {
    isAsNeeded: false,
    times: [...times].sort(),
    daysOfWeek: ALL_DAYS_OF_WEEK.filter((day) => intervalDays !== null || daysOfWeek.includes(day)),
    intervalDays,
    courseStart,
    courseEnd,
    courseDoseCount,
  };
}

export const scheduleSchema = z
  .object(scheduleShape)
  .superRefine(checkSchedule)
  .transform(normalizeSchedule);

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return JSON.stringify(normalizeSchedule(first)) === JSON.stringify(normalizeSchedule(second));
}

export function isCourse({ courseEnd, courseDoseCount }: Schedule): boolean {
  return courseEnd !== null || courseDoseCount !== null;
}

/** Yields the days that have doses, from `from` on. Without `courseEnd` it never ends. */
export function* iterateDoseDates(schedule: Schedule, from: LocalDate): Generator<LocalDate> {
  const { times, daysOfWeek, intervalDays, courseStart, courseEnd } = schedule;
  if (times.length === 0 || (intervalDays === null && daysOfWeek.length === 0)) return;

  const step = intervalDays ?? 1;
  const start = courseStart ?? from;
  let date = addDays(start, Math.ceil(Math.max(0, countDaysBetween(start, from)) / step) * step);
  for (; courseEnd === null || date <= courseEnd; date = addDays(date, step)) {
    if (intervalDays !== null || daysOfWeek.includes(getDayOfWeek(date))) yield date;
  }
}
