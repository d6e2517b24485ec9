import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LabelQuotes, LabelSummary } from '@/domain/label';

/** Quotes can be hundreds of kilobytes, so lists and checks select only `summary`. */
export const labelRecords = sqliteTable('label_records', {
  id: text().primaryKey(),
  summary: text({ mode: 'json' }).$type<LabelSummary>().notNull(),
  quotes: text({ mode: 'json' }).$type<LabelQuotes>().notNull(),
  fetchedAt: integer({ mode: 'timestamp_ms' }).notNull(),
});
