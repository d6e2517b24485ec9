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
  // The server's answer is an input of the plan, and others can change during the request.
  await reconcileReminders(services, 'write');
}
