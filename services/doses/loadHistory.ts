import { selectEvents } from '@/db/doseEventRepository';
import { type DateRange, type DoseFilter, selectEventDates } from '@/db/doseHistoryRepository';
import { selectProfileItems } from '@/db/itemRepository';
import { type DaySummary, type Dose, summarizeDay, toDose } from '@/domain/doses/dose';
import { isOpen } from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/items/item';
import { addDays, type LocalDate } from '@/domain/wallClock';

import { type DoseServices, readDoses } from './doseContext';
import { selectDoses } from './loadDay';

export const HISTORY_PAGE_DAY_COUNT = 14;

export interface HistoryDay {
  date: LocalDate;
  /** In time order, as-needed doses included. Doses that are not yet due are left out. */
  doses: Dose[];
  summary: DaySummary | null;
}

export interface HistoryPage {
  /** Newest first. */
  days: HistoryDay[];
  /** The `to` of the next page, or null on the last page. */
  nextTo: LocalDate | null;
}

export interface HistoryQuery extends DoseFilter {
  /** The newest date. Defaults to today. */
  to?: LocalDate;
  /** How many days with doses to return. */
  dayCount?: number;
}

export function loadHistoryPage(services: DoseServices, query: HistoryQuery): Promise<HistoryPage> {
  return readDoses(services, async (context) => {
    const { to = context.now.date, dayCount = HISTORY_PAGE_DAY_COUNT } = query;
    const dates = await selectEventDates(context.connection, { ...query, to, limit: dayCount + 1 });
    const from = dates.slice(0, dayCount).at(-1) ?? to;
    const doses = await selectDoses(context, { ...query, from, to });
    const days = [...groupBy(doses, ({ date }) => date)].map(([date, dayDoses]) => ({
      date,
      doses: dayDoses.filter((dose) => !isOpen(dose) || dose.isDue),
      summary: summarizeDay(date, dayDoses),
    }));
    return {
      days: days.filter((day) => day.doses.length > 0).reverse(),
      nextTo: dates[dayCount] ?? null,
    };
  });
}

/** Counts scheduled doses that are no longer open. */
export interface TakenShare {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  doseCount: number;
  /** From 0 to 1, or null when `doseCount` is 0. */
  share: number | null;
}

function getTakenShare(doses: Dose[]): TakenShare {
  const [takenCount, skippedCount, missedCount] = ['taken', 'skipped', 'missed'].map(
    (state) => doses.filter((dose) => dose.state === state).length,
  );
  const doseCount = doses.length;
  return {
    takenCount,
    skippedCount,
    missedCount,
    doseCount,
    share: doseCount ? takenCount / doseCount : null,
  };
}

/** Without a range, covers the last 30 days. */
export function loadAdherence(
  services: DoseServices,
  query: DoseFilter & Partial<DateRange>,
): Promise<TakenShare> {
  return readDoses(services, async (context) => {
    const { to = context.now.date, from = addDays(to, -29) } = query;
    const allDoses = await selectDoses(context, { ...query, from, to });
    return getTakenShare(allDoses.filter((dose) => !dose.isAsNeeded && !isOpen(dose)));
  });
}

/** For the filter: current items by name, then the deleted ones (`archived`) that have history. */
export function loadHistoryItems(services: DoseServices, profileId: string): Promise<Item[]> {
  return readDoses(services, async ({ connection, now }) => {
    const items: Item[] = [];
    for (const item of await selectProfileItems(connection, profileId)) {
      const query = { profileId, itemId: item.id, to: now.date, limit: 1 };
      if (!item.archived || (await selectEventDates(connection, query)).length > 0)
        items.push(item);
    }
    return items.sort(
      (first, second) =>
        +first.archived - +second.archived || first.name.localeCompare(second.name),
    );
  });
}

export function loadDose(services: DoseServices, doseId: string): Promise<Dose | null> {
  return readDoses(services, async ({ connection, now }) => {
    const [event] = await selectEvents(connection, [doseId]);
    return event ? toDose(event, now) : null;
  });
}
