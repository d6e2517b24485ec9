import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type { LockScreenEntry } from '@/domain/reminders/lockScreenTimeline';

import { LOCK_SCREEN_CHANNEL_ID, LOCK_SCREEN_IDENTIFIER } from './notificationSetup';
import type { LockScreen } from './reminderDevices';

function scheduleEntry({ title, body }: LockScreenEntry, trigger: NotificationTriggerInput) {
  return scheduleNotificationAsync({
    identifier: LOCK_SCREEN_IDENTIFIER,
    content: { title, body, sticky: true, autoDismiss: false, sound: false },
    trigger,
  });
}

/**
 * Android: a sticky notification. One identifier holds one presented and one pending notification,
 * so the text advances a single step while JavaScript is not running.
 */
export const lockScreen: LockScreen = {
  async setTimeline([current, next]) {
    await cancelScheduledNotificationAsync(LOCK_SCREEN_IDENTIFIER);
    if (!current) return dismissNotificationAsync(LOCK_SCREEN_IDENTIFIER);

    const channelId = LOCK_SCREEN_CHANNEL_ID;
    await scheduleEntry(current, { channelId });
    if (next) {
      const type = SchedulableTriggerInputTypes.DATE;
      await scheduleEntry(next, { type, date: next.startsAt, channelId });
    }
  },
};
