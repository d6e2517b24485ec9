import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { NEW_ITEM_DETAILS } from '@/domain/items/item';
import { saveItem } from '@/services/items/saveItem';
import { createProfile } from '@/services/profiles/profiles';
import { createTestServices } from '@/test/support/createTestServices';
import { renderRoutes, WAIT_OPTIONS } from '@/test/support/renderRoutes';

afterEach(() => jest.useRealTimers());

/** Renders for Sam, who takes Iron daily on a phone that has an exact-alarm permission. */
async function renderScreen(initialUrl: string) {
  const exactAlarms = { needsPermission: true, openSettings: jest.fn() };
  const services = await createTestServices({ exactAlarms });
  const profile = await createProfile(services, { name: 'Sam', allergyNames: [] });
  await saveItem(services, {
    profileId: profile.id,
    details: { ...NEW_ITEM_DETAILS, name: 'Iron' },
  });
  await services.notifications.requestPermission();
  renderRoutes(services, initialUrl);
  return services;
}

function findControl(role: string, name: RegExp) {
  return screen.findByRole(role, { name }, WAIT_OPTIONS);
}

test('the exact alarms row opens the system screen', async () => {
  const { exactAlarms } = await renderScreen('/settings/reminders');
  fireEvent.press(await findControl('button', /^Exact alarms/));
  await waitFor(() => expect(exactAlarms.openSettings).toHaveBeenCalledTimes(1), WAIT_OPTIONS);
});

test('only iOS explains how to add the lock screen widget', async () => {
  await renderScreen('/settings/reminders');
  fireEvent.press(await findControl('switch', /^Lock screen/));
  await screen.findByRole('switch', { name: /^Lock screen/, checked: true }, WAIT_OPTIONS);
  expect(screen.queryAllByText('Add the widget')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('the Cabinet’s exact-alarm prompt can be dismissed', async () => {
  await renderScreen('/cabinet');
  fireEvent.press(await findControl('button', /^Not now/));
  await waitFor(() => expect(screen.queryByText('Get reminders on time')).toBeNull(), WAIT_OPTIONS);
});

test('a screen reader deletes an item through an action', async () => {
  await renderScreen('/cabinet');
  const card = await findControl('button', /^Iron/);
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(await screen.findByText('Sam’s Cabinet is empty', {}, WAIT_OPTIONS)).toBeTruthy();
});

test('the editor saves a time from the platform’s picker', async () => {
  const services = await renderScreen('/items/new');
  fireEvent.changeText(await screen.findByLabelText('Name', {}, WAIT_OPTIONS), 'Zinc');
  fireEvent.press(await findControl('button', /^Change 8:00/));
  fireEvent(screen.UNSAFE_getByType(services.DateTimePicker), 'change', '21:15');
  // The test renderer keeps a sheet inside the root view, which is hidden while the sheet is open.
  if (Platform.OS === 'ios')
    fireEvent.press(screen.getByText('Done', { includeHiddenElements: true }));
  fireEvent.press(await findControl('button', /^Save/));
  fireEvent.press(await findControl('button', /^Only on this phone/));
  expect(await findControl('button', /^Every day at 9:15\sPM/)).toBeTruthy();
});
