import {
  getFingerprint,
  type LocalNotification,
  parseDoseIdentifier,
} from '@/domain/reminders/notification';
import {
  OPEN_APP_IDENTIFIER,
  REFILL_IDENTIFIER_PREFIX,
  type ReminderPlan,
} from '@/domain/reminders/reminderPlan';

import type { ReminderServices } from './reminderServices';

/** The OS rejects or drops a trigger that has passed by the time it is stored. */
const MIN_TRIGGER_DELAY_MS = 2000;

function isPlannedIdentifier(identifier: string): boolean {
  if (identifier === OPEN_APP_IDENTIFIER || identifier.startsWith(REFILL_IDENTIFIER_PREFIX))
    return true;
  return parseDoseIdentifier(identifier) !== null;
}

/** Schedules `notification`, as soon as possible if its time has passed. */
export function scheduleNotification(
  { clock, notifications }: ReminderServices,
  notification: LocalNotification,
): Promise<void> {
  const earliest = new Date(clock.getNow().getTime() + MIN_TRIGGER_DELAY_MS);
  if (notification.triggerAt >= earliest) return notifications.schedule(notification);
  return notifications.schedule({ ...notification, triggerAt: earliest, localDateTime: undefined });
}

/**
 * Makes the OS's notifications match the plan. `reschedulesAll` repeats unchanged ones too: Android
 * still lists alarms that a force stop or a revoked exact-alarm permission has deleted.
 */
export async function applyNotifications(
  services: ReminderServices,
  { upcoming, elapsed }: Pick<ReminderPlan, 'upcoming' | 'elapsed'>,
  reschedulesAll: boolean,
): Promise<void> {
  const { notifications } = services;
  const pending = new Map(
    (await notifications.listPending()).map((entry) => [entry.identifier, entry.fingerprint]),
  );
  // An elapsed alert that is still pending is a late inexact alarm, or was moved by a zone change.
  const expected = [...upcoming, ...elapsed.filter(({ identifier }) => pending.has(identifier))];

  const expectedIdentifiers = new Set(expected.map(({ identifier }) => identifier));
  for (const identifier of pending.keys()) {
    if (isPlannedIdentifier(identifier) && !expectedIdentifiers.has(identifier))
      await notifications.cancel(identifier);
  }
  const elapsedIdentifiers = new Set(elapsed.map(({ identifier }) => identifier));
  for (const identifier of await notifications.listPresented()) {
    if (isPlannedIdentifier(identifier) && !elapsedIdentifiers.has(identifier))
      await notifications.dismiss(identifier);
  }

  if ((await notifications.getPermission()) !== 'granted') return;
  const outdated = expected.filter(
    (notification) =>
      reschedulesAll || pending.get(notification.identifier) !== getFingerprint(notification),
  );
  // One refused notification must not cost the others.
  const results = await Promise.allSettled(
    outdated.map((notification) => scheduleNotification(services, notification)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
