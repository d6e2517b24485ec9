import type { Connection } from '@/db/database';
import { selectActiveItems } from '@/db/itemRepository';
import { selectReminderSettings, updateReminderSettings } from '@/db/reminderSettingsRepository';
import type { NotificationPermission } from '@/device/reminders/reminderDevices';
import { hasReminders } from '@/domain/items/item';
import {
  getServerStatus,
  type ReminderSettings,
  type ServerStatus,
} from '@/domain/reminders/reminderSettings';

import { scheduleNotification } from './applyNotifications';
import { reconcileReminders } from './reconcileReminders';
import type { ReminderServices } from './reminderServices';
import { scheduleReminders } from './scheduleReminders';
import { storeReminderSettings } from './storeReminderSettings';

export const TEST_REMINDER_DELAY_SECONDS = 5;

export interface ReminderStatus extends Pick<
  ReminderSettings,
  | 'serverReminders'
  | 'hasAskedForPermission'
  | 'isLockScreenOn'
  | 'syncFailure'
  | 'hasSchedulingFailed'
> {
  permission: NotificationPermission;
  /** Whether any profile has an item with reminders. */
  hasReminderItems: boolean;
  serverStatus: ServerStatus;
  /** Whether Settings shows the exact-alarm row. */
  hasExactAlarmSetting: boolean;
  /** True until the one-time prompt is answered. */
  needsExactAlarmPrompt: boolean;
}

export async function loadReminderStatus({
  database,
  exactAlarms,
  notifications,
}: ReminderServices): Promise<ReminderStatus> {
  const settings = await database.read(selectReminderSettings);
  const {
    serverReminders,
    hasAskedForPermission,
    isLockScreenOn,
    syncFailure,
    hasSchedulingFailed,
  } = settings;
  return {
    serverReminders,
    hasAskedForPermission,
    isLockScreenOn,
    syncFailure,
    hasSchedulingFailed,
    permission: await notifications.getPermission(),
    hasReminderItems: (await database.read(selectActiveItems)).some(hasReminders),
    serverStatus: getServerStatus(settings),
    hasExactAlarmSetting: exactAlarms.needsPermission,
    needsExactAlarmPrompt: exactAlarms.needsPermission && !settings.hasAskedForExactAlarms,
  };
}

/** Shows the OS prompt if it can still be shown. */
export async function requestNotificationPermission(
  services: ReminderServices,
): Promise<NotificationPermission> {
  const permission = await services.notifications.requestPermission();
  await storeReminderSettings(services, { hasAskedForPermission: true });
  await scheduleReminders(services, 'resume');
  return permission;
}

/** Turns server reminders off and forgets all but the pending deletion. For use inside a write. */
export function turnOffServerReminders(connection: Connection): Promise<void> {
  return updateReminderSettings(connection, {
    serverReminders: 'off',
    plannedRegistration: null,
    confirmedRegistration: null,
    syncFailure: null,
    lastOutcome: null,
  });
}

/**
 * The master switch, and the answer to the consent question. Resolves once it is stored;
 * `serverStatus` then follows the server's answer. Local reminders continue either way.
 */
export async function setServerReminders(services: ReminderServices, isOn: boolean): Promise<void> {
  await services.database.write((connection) =>
    isOn
      ? updateReminderSettings(connection, {
          serverReminders: 'on',
          deletionConfirmedAt: null,
          syncFailure: null,
        })
      : turnOffServerReminders(connection),
  );
}

/** Turns the master switch off and waits for the server. Resolves to `deleted`, `deletionPending` or `off`. */
export async function deleteServerReminderData(services: ReminderServices): Promise<ServerStatus> {
  await setServerReminders(services, false);
  return retryServerSync(services);
}

/** Repeats an unconfirmed update or deletion now, and waits for the result. */
export async function retryServerSync(services: ReminderServices): Promise<ServerStatus> {
  await reconcileReminders(services, 'resume');
  return getServerStatus(await services.database.read(selectReminderSettings));
}

export function setLockScreenOn(
  services: ReminderServices,
  isLockScreenOn: boolean,
): Promise<void> {
  return storeReminderSettings(services, { isLockScreenOn });
}

export function dismissExactAlarmPrompt(services: ReminderServices): Promise<void> {
  return storeReminderSettings(services, { hasAskedForExactAlarms: true });
}

/** Opens Android's screen, and reschedules afterwards because existing alarms stay inexact. */
export async function openExactAlarmSettings(services: ReminderServices): Promise<void> {
  await dismissExactAlarmPrompt(services);
  await services.exactAlarms.openSettings();
  await scheduleReminders(services, 'resume');
}

/** Asks for the permission if needed. The reminder is sent only when the result is `granted`. */
export async function sendTestReminder(
  services: ReminderServices,
): Promise<NotificationPermission> {
  const permission = await requestNotificationPermission(services);
  if (permission !== 'granted') return permission;
  await scheduleNotification(services, {
    identifier: 'testReminder',
    title: 'Test reminder',
    body: 'Reminders work on this phone. Yours will look and sound like this.',
    triggerAt: new Date(+services.clock.getNow() + TEST_REMINDER_DELAY_SECONDS * 1000),
  });
  return permission;
}
