import { and, between, desc, eq, lte } from 'drizzle-orm';

import type { DoseEvent } from '@/domain/doses/doseEvent';
import type { LocalDate } from '@/domain/wallClock';

import type { Connection } from './database';
import { doseEvents } from './schema/doseEvents';

export interface DoseFilter {
  profileId: string;
  /** Omit it for all of the profile's items. */
  itemId?: string | null;
}

export interface DateRange {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
}

function matchFilter({ profileId, itemId }: DoseFilter) {
  return and(
    eq(doseEvents.profileId, profileId),
    itemId ? eq(doseEvents.itemId, itemId) : undefined,
  );
}

export function selectEventsBetween(
  connection: Connection,
  query: DoseFilter & DateRange,
): Promise<DoseEvent[]> {
  return connection
    .select()
    .from(doseEvents)
    .where(and(matchFilter(query), between(doseEvents.date, query.from, query.to)));
}

/** Returns the latest `limit` dates up to `to` that have an event, newest first. */
export async function selectEventDates(
  connection: Connection,
  query: DoseFilter & { to: LocalDate; limit: number },
): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ date: doseEvents.date })
    .from(doseEvents)
    .where(and(matchFilter(query), lte(doseEvents.date, query.to)))
    .orderBy(desc(doseEvents.date))
    .limit(query.limit);
  return rows.map(({ date }) => date);
}
