import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalTime } from '@/domain/wallClock';

import { labelRecords } from './labels';
import { profiles } from './profiles';

/** The columns are documented on `Item`. */
export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    profileId: text()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    labelRecordId: text().references(() => labelRecords.id, { onDelete: 'set null' }),
    doseText: text().notNull(),
    isAsNeeded: integer({ mode: 'boolean' }).notNull(),
    times: text({ mode: 'json' }).$type<LocalTime[]>().notNull(),
    daysOfWeek: text({ mode: 'json' }).$type<number[]>().notNull(),
    intervalDays: integer(),
    courseStart: text(),
    courseEnd: text(),
    courseDoseCount: integer(),
    lastDayDoseCount: integer(),
    scheduledFrom: text().notNull(),
    remindersOn: integer({ mode: 'boolean' }).notNull(),
    notes: text().notNull(),
    lot: text(),
    expiryDate: text(),
    supplyCount: integer(),
    supplyCountedAt: integer({ mode: 'timestamp_ms' }),
    refillNoticeAt: integer({ mode: 'timestamp_ms' }),
    archived: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('items_profile').on(table.profileId)],
);
