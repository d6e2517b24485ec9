import { updateReminderSettings } from '@/db/reminderSettingsRepository';
import type { ReminderSettings } from '@/domain/reminders/reminderSettings';

import type { ReminderServices } from './reminderServices';

export function storeReminderSettings(
  { database }: ReminderServices,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  return database.write((connection) => updateReminderSettings(connection, changes));
}
