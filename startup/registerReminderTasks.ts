import { registerBackgroundTasks } from '@/device/reminders/backgroundTasks';
import { handleResponse } from '@/services/reminders/handleResponse';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';
import type { Services } from '@/services/services';

/** Call it while the entry is evaluated: the OS can launch the app for a task and render nothing. */
export function registerReminderTasks(getServices: () => Promise<Services>): void {
  registerBackgroundTasks({
    onResponse: async (response) => handleResponse(await getServices(), response),
    onRefresh: async () => reconcileReminders(await getServices(), 'resume'),
  }).catch((error: unknown) => console.error('Registering the reminder tasks failed', error));
}
