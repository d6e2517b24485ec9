import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecallFailure } from '@/domain/findings/recallFinding';
import type { Recall } from '@/domain/label';

import { labelRecords } from './labels';

/** The columns are documented on `RecallCheck`. */
export const recallChecks = sqliteTable('recall_checks', {
  labelRecordId: text()
    .primaryKey()
    .references(() => labelRecords.id, { onDelete: 'cascade' }),
  recalls: text({ mode: 'json' }).$type<Recall[]>().notNull(),
  dataDate: text(),
  checkedAt: integer({ mode: 'timestamp_ms' }),
  failure: text().$type<RecallFailure>(),
});
