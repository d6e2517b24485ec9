import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { saveItem } from '@/services/items/saveItem';
import { startReminders } from '@/services/reminders/startReminders';
import { createPhone, ITEM_A } from '@/test/support/reminders/createPhone';

const MORNING = '2027-06-07T08:00';

let stopReminders: () => void;

async function startReminderRuntime({ isOnline = true } = {}) {
  const phone = await createPhone();
  phone.services.network.setIsOnline(isOnline);
  jest.useFakeTimers();
  stopReminders = startReminders(phone.services);
  await saveItem(phone.services, { profileId: phone.profile.id, details: ITEM_A });
  await jest.advanceTimersByTimeAsync(0);
  const waitForState = (state: string) =>
    waitFor(async () => expect((await phone.getEvent(MORNING)).state).toBe(state));
  return { phone, waitForState, ...phone.services };
}

afterEach(() => {
  stopReminders();
  jest.useRealTimers();
});

test('a write schedules notifications and registers with the server', async () => {
  const { phone, notifications } = await startReminderRuntime();

  expect(await notifications.listPending()).toHaveLength(28);
  expect(phone.server.getRegistration()?.items).toHaveLength(1);
});

test('a tap on a notification’s button records the dose', async () => {
  const { phone, notifications, waitForState } = await startReminderRuntime();
  phone.advanceTo(MORNING);
  notifications.respond(notifications.getPresented()[0], 'taken');

  await waitForState('taken');
});

test('a dose turns missed within a minute while the app is open', async () => {
  const { phone, waitForState } = await startReminderRuntime();
  phone.advanceTo('2027-06-07T10:00');
  await jest.advanceTimersByTimeAsync(60_000);

  await waitForState('missed');
});

test('returning to the foreground refreshes the doses', async () => {
  const { phone, waitForState } = await startReminderRuntime();
  phone.advanceTo('2027-06-07T10:00');
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  await waitForState('missed');
});

test('reconnecting sends the pending registration', async () => {
  const { phone, network } = await startReminderRuntime({ isOnline: false });
  expect(phone.server.getRegistration()).toBeNull();

  network.setIsOnline(true);
  await waitFor(() => expect(phone.server.getRegistration()).not.toBeNull());
});

test('a failing server causes no loop of requests', async () => {
  const { phone, server } = await startReminderRuntime();
  phone.server.stop();
  const requestCount = server.requests.length;
  await saveItem(phone.services, { profileId: phone.profile.id, details: ITEM_A });
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.requests).toHaveLength(requestCount + 1);
});
