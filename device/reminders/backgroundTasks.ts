import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationResponse } from '@/domain/reminders/notification';

import { toNotificationResponse } from './expoNotifications';

const NOTIFICATION_TASK = 'reminderNotification';
const REFRESH_TASK = 'reminderRefresh';
const REFRESH_INTERVAL_MINUTES = 60;

export interface BackgroundHandlers {
  onResponse(response: NotificationResponse): Promise<void>;
  onRefresh(): Promise<void>;
}

/** Must be called while the entry bundle is evaluated, since a headless launch renders nothing. */
export async function registerBackgroundTasks(handlers: BackgroundHandlers): Promise<void> {
  defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_TASK, async ({ data }) => {
    // The task also runs for each received push, which means that the local schedule has run out.
    if ('actionIdentifier' in data) await handlers.onResponse(toNotificationResponse(data));
    else await handlers.onRefresh();
  });
  defineTask(REFRESH_TASK, async () => {
    await handlers.onRefresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  // iOS runs no task for an action; its buttons open the app instead.
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(NOTIFICATION_TASK);
  await BackgroundTask.registerTaskAsync(REFRESH_TASK, {
    minimumInterval: REFRESH_INTERVAL_MINUTES,
  });
}
