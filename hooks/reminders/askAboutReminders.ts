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
        : 'Doseleaf needs notifications to remind you of doses.';
    const hasConsented = await askChoice({
      title: 'Turn on reminders',
      message: `${reason}\n\nOur server can take over if the app stays closed for days. It then stores your ${STORED_REMINDER_DATA}.`,
      choices: [
        { label: 'Use phone and server', value: true, variant: 'primary' },
        { label: 'Only on this phone', value: false, variant: 'outline' },
      ],
    });
    if (hasConsented === undefined) return permission;
    await setServerReminders(services, hasConsented);
  }
  const shouldRequest = permission === 'undetermined' && !hasAskedForPermission;
  return shouldRequest ? requestNotificationPermission(services) : permission;
}
