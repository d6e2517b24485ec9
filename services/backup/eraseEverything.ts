import { deleteUserTables } from '@/db/backupRepository';
import { updateReminderSettings } from '@/db/reminderSettingsRepository';
import { turnOffServerReminders } from '@/services/reminders/reminderSettings';
import { scheduleReminders } from '@/services/reminders/scheduleReminders';
import type { Services } from '@/services/services';

async function removeNotifications(services: Services): Promise<void> {
  const { notifications } = services;
  await scheduleReminders(services, 'resume');
  // Scheduling leaves the notifications that it did not plan, such as the test reminder.
  for (const { identifier } of await notifications.listPending()) {
    await notifications.cancel(identifier);
  }
  for (const identifier of await notifications.listPresented()) {
    await notifications.dismiss(identifier);
  }
}

/**
 * Deletes the user's rows, temporary files and notifications. The registration's secret stays, so
 * that its deletion on the server is retried until it is confirmed.
 */
export async function eraseEverything(services: Services): Promise<void> {
  services.files.deleteTemporaryFiles();
  await services.database.write(async (connection) => {
    await deleteUserTables(connection);
    await turnOffServerReminders(connection);
    // The next user of the app is asked for consent again.
    await updateReminderSettings(connection, {
      serverReminders: 'undecided',
      isLockScreenOn: false,
    });
  });
  // The rows are gone, so this must not report a failed erase. The next scheduling run repeats it.
  await removeNotifications(services).catch((error: unknown) =>
    console.error('Removing notifications failed', error),
  );
}
