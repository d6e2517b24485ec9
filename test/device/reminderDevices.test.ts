import { startActivityAsync } from 'expo-intent-launcher';
import * as Expo from 'expo-notifications';
import { AFTER_FIRST_UNLOCK, setItemAsync } from 'expo-secure-store';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';

import { createReminderDevices } from '@/device/reminders/createReminderDevices';
import { getFingerprint, type LocalNotification } from '@/domain/reminders/notification';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  ...Object.fromEntries(
    [
      'addNotificationResponseReceivedListener',
      'cancelScheduledNotificationAsync',
      'clearLastNotificationResponse',
      'dismissNotificationAsync',
      'getAllScheduledNotificationsAsync',
      'getDevicePushTokenAsync',
      'getLastNotificationResponse',
      'getNotificationChannelAsync',
      'getPermissionsAsync',
      'scheduleNotificationAsync',
      'setNotificationCategoryAsync',
      'setNotificationChannelAsync',
      'setNotificationHandler',
    ].map((name) => [name, jest.fn()]),
  ),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 0,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.doseleaf' } } }));
jest.mock('expo-widgets', () => {
  const widget = { updateTimeline: jest.fn(), updateSnapshot: jest.fn() };
  return { createWidget: () => widget };
});

const isIos = Platform.OS === 'ios';
const expo = jest.mocked(Expo);

const DOSE: LocalNotification = {
  identifier: 'dose:0123:2027-06-07T08:00',
  title: 'A due 8:00 AM',
  body: '1 tablet',
  triggerAt: new Date('2027-06-07T12:00Z'),
  localDateTime: '2027-06-07T08:00',
  category: 'dose',
};

function createResponse(actionIdentifier: string) {
  return {
    actionIdentifier,
    notification: { date: 17, request: { identifier: DOSE.identifier } },
  } as Expo.NotificationResponse;
}

const getLastRequest = () => expo.scheduleNotificationAsync.mock.lastCall![0];

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('notifications', () => {
  test('a dose uses a calendar trigger on iOS and a date trigger on Android', async () => {
    await createReminderDevices().notifications.schedule(DOSE);

    expect(getLastRequest()).toMatchObject({
      identifier: DOSE.identifier,
      content: {
        title: DOSE.title,
        categoryIdentifier: 'dose',
        interruptionLevel: 'timeSensitive',
        sound: true,
      },
    });
    expect(getLastRequest().trigger).toEqual(
      isIos
        ? { type: 'calendar', year: 2027, month: 6, day: 7, hour: 8, minute: 0, repeats: false }
        : { type: 'date', date: DOSE.triggerAt, channelId: 'doses' },
    );
  });

  test('a blocked dose channel counts as denied on Android', async () => {
    expo.getPermissionsAsync.mockResolvedValueOnce({
      granted: true,
    } as Expo.NotificationPermissionsStatus);
    expo.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Expo.AndroidImportance.NONE,
    } as Expo.NotificationChannel);

    const permission = await createReminderDevices().notifications.getPermission();

    expect(permission).toBe(isIos ? 'granted' : 'denied');
  });

  test('a snooze keeps its instant', async () => {
    await createReminderDevices().notifications.schedule({ ...DOSE, localDateTime: undefined });

    expect(getLastRequest().trigger).toMatchObject({ type: 'date', date: DOSE.triggerAt });
  });

  test('case 20: the buttons open the app on iOS and run headless on Android', async () => {
    await createReminderDevices().notifications.schedule(DOSE);
    const options = { opensAppToForeground: isIos };

    expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'taken', buttonTitle: 'I took it', options },
      { identifier: 'notYet', buttonTitle: 'Not yet', options },
    ]);
  });

  test('case 21: channels are registered on Android only, with doses at the top importance', async () => {
    await createReminderDevices().notifications.schedule(DOSE);
    const channels = expo.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
      id,
      importance,
    ]);

    expect(channels).toEqual(
      isIos
        ? []
        : [
            ['doses', Expo.AndroidImportance.MAX],
            ['nextDose', Expo.AndroidImportance.DEFAULT],
          ],
    );
  });

  test('a pending notification returns the fingerprint that it was scheduled with', async () => {
    const { notifications } = createReminderDevices();
    await notifications.schedule(DOSE);
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([
      getLastRequest() as Expo.NotificationRequest,
    ]);

    expect(await notifications.listPending()).toEqual([
      { identifier: DOSE.identifier, fingerprint: getFingerprint(DOSE) },
    ]);
  });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('permission %j is %s', async (status, expected) => {
    expo.getPermissionsAsync.mockResolvedValue(status as Expo.NotificationPermissionsStatus);

    expect(await createReminderDevices().notifications.getPermission()).toBe(expected);
  });

  test('the response that launched the app is delivered and cleared', () => {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValueOnce(createResponse('taken'));
    createReminderDevices().notifications.subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([
      [{ identifier: DOSE.identifier, action: 'taken', deliveryTimestamp: 17 }],
    ]);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a tap on the notification itself is the open action', () => {
    const listener = jest.fn();
    createReminderDevices().notifications.subscribeToResponses(listener);
    expo.addNotificationResponseReceivedListener.mock.lastCall![0](
      createResponse(Expo.DEFAULT_ACTION_IDENTIFIER),
    );

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'open' }));
  });

  test('the push address names the platform', async () => {
    expo.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

    expect(await createReminderDevices().notifications.getPushAddress()).toEqual({
      deviceAddress: 'token',
      platform: Platform.OS,
    });
  });

  test('a token request that never answers times out', async () => {
    jest.useFakeTimers();
    expo.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
    const request = createReminderDevices().notifications.getPushAddress();
    jest.advanceTimersByTime(10_000);

    await expect(request).rejects.toThrow('No push token');
  });
});

describe('lock screen', () => {
  const widget = jest.mocked(createWidget('NextDose', jest.fn()));
  const morning = { title: 'Next dose 8:00 AM', body: 'A' };
  const evening = { title: 'Next dose 8:00 PM', body: 'A' };
  const [now, later] = [new Date('2027-06-07T11:00Z'), new Date('2027-06-07T14:00Z')];

  test('is a widget timeline on iOS and a sticky notification on Android', async () => {
    await createReminderDevices().lockScreen.setTimeline([
      { ...morning, startsAt: now },
      { ...evening, startsAt: later },
    ]);

    expect(widget.updateTimeline.mock.calls).toEqual(
      isIos
        ? [
            [
              [
                { date: now, props: morning },
                { date: later, props: evening },
              ],
            ],
          ]
        : [],
    );
    expect(expo.scheduleNotificationAsync.mock.calls.flat()).toMatchObject(
      isIos
        ? []
        : [
            {
              identifier: 'lockScreen',
              content: { ...morning, sticky: true },
              trigger: { channelId: 'nextDose' },
            },
            { identifier: 'lockScreen', content: evening, trigger: { date: later } },
          ],
    );
  });

  test('an empty timeline clears it', async () => {
    await createReminderDevices().lockScreen.setTimeline([]);

    expect(widget.updateSnapshot.mock.calls).toEqual(isIos ? [[{}]] : []);
    expect(expo.dismissNotificationAsync.mock.calls).toEqual(isIos ? [] : [['lockScreen']]);
  });
});

test('the exact-alarm screen opens for this app', async () => {
  await createReminderDevices().exactAlarms.openSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.doseleaf',
  });
});

test('the secret is stored so that a background task can read it on a locked phone', async () => {
  await createReminderDevices().registrationSecretStore.setSecret('secret');

  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK,
  });
});
