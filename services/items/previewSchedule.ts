import { NO_EVENTS } from '@/db/doseEventRepository';
import {
  getCourseProgress,
  listPastDoses,
  postponeCourse,
  type StateCounts,
} from '@/domain/doses/course';
import {
  getProjectionStart,
  listOpenEventsBefore,
  projectDoses,
  type SavedSchedule,
  type ScheduleState,
} from '@/domain/doses/projection';
import type { Item } from '@/domain/items/item';
import { isCourse, isSameSchedule, type Schedule, scheduleSchema } from '@/domain/items/schedule';
import { toLocalDateTime, type WallClock } from '@/domain/wallClock';
import { type DoseContext, type DoseServices, readDoses } from '@/services/doses/doseContext';
import { selectItemStates } from '@/services/doses/itemStates';

import { requireItem } from './requireItem';

export interface DraftSummary {
  /** The whole course, past doses included. Null for a schedule without an end. */
  doseCount: number | null;
  nextDose: WallClock | null;
  lastDose: WallClock | null;
}

export interface SchedulePreview extends DraftSummary {
  /** A new course's doses before now. When there are any, `saveItem` needs a `pastDoseChoice`. */
  pastDoses: WallClock[];
  /** The result of "start with the next dose". Null when `pastDoses` is empty. */
  postponed: DraftSummary | null;
}

interface ScheduleDraft extends ScheduleState {
  counts: StateCounts;
  pastDoses: WallClock[];
}

/** Returns the state that saving `schedule` would give, before any choice about past doses. */
export async function selectScheduleDraft(
  context: DoseContext,
  schedule: Schedule,
  existing: Item | null,
): Promise<ScheduleDraft> {
  const { now } = context;
  const item: SavedSchedule = {
    ...schedule,
    scheduledFrom:
      existing && isSameSchedule(existing, schedule)
        ? existing.scheduledFrom
        : toLocalDateTime(now),
    lastDayDoseCount: existing?.courseEnd === schedule.courseEnd ? existing.lastDayDoseCount : null,
  };
  if (!existing) {
    return {
      item,
      events: [],
      takenCount: 0,
      counts: NO_EVENTS,
      pastDoses: listPastDoses(schedule, now),
    };
  }

  const [state] = await selectItemStates(context, [{ ...existing, ...item }]);
  const { taken, skipped, missed } = state.counts;
  const dueCount = listOpenEventsBefore(state.events, getProjectionStart(item, now)).length;
  const isSameCourse = isCourse(existing) && existing.courseStart === schedule.courseStart;
  const hasStarted = isSameCourse || taken + skipped + missed + dueCount > 0;
  return { ...state, item, pastDoses: hasStarted ? [] : listPastDoses(schedule, now) };
}

function summarizeDraft(draft: ScheduleDraft, now: WallClock): DraftSummary {
  const takenCount = draft.takenCount + draft.pastDoses.length;
  const state = { ...draft, takenCount };
  const course = getCourseProgress(state, { ...draft.counts, taken: takenCount }, now);
  const [next] = projectDoses(state, now);
  return {
    doseCount: course?.doseCount ?? null,
    nextDose: next ? { date: next.date, time: next.time } : null,
    lastDose: course?.lastDose ?? draft.pastDoses.at(-1) ?? null,
  };
}

/** Pass `itemId` when editing. Returns null while `schedule` is invalid. */
export async function previewSchedule(
  services: DoseServices,
  schedule: Schedule,
  itemId?: string,
): Promise<SchedulePreview | null> {
  const { data: validSchedule } = scheduleSchema.safeParse(schedule);
  if (!validSchedule) return null;

  return readDoses(services, async (context) => {
    const { connection, now } = context;
    const existing = itemId ? await requireItem(connection, itemId) : null;
    const draft = await selectScheduleDraft(context, validSchedule, existing);
    const { pastDoses } = draft;
    const postponed = pastDoses.length
      ? summarizeDraft({ ...draft, item: postponeCourse(validSchedule, now), pastDoses: [] }, now)
      : null;
    return { ...summarizeDraft(draft, now), pastDoses, postponed };
  });
}
