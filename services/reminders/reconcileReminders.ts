import type { ReminderServices } from './reminderServices';
import { scheduleReminders, type SchedulingCause } from './scheduleReminders';
import { syncRegistration } from './syncRegistration';

/** Brings the events, the phone's notifications and the server's registration up to date. */
export async function reconcileReminders(
  services: ReminderServices,
  cause: SchedulingCause,
): Promise<void> {
  if (!(await scheduleReminders(services, cause))) return;
  await syncRegistration(services, cause === 'resume');
  // A confirmed registration makes the open-app notice unnecessary.
  await scheduleReminders(services, 'write');
}
