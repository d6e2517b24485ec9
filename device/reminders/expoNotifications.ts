import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import {
  getFingerprint,
  type LocalNotification,
  type NotificationResponse,
} from '@/domain/reminders/notification';

import { configureNotifications, DOSE_CHANNEL_ID } from './notificationSetup';
import type { NotificationPermission, Notifications } from './reminderDevices';

/** Without a connection, iOS never answers a token request. */
const PUSH_TOKEN_TIMEOUT_MS = 10_000;

async function resolvePermission(
  status: Expo.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  if (!status.granted) return status.canAskAgain ? 'undetermined' : 'denied';
  if (Platform.OS !== 'android') return 'granted';
  // The user can block the channel while the app keeps its permission.
  const channel = await Expo.getNotificationChannelAsync(DOSE_CHANNEL_ID);
  return channel?.importance === Expo.AndroidImportance.NONE ? 'denied' : 'granted';
}

function toTrigger({ triggerAt, localDateTime }: LocalNotification): Expo.NotificationTriggerInput {
  // A calendar trigger follows the device's zone while the app is closed. Android has none.
  if (Platform.OS === 'ios' && localDateTime) {
    const [year, month, day, hour, minute] = localDateTime.split(/\D/).map(Number);
    const type = Expo.SchedulableTriggerInputTypes.CALENDAR;
    return { type, year, month, day, hour, minute, repeats: false };
  }
  const type = Expo.SchedulableTriggerInputTypes.DATE;
  return { type, date: triggerAt, channelId: DOSE_CHANNEL_ID };
}

export function toNotificationResponse({
  actionIdentifier,
  notification,
}: Expo.NotificationResponse): NotificationResponse {
  const isDoseAction = actionIdentifier === 'taken' || actionIdentifier === 'notYet';
  return {
    identifier: notification.request.identifier,
    action: isDoseAction ? actionIdentifier : 'open',
    deliveryTimestamp: notification.date,
  };
}

function getPushToken(): Promise<Expo.DevicePushToken> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No push token within ${PUSH_TOKEN_TIMEOUT_MS} ms`)),
      PUSH_TOKEN_TIMEOUT_MS,
    );
    Expo.getDevicePushTokenAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createExpoNotifications(): Notifications {
  let isConfigured = false;
  const ensureConfigured = async () => {
    if (!isConfigured) await configureNotifications();
    isConfigured = true;
  };

  return {
    async getPermission() {
      await ensureConfigured();
      return resolvePermission(await Expo.getPermissionsAsync());
    },
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await ensureConfigured();
      return resolvePermission(await Expo.requestPermissionsAsync());
    },
    async schedule(notification) {
      await ensureConfigured();
      await Expo.scheduleNotificationAsync({
        identifier: notification.identifier,
        content: {
          title: notification.title,
          body: notification.body,
          sound: true,
          data: { fingerprint: getFingerprint(notification) },
          ...(notification.category && {
            categoryIdentifier: notification.category,
            interruptionLevel: 'timeSensitive',
          }),
        },
        trigger: toTrigger(notification),
      });
    },
    cancel: Expo.cancelScheduledNotificationAsync,
    async listPending() {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        identifier,
        fingerprint: String(content.data?.fingerprint),
      }));
    },
    async listPresented() {
      const notifications = await Expo.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: Expo.dismissNotificationAsync,
    async getPushAddress() {
      const { data } = await getPushToken();
      return { deviceAddress: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    subscribeToResponses(listener) {
      const handleResponse = (response: Expo.NotificationResponse) => {
        Expo.clearLastNotificationResponse();
        listener(toNotificationResponse(response));
      };
      const subscription = Expo.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Expo.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
