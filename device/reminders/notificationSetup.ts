import {
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ACTION_TITLES, CATEGORY_ACTIONS } from '@/domain/reminders/notification';

/** The server's pushes name this channel too. */
export const DOSE_CHANNEL_ID = 'doses';
export const LOCK_SCREEN_CHANNEL_ID = 'nextDose';
export const LOCK_SCREEN_IDENTIFIER = 'lockScreen';

async function registerChannels(): Promise<void> {
  await setNotificationChannelAsync(DOSE_CHANNEL_ID, {
    name: 'Dose reminders',
    importance: AndroidImportance.MAX,
    enableVibrate: true,
  });
  await setNotificationChannelAsync(LOCK_SCREEN_CHANNEL_ID, {
    name: 'Next dose on the lock screen',
    // Many phones hide channels of lower importance from the lock screen.
    importance: AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

/** Registers the foreground handler, action buttons and Android channels. Safe to repeat. */
export async function configureNotifications(): Promise<void> {
  setNotificationHandler({
    async handleNotification({ request }) {
      const shouldAlert = request.identifier !== LOCK_SCREEN_IDENTIFIER;
      return {
        shouldShowBanner: shouldAlert,
        shouldPlaySound: shouldAlert,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });
  if (Platform.OS === 'android') await registerChannels();
  for (const [category, actions] of Object.entries(CATEGORY_ACTIONS)) {
    await setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: ACTION_TITLES[action],
        // iOS can suspend a background app before JavaScript has stored the response.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      })),
    );
  }
}
