import type { ReminderSettings } from '@/domain/reminders/reminderSettings';

import type { Connection } from './database';
import { reminderSettings } from './schema/reminders';

const DEFAULT_ROW: typeof reminderSettings.$inferSelect = {
  id: 1,
  serverReminders: 'undecided',
  isLockScreenOn: false,
  hasAskedForPermission: false,
  hasAskedForExactAlarms: false,
  plannedRegistration: null,
  confirmedRegistration: null,
  mayBeOnServer: false,
  deletionConfirmedAt: null,
  syncFailure: null,
  hasSchedulingFailed: false,
  lastOutcome: null,
};

export async function selectReminderSettings(connection: Connection): Promise<ReminderSettings> {
  const [row] = await connection.select().from(reminderSettings);
  return row ?? DEFAULT_ROW;
}

/** Writes nothing when no value differs, so that it does not notify the database's subscribers. */
export async function updateReminderSettings(
  connection: Connection,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  const settings = await selectReminderSettings(connection);
  if (JSON.stringify({ ...settings, ...changes }) === JSON.stringify(settings)) return;
  await connection
    .insert(reminderSettings)
    .values({ ...DEFAULT_ROW, ...changes })
    .onConflictDoUpdate({ target: reminderSettings.id, set: changes });
}
