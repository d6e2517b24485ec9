import { type DoseFilter, selectEventDates } from '@/db/doseHistoryRepository';
import { selectProfileItems } from '@/db/itemRepository';
import { type DaySummary, type Dose, summarizeDay } from '@/domain/doses/dose';
import { isOpen } from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/items/item';
import { type LocalDate } from '@/domain/wallClock';

import { type DoseServices, readDoses } from './doseContext';
import { selectDoses } from './loadDay';

const HISTORY_PAGE_DAY_COUNT = 14;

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
        Number(first.archived) - Number(second.archived) || first.name.localeCompare(second.name),
    );
  });
}
