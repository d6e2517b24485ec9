import { selectOpenEventsBetween, selectUnconfirmedMisses } from '@/db/doseEventRepository';
import { isCourseOverrun } from '@/domain/doses/course';
import { type Dose, toDose } from '@/domain/doses/dose';
import {
  compareByTime,
  compareDoses,
  type DoseEvent,
  isOpen,
  isOverdue,
} from '@/domain/doses/doseEvent';
import type { Item } from '@/domain/items/item';
import { addDays, type Moment } from '@/domain/wallClock';
import { type ItemOverview, selectItemOverviews } from '@/services/items/loadItems';

import { type DoseContext, type DoseServices, readDoses } from './doseContext';
import { type ItemState, selectProfileStates } from './itemStates';
import { selectZoneChange, type ZoneChangeNotice } from './zoneChange';

/** A dose-count course that missed doses have extended. Answer with `resolveCourseOverrun`. */
export interface CourseOverrun {
  item: Item;
  missedDoses: Dose[];
}

/** What Today shows whichever day is selected. `loadDay` gives the selected day's doses. */
export interface TodayOverview {
  now: Moment;
  /** All doses at the earliest unanswered time, which can be on another day. Empty if none is left. */
  nextDoses: Dose[];
  /** For the empty state, as-needed items and refill notices. */
  items: ItemOverview[];
  zoneChange: ZoneChangeNotice | null;
  courseOverruns: CourseOverrun[];
}

function findNextDoses({ now }: DoseContext, states: ItemState[]): Dose[] {
  // The zone change notice lists a passed dose, with its warning.
  const canBeNext = (event: DoseEvent) =>
    isOpen(event) && !isOverdue(event, now) && event.zoneChangeEffect !== 'passed';
  const doses = states
    .flatMap(({ events }) => events.find(canBeNext) ?? [])
    .map((event) => toDose(event, now))
    .sort(compareDoses);
  return doses.filter((dose) => compareByTime(dose, doses[0]) === 0);
}

async function selectCourseOverruns(
  { connection, now }: DoseContext,
  states: ItemState[],
): Promise<CourseOverrun[]> {
  const overruns: CourseOverrun[] = [];
  for (const { item, counts } of states) {
    if (!isCourseOverrun(item, counts)) continue;
    const events = await selectUnconfirmedMisses(connection, item.id, item.courseStart ?? now.date);
    if (events.length > 0)
      overruns.push({ item, missedDoses: events.map((event) => toDose(event, now)) });
  }
  return overruns;
}

export function loadToday(services: DoseServices, profileId: string): Promise<TodayOverview> {
  return readDoses(services, async (context) => {
    const states = await selectProfileStates(context, profileId);
    return {
      now: context.now,
      nextDoses: findNextDoses(context, states),
      items: await selectItemOverviews(context, states),
      zoneChange: await selectZoneChange(context, profileId),
      courseOverruns: await selectCourseOverruns(context, states),
    };
  });
}

/** Returns the number of doses due now, by profile id. A profile with none has no entry. */
export function loadDueCounts(services: DoseServices): Promise<Partial<Record<string, number>>> {
  return readDoses(services, async ({ connection, now }) => {
    const dueCounts: Partial<Record<string, number>> = {};
    for (const event of await selectOpenEventsBetween(
      connection,
      addDays(now.date, -1),
      now.date,
    )) {
      if (toDose(event, now).isDue)
        dueCounts[event.profileId] = (dueCounts[event.profileId] ?? 0) + 1;
    }
    return dueCounts;
  });
}
