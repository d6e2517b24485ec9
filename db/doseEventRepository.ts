import { and, between, count, desc, eq, gte, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { StateCounts } from '@/domain/doses/course';
import { compareByTime, type DoseEvent, OPEN_STATES } from '@/domain/doses/doseEvent';
import type { LocalDate, WallClock } from '@/domain/wallClock';

import type { Connection } from './database';
import { doseEvents } from './schema/doseEvents';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

const hasOpenState = inArray(doseEvents.state, OPEN_STATES);

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Skips an event whose item already has one at that date and time. */
export async function insertEvents(connection: Connection, events: DoseEvent[]): Promise<void> {
  for (const batch of splitIntoBatches(events)) {
    await connection.insert(doseEvents).values(batch).onConflictDoNothing();
  }
}

export async function updateEvents(
  connection: Connection,
  ids: string[],
  changes: Partial<DoseEvent>,
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await connection.update(doseEvents).set(changes).where(inArray(doseEvents.id, batch));
  }
}

export async function deleteEvents(connection: Connection, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await connection.delete(doseEvents).where(inArray(doseEvents.id, batch));
  }
}

export function selectEvents(connection: Connection, ids: string[]): Promise<DoseEvent[]> {
  return connection.select().from(doseEvents).where(inArray(doseEvents.id, ids));
}

export async function selectEventAt(
  connection: Connection,
  itemId: string,
  { date, time }: WallClock,
): Promise<DoseEvent | undefined> {
  const [event] = await connection
    .select()
    .from(doseEvents)
    .where(
      and(eq(doseEvents.itemId, itemId), eq(doseEvents.date, date), eq(doseEvents.time, time)),
    );
  return event;
}

/** Returns the items' open events and all their events from `fromDate` on, in time order. */
export async function selectCurrentEvents(
  connection: Connection,
  itemIds: string[],
  fromDate: LocalDate,
): Promise<DoseEvent[]> {
  const selectWhere = (...conditions: SQL[]) =>
    connection
      .select()
      .from(doseEvents)
      .where(and(inArray(doseEvents.itemId, itemIds), ...conditions));
  // The unary plus keeps SQLite from reading the whole history through the date index.
  const olderEvents = await selectWhere(hasOpenState, sql`+${doseEvents.date} < ${fromDate}`);
  const recentEvents = await selectWhere(gte(doseEvents.date, fromDate));
  return [...olderEvents, ...recentEvents].sort(compareByTime);
}

/** Returns the open events of all profiles in a range of dates, in time order. */
export function selectOpenEventsBetween(
  connection: Connection,
  from: LocalDate,
  to: LocalDate,
): Promise<DoseEvent[]> {
  return connection
    .select()
    .from(doseEvents)
    .where(and(hasOpenState, between(doseEvents.date, from, to)))
    .orderBy(doseEvents.date, doseEvents.time);
}

/** Returns a string that changes whenever an open event is added, removed, answered or snoozed. */
export async function selectOpenEventsDigest(connection: Connection): Promise<string | null> {
  const { id, snoozeCount } = doseEvents;
  const [{ digest }] = await connection
    .select({ digest: sql<string | null>`group_concat(${id} || ${snoozeCount})` })
    .from(doseEvents)
    .where(hasOpenState);
  return digest;
}

export async function selectLastEventDate(
  connection: Connection,
  itemId: string,
): Promise<LocalDate | undefined> {
  const [last] = await connection
    .select({ date: doseEvents.date })
    .from(doseEvents)
    .where(eq(doseEvents.itemId, itemId))
    .orderBy(desc(doseEvents.date))
    .limit(1);
  return last?.date;
}

export async function selectLastTakenEvent(
  connection: Connection,
  itemId: string,
): Promise<DoseEvent | null> {
  const [event] = await connection
    .select()
    .from(doseEvents)
    .where(and(eq(doseEvents.itemId, itemId), eq(doseEvents.state, 'taken')))
    .orderBy(desc(doseEvents.actedAt))
    .limit(1);
  return event ?? null;
}

/** Returns the missed events that the user has not confirmed as missed, in time order. */
export function selectUnconfirmedMisses(
  connection: Connection,
  itemId: string,
  fromDate: LocalDate,
): Promise<DoseEvent[]> {
  const { state, actedAt, date, time } = doseEvents;
  return connection
    .select()
    .from(doseEvents)
    .where(
      and(eq(doseEvents.itemId, itemId), eq(state, 'missed'), isNull(actedAt), gte(date, fromDate)),
    )
    .orderBy(date, time);
}

export const NO_EVENTS: StateCounts = { pending: 0, notYet: 0, taken: 0, skipped: 0, missed: 0 };

export async function countEventsByState(
  connection: Connection,
  itemId: string,
  fromDate: LocalDate,
): Promise<StateCounts> {
  const rows = await connection
    .select({ state: doseEvents.state, eventCount: count() })
    .from(doseEvents)
    .where(and(eq(doseEvents.itemId, itemId), gte(doseEvents.date, fromDate)))
    .groupBy(doseEvents.state);
  return { ...NO_EVENTS, ...Object.fromEntries(rows.map((row) => [row.state, row.eventCount])) };
}
