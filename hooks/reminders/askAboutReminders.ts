import type { NotificationPermission } from '@/device/reminders/reminderDevices';
import type { ReminderServices } from '@/services/reminders/reminderServices';
import {
  loadReminderStatus,
  requestNotificationPermission,
  setServerReminders,
} from '@/services/reminders/reminderSettings';
import { askChoice } from '@/stores/overlayStore';

export const STORED_REMINDER_DATA =
  'medicine names, reminder times and days, time zone and this phone’s notification address';

/**
 * At the first reminder, gives the reason for the notification permission and asks for consent to
 * the server registration, in one question. Resolves with the permission.
 */
export async function askAboutReminders(
  services: ReminderServices,
): Promise<NotificationPermission> {
  const { serverReminders, permission, hasAskedForPermission } = await loadReminderStatus(services);
  if (serverReminders === 'undecided') {
    const reason =
      permission === 'granted'
        ? 'This phone reminds you when a dose is due.'
        : 'To remind you when a dose is due, Doseleaf needs to show notifications.';
    const hasConsented = await askChoice({
      title: 'Turn on reminders',
      message: `${reason}\n\nWith backup, they continue even if you don’t open the app for days. Our server then stores your ${STORED_REMINDER_DATA}.`,
      choices: [
        { label: 'Remind me, with backup', value: true, variant: 'primary' },
        { label: 'Only on this phone', value: false, variant: 'outline' },
      ],
    });
    if (hasConsented === undefined) return permission;
    await setServerReminders(services, hasConsented);
  }
  const shouldRequest = permission === 'undetermined' && !hasAskedForPermission;
  return shouldRequest ? requestNotificationPermission(services) : permission;
}
