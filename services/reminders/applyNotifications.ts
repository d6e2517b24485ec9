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
const FIRING_MARGIN_MS = 10_000;

function isPlannedIdentifier(identifier: string): boolean {
  if (identifier === OPEN_APP_IDENTIFIER || identifier.startsWith(REFILL_IDENTIFIER_PREFIX))
    return true;
  return parseDoseIdentifier(identifier) !== null;
}

function listObsolete(identifiers: string[], expected: LocalNotification[]): string[] {
  const expectedIdentifiers = new Set(expected.map(({ identifier }) => identifier));
  return identifiers.filter(
    (identifier) => isPlannedIdentifier(identifier) && !expectedIdentifiers.has(identifier),
  );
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
  const { clock, notifications } = services;
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const pendingEntries = await notifications.listPending();
  const pending = new Map(pendingEntries.map((entry) => [entry.identifier, entry.fingerprint]));
  const presented = await notifications.listPresented();

  // An alert can fire between planning and here. Scheduling it again would repeat it.
  const getMsUntilTrigger = ({ triggerAt }: LocalNotification) => +triggerAt - +clock.getNow();
  const isFiring = (notification: LocalNotification) =>
    Math.abs(getMsUntilTrigger(notification)) <= FIRING_MARGIN_MS;
  const fired = [...elapsed, ...upcoming.filter((entry) => getMsUntilTrigger(entry) <= 0)];
  const expected = [
    ...upcoming.filter((notification) => !fired.includes(notification)),
    // One that is still pending is a late inexact alarm, or was moved by a zone change.
    ...fired.filter(({ identifier }) => pending.has(identifier)),
  ];

  for (const identifier of listObsolete([...pending.keys()], expected))
    await notifications.cancel(identifier);
  for (const identifier of listObsolete(presented, fired)) await notifications.dismiss(identifier);
  if (!isPermitted) return;

  const outdated = expected.filter(
    (notification) =>
      pending.get(notification.identifier) !== getFingerprint(notification) ||
      (reschedulesAll && !isFiring(notification)),
  );
  // One refused notification must not cost the others.
  const results = await Promise.allSettled(
    outdated.map((notification) => scheduleNotification(services, notification)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
