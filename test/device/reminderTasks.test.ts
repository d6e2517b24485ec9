import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { toDoseIdentifier } from '@/domain/reminders/notification';
import { registerReminderTasks } from '@/startup/registerReminderTasks';
import { createPhone } from '@/test/support/reminders/createPhone';

jest.mock('expo-notifications', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

afterEach(() => jest.clearAllMocks());

async function registerTasks() {
  const phone = await createPhone();
  const item = await phone.saveItem();
  registerReminderTasks(async () => phone.services as never);
  const runTask = (name: string, data?: unknown) =>
    new Map(jest.mocked(defineTask).mock.calls).get(name)!({ data } as never);
  return { phone, item, runTask };
}

test('the notification task is registered on Android only, and the refresh task on both', async () => {
  await registerTasks();

  expect(Notifications.registerTaskAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('reminderRefresh', {
    minimumInterval: 60,
  });
});

test('case 20: a headless "I took it" records the dose and removes the notification', async () => {
  const { phone, item, runTask } = await registerTasks();
  phone.advanceTo('2027-06-07T08:00');
  await runTask('reminderNotification', {
    actionIdentifier: 'taken',
    notification: {
      date: 17,
      request: { identifier: toDoseIdentifier(item.id, '2027-06-07T08:00') },
    },
  });

  expect((await phone.getEvent('2027-06-07T08:00')).state).toBe('taken');
  expect(phone.services.notifications.getPresented()).toEqual([]);
});

test.each([
  ['reminderRefresh', undefined],
  ['reminderNotification', { notification: null, data: {} }],
])('%s refills the local schedule', async (name, data) => {
  const { phone, runTask } = await registerTasks();
  phone.advanceTo('2027-06-25T07:00');
  await runTask(name, data);

  expect(await phone.services.notifications.listPending()).toHaveLength(28);
});
