import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ServerReminderChoice, SyncFailure } from '@/domain/reminders/reminderSettings';
import type { ResponseOutcome } from '@/domain/reminders/responseOutcome';

/** One row, documented on `ReminderSettings`. It belongs to the device, so backups omit it. */
export const reminderSettings = sqliteTable('reminder_settings', {
  id: integer().primaryKey(),
  serverReminders: text().$type<ServerReminderChoice>().notNull(),
  isLockScreenOn: integer({ mode: 'boolean' }).notNull(),
  hasAskedForPermission: integer({ mode: 'boolean' }).notNull(),
  hasAskedForExactAlarms: integer({ mode: 'boolean' }).notNull(),
  plannedRegistration: text(),
  confirmedRegistration: text(),
  mayBeOnServer: integer({ mode: 'boolean' }).notNull(),
  deletionConfirmedAt: integer({ mode: 'timestamp_ms' }),
  syncFailure: text().$type<SyncFailure>(),
  hasSchedulingFailed: integer({ mode: 'boolean' }).notNull(),
  lastOutcome: text({ mode: 'json' }).$type<ResponseOutcome>(),
});
