import { isCourse, type Schedule } from '@/domain/items/schedule';
import { type LocalDate, toLocalDateTime, type WallClock } from '@/domain/wallClock';

import { compareByTime, type DoseState } from './doseEvent';
import {
  getProjectionStart,
  iterateScheduledTimes,
  listOpenEventsBefore,
  projectDoses,
  type SavedSchedule,
  type ScheduleState,
} from './projection';

export type StateCounts = Record<DoseState, number>;

export interface CourseProgress {
  takenCount: number;
  remainingCount: number;
  doseCount: number;
  /** Null once no dose remains. */
  lastDose: WallClock | null;
  /** Null for a dose-count course that is finished. */
  endDate: LocalDate | null;
  isFinished: boolean;
}

/** `counts` covers the events since `courseStart`. Returns null for an item that is not a course. */
export function getCourseProgress(
  state: ScheduleState,
  counts: StateCounts,
  now: WallClock,
): CourseProgress | null {
  const { item, events } = state;
  if (!isCourse(item)) return null;

  const upcoming = [...projectDoses(state, now)];
  const replaced = upcoming.flatMap(({ replaces }) => replaces ?? []);
  const due = listOpenEventsBefore(events, getProjectionStart(item, now));
  const remaining = [...due.filter((event) => !replaced.includes(event)), ...upcoming];
  const last = remaining.at(-1);
  const missedCount = counts.missed - replaced.filter((event) => event.state === 'missed').length;
  return {
    takenCount: counts.taken,
    remainingCount: remaining.length,
    doseCount:
      item.courseDoseCount ?? counts.taken + counts.skipped + missedCount + remaining.length,
    lastDose: last ? { date: last.date, time: last.time } : null,
    endDate: item.courseEnd ?? last?.date ?? null,
    isFinished: remaining.length === 0,
  };
}

/** Returns the doses of a new course that lie before `now`. */
export function listPastDoses(schedule: Schedule, now: WallClock): WallClock[] {
  const { courseStart, courseDoseCount } = schedule;
  if (!isCourse(schedule) || courseStart === null) return [];
  // A dose-count course that starts today begins with the next time.
  if (courseDoseCount !== null && courseStart >= now.date) return [];

  const pastDoses: WallClock[] = [];
  const start = { date: courseStart, time: '00:00' };
  for (const dose of iterateScheduledTimes({ ...schedule, lastDayDoseCount: null }, start)) {
    if (compareByTime(dose, now) >= 0 || pastDoses.length === courseDoseCount) break;
    pastDoses.push(dose);
  }
  return pastDoses;
}

/** Moves a new course so that it starts with the next dose and keeps its dose count. */
export function postponeCourse(schedule: Schedule, now: WallClock): SavedSchedule {
  const saved = { ...schedule, lastDayDoseCount: null, scheduledFrom: toLocalDateTime(now) };
  const doseCount =
    schedule.courseDoseCount ??
    [...iterateScheduledTimes(saved, { date: schedule.courseStart ?? now.date, time: '00:00' })]
      .length;
  const item = { ...saved, courseEnd: null, courseDoseCount: doseCount };
  const doses = [...projectDoses({ item, events: [], takenCount: 0 }, now)];
  const courseStart = doses[0].date;
  if (schedule.courseDoseCount !== null) return { ...saved, courseStart };

  const last = doses[doses.length - 1];
  const lastDayDoseCount = schedule.times.indexOf(last.time) + 1;
  return {
    ...saved,
    courseStart,
    courseEnd: last.date,
    lastDayDoseCount: lastDayDoseCount < schedule.times.length ? lastDayDoseCount : null,
  };
}

/** Whether missed doses have carried a dose-count course past its planned last dose. */
export function isCourseOverrun({ courseDoseCount }: Schedule, counts: StateCounts): boolean {
  if (courseDoseCount === null || counts.taken >= courseDoseCount) return false;
  return counts.taken + counts.missed >= courseDoseCount;
}
