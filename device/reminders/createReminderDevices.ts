import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { createExpoNotifications } from './expoNotifications';
import { lockScreen } from './lockScreen';
import type { ReminderDevices } from './reminderDevices';

const SECRET_KEY = 'reminderRegistrationSecret';
/** Background tasks read the secret while the phone is locked. */
const SECRET_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };
const ANDROID_12_API_LEVEL = 31;

export function createReminderDevices(): ReminderDevices {
  return {
    exactAlarms: {
      needsPermission: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
      async openSettings() {
        await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${Constants.expoConfig?.android?.package}`,
        });
      },
    },
    lockScreen,
    notifications: createExpoNotifications(),
    registrationSecretStore: {
      getSecret: () => getItemAsync(SECRET_KEY, SECRET_OPTIONS),
      setSecret: (secret) => setItemAsync(SECRET_KEY, secret, SECRET_OPTIONS),
    },
  };
}
