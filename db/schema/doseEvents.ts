import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { DoseState, ZoneChangeEffect } from '@/domain/doses/doseEvent';

import { items } from './items';
import { profiles } from './profiles';

/** The columns are documented on `DoseEvent`. */
export const doseEvents = sqliteTable(
  'dose_events',
  {
    id: text().primaryKey(),
    itemId: text()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    // A copy of the item's, so that one index serves a profile's day and history.
    profileId: text().notNull(),
    date: text().notNull(),
    time: text().notNull(),
    itemName: text().notNull(),
    doseText: text().notNull(),
    isAsNeeded: integer({ mode: 'boolean' }).notNull().default(false),
    state: text().$type<DoseState>().notNull(),
    actedAt: integer({ mode: 'timestamp_ms' }),
    snoozeCount: integer().notNull().default(0),
    snoozedUntil: integer({ mode: 'timestamp_ms' }),
    isDeductedFromSupply: integer({ mode: 'boolean' }).notNull().default(false),
    responseKeys: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    zoneChangeEffect: text().$type<ZoneChangeEffect>(),
  },
  (table) => [
    uniqueIndex('dose_events_item_date_time').on(table.itemId, table.date, table.time),
    index('dose_events_item_state_acted_at').on(table.itemId, table.state, table.actedAt),
    index('dose_events_profile_date_time').on(table.profileId, table.date, table.time),
    index('dose_events_state_date').on(table.state, table.date),
  ],
);

/** One row: the zone in which the events were last evaluated. */
export const scheduleZone = sqliteTable('schedule_zone', {
  id: integer().primaryKey(),
  timeZone: text().notNull(),
});

/** A zone change that a profile's Today has yet to acknowledge. */
export const zoneChangeNotices = sqliteTable('zone_change_notices', {
  profileId: text()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  previousTimeZone: text().notNull(),
});
