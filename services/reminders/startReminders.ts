import { AppState } from 'react-native';

import { startMinuteTimer } from '@/services/startMinuteTimer';

import { handleResponse } from './handleResponse';
import { reconcileReminders } from './reconcileReminders';
import type { ReminderServices } from './reminderServices';
import type { SchedulingCause } from './scheduleReminders';

/** Keeps ticks away from the start of a minute, when the OS is delivering that minute's alerts. */
const TICK_OFFSET_MS = 5000;

/** No screen awaits these runs, and the next one repeats their work. */
function logFailure(error: unknown): void {
  console.error('Updating reminders failed', error);
}

/** Keeps reminders up to date for as long as JavaScript runs. Returns the function that stops it. */
export function startReminders(services: ReminderServices): () => void {
  const { clock, database, network, notifications } = services;
  const reconcile = (cause: SchedulingCause) =>
    void reconcileReminders(services, cause).catch(logFailure);

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') reconcile('resume');
  });
  const unsubscribers = [
    startMinuteTimer(clock, TICK_OFFSET_MS, () => reconcile('clock')),
    notifications.subscribeToResponses(
      (response) => void handleResponse(services, response).catch(logFailure),
    ),
    database.subscribe(() => reconcile('write')),
    network.subscribe((isOnline) => isOnline && reconcile('clock')),
  ];
  reconcile('resume');

  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
