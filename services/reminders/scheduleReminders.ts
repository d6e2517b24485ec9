import { selectOpenEventsDigest } from '@/db/doseEventRepository';
import { selectActiveItems } from '@/db/itemRepository';
import { selectProfiles } from '@/db/profileRepository';
import { selectReminderSettings, updateReminderSettings } from '@/db/reminderSettingsRepository';
import { getFormatter } from '@/domain/formatter';
import {
  type LockScreenEntry,
  planLockScreenTimeline,
} from '@/domain/reminders/lockScreenTimeline';
import { planOpenAppNotice, planReminders } from '@/domain/reminders/reminderPlan';
import { getServerStatus } from '@/domain/reminders/reminderSettings';
import { type DoseContext, readDoses, writeDoses } from '@/services/doses/doseContext';
import { refreshEvents } from '@/services/doses/refreshEvents';

import { applyNotifications } from './applyNotifications';
import { getReminderRuntime } from './reminderRuntime';
import type { ReminderServices } from './reminderServices';
import { storeReminderSettings } from './storeReminderSettings';
import { serializeRegistration } from './syncRegistration';

/**
 * `write`: does nothing unless an input of the plan changed. `clock`: time has passed.
 * `resume`: the app was not running or a permission changed, so the OS's state is not trusted.
 */
export type SchedulingCause = 'write' | 'clock' | 'resume';

async function selectInputDigest({ connection, now }: DoseContext): Promise<string> {
  const settings = await selectReminderSettings(connection);
  return JSON.stringify([
    now.timeZone,
    settings.serverReminders,
    getServerStatus(settings) === 'synced',
    settings.isLockScreenOn,
    (await selectProfiles(connection)).map(({ id, name }) => [id, name]),
    await selectActiveItems(connection),
    await selectOpenEventsDigest(connection),
  ]);
}

async function refreshAndPlan(services: ReminderServices) {
  const pending = await services.notifications.listPending();
  const pendingIdentifiers = new Set(pending.map(({ identifier }) => identifier));
  return writeDoses(services, async (context) => {
    const { connection, now } = context;
    const states = await refreshEvents(context);
    const profiles = await selectProfiles(connection);
    const profileNames = new Map(
      profiles.length > 1 ? profiles.map(({ id, name }) => [id, name]) : [],
    );
    const formatter = getFormatter(services.clock.getDisplayPreferences());
    const input = { states, profileNames, formatter, now };
    const { upcoming, elapsed, handovers } = planReminders(input, pendingIdentifiers);

    const settings = await selectReminderSettings(connection);
    const isServerOn = settings.serverReminders === 'on';
    const plannedRegistration = isServerOn ? serializeRegistration(handovers, now.timeZone) : null;
    await updateReminderSettings(connection, { plannedRegistration });
    const willServerPush = getServerStatus({ ...settings, plannedRegistration }) === 'synced';

    return {
      upcoming: willServerPush ? upcoming : [...upcoming, ...planOpenAppNotice(handovers, now)],
      elapsed,
      timeline: settings.isLockScreenOn ? planLockScreenTimeline(input) : [],
      inputDigest: await selectInputDigest(context),
    };
  });
}

async function applyLockScreen(
  services: ReminderServices,
  timeline: LockScreenEntry[],
  cause: SchedulingCause,
): Promise<void> {
  const runtime = getReminderRuntime(services);
  const digest = JSON.stringify(timeline.map(({ title, body }) => [title, body]));
  if (cause !== 'resume' && digest === runtime.lockScreenDigest) return;
  await services.lockScreen.setTimeline(timeline);
  runtime.lockScreenDigest = digest;
}

/**
 * Refreshes the events and makes the phone's notifications and lock screen match them. Resolves to
 * whether it ran. A refusal by the OS is stored in the settings and retried at the next run.
 */
export function scheduleReminders(
  services: ReminderServices,
  cause: SchedulingCause,
): Promise<boolean> {
  const runtime = getReminderRuntime(services);
  return runtime.schedulingMutex.runExclusive(async () => {
    if (cause === 'write' && (await readDoses(services, selectInputDigest)) === runtime.inputDigest)
      return false;

    const plan = await refreshAndPlan(services);
    runtime.inputDigest = plan.inputDigest;
    let hasSchedulingFailed = false;
    try {
      await applyNotifications(services, plan, cause === 'resume');
      await applyLockScreen(services, plan.timeline, cause);
    } catch (error) {
      console.warn('Scheduling notifications failed', error);
      hasSchedulingFailed = true;
    }
    await storeReminderSettings(services, { hasSchedulingFailed });
    return true;
  });
}
