import { type DateRange, type DoseFilter, selectEventsBetween } from '@/db/doseHistoryRepository';
import {
  type DayPeriod,
  type DaySummary,
  type Dose,
  getDayPeriod,
  summarizeDay,
  toDose,
} from '@/domain/doses/dose';
import { compareDoses } from '@/domain/doses/doseEvent';
import { getLastStoredDate } from '@/domain/doses/eventPlan';
import { projectDoses } from '@/domain/doses/projection';
import { groupBy } from '@/domain/groupBy';
import { type LocalDate, toLocalDateTime } from '@/domain/wallClock';

import { type DoseContext, type DoseServices, readDoses } from './doseContext';
import { createEvent, selectProfileStates } from './itemStates';

export interface Day {
  date: LocalDate;
  /** Scheduled doses in time order. A period without doses is left out. */
  periods: { period: DayPeriod; doses: Dose[] }[];
  asNeededDoses: Dose[];
  summary: DaySummary | null;
}

async function selectProjectedDoses(
  context: DoseContext,
  query: DoseFilter & DateRange,
): Promise<Dose[]> {
  const states = await selectProfileStates(context, query.profileId);
  const doses: Dose[] = [];
  for (const state of states.filter(({ item }) => !query.itemId || item.id === query.itemId)) {
    const storedTimes = new Set(state.events.map(toLocalDateTime));
    for (const dose of projectDoses(state, context.now)) {
      if (dose.date > query.to) break;
      if (dose.date < query.from || storedTimes.has(toLocalDateTime(dose))) continue;
      const event = createEvent(`${state.item.id} ${toLocalDateTime(dose)}`, state.item, dose);
      doses.push({ ...toDose(event, context.now), isProjected: true });
    }
  }
  return doses;
}

/** Returns doses in time order. Days beyond the stored events are projected from the schedules. */
export async function selectDoses(
  context: DoseContext,
  query: DoseFilter & DateRange,
): Promise<Dose[]> {
  const events = await selectEventsBetween(context.connection, query);
  const needsProjection = query.to > getLastStoredDate(context.now.date);
  const projected = needsProjection ? await selectProjectedDoses(context, query) : [];
  return [...events.map((event) => toDose(event, context.now)), ...projected].sort(compareDoses);
}

export async function loadDay(
  services: DoseServices,
  profileId: string,
  date: LocalDate,
): Promise<Day> {
  const doses = await readDoses(services, (context) =>
    selectDoses(context, { profileId, from: date, to: date }),
  );
  const dosesByPeriod = groupBy(
    doses.filter((dose) => !dose.isAsNeeded),
    ({ time }) => getDayPeriod(time),
  );
  return {
    date,
    periods: [...dosesByPeriod].map(([period, periodDoses]) => ({ period, doses: periodDoses })),
    asNeededDoses: doses.filter((dose) => dose.isAsNeeded),
    summary: summarizeDay(date, doses),
  };
}

/** For the week strip and the calendar. A date without scheduled doses has no entry. */
export async function loadDaySummaries(
  services: DoseServices,
  query: DoseFilter & DateRange,
): Promise<Partial<Record<LocalDate, DaySummary>>> {
  const doses = await readDoses(services, (context) => selectDoses(context, query));
  const summaries = [...groupBy(doses, ({ date }) => date)].flatMap(
    ([date, dayDoses]) => summarizeDay(date, dayDoses) ?? [],
  );
  return Object.fromEntries(summaries.map((summary) => [summary.date, summary]));
}
