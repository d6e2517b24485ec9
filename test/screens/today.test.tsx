import { act, fireEvent, screen } from 'expo-router/testing-library';

import { toDoseIdentifier } from '@/domain/reminders/notification';
import { loadDay } from '@/services/doses/loadDay';
import { handleResponse } from '@/services/reminders/handleResponse';
import { createPhone } from '@/test/support/reminders/createPhone';
import { renderRoutes, WAIT_OPTIONS } from '@/test/support/renderRoutes';

afterEach(() => jest.useRealTimers());

async function renderApp(initialUrl: string, now: string) {
  const phone = await createPhone();
  await phone.saveItem({ name: 'Metformin', notes: 'With food' });
  await phone.openAppAt(now);
  renderRoutes(phone.services, initialUrl);
  return phone;
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }, WAIT_OPTIONS));
}

/** On a phone a sheet is its own window, but here it is a child of the screen that it hides. */
function pressInSheet(text: string) {
  fireEvent.press(screen.getByText(text, { includeHiddenElements: true }));
}

test('Taken on Today records the next dose', async () => {
  const { services, profile } = await renderApp('/', '2027-06-07T08:01');

  await pressControl('button', 'Taken');

  await screen.findByText('1 of 2 doses taken', {}, WAIT_OPTIONS);
  const { periods } = await loadDay(services, profile.id, '2027-06-07');
  expect(periods.flatMap(({ doses }) => doses)).toMatchObject([
    { time: '08:00', state: 'taken', actedAt: services.clock.getNow() },
    { time: '20:00', state: 'pending' },
  ]);
});

test('a missed dose is corrected from History’s calendar', async () => {
  await renderApp('/history', '2027-06-07T17:00');

  await pressControl('radio', 'Calendar');
  await pressControl('button', /^Metformin, 8:00\sAM, Missed$/);
  pressInSheet('Taken');
  pressInSheet('Save');

  const name = 'Monday, June 7, 1 of 2 doses taken';
  expect(await screen.findByRole('button', { name }, WAIT_OPTIONS)).toBeSelected();
});

test('a push for a removed dose is explained on the open screen', async () => {
  const { services } = await renderApp('/history', '2027-06-07T08:01');
  await screen.findByText('Last 7 days', {}, WAIT_OPTIONS);
  const identifier = toDoseIdentifier(services.createId(), '2027-06-07T08:00');

  await act(() => handleResponse(services, { identifier, action: 'taken', deliveryTimestamp: 0 }));

  expect(await screen.findByText(/Nothing was recorded/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a failed save is reported and leaves the dose unanswered', async () => {
  const { services } = await renderApp('/', '2027-06-07T08:01');
  jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('disk full'));

  await pressControl('button', 'Taken');

  await screen.findByText(/That didn’t work/, {}, WAIT_OPTIONS);
  expect(screen.getByText('Due now')).toBeOnTheScreen();
});

test('a failed permission request does not report a saved item as unsaved', async () => {
  const { services } = await renderApp('/items/new', '2027-06-07T07:00');
  fireEvent.changeText(await screen.findByLabelText('Name', {}, WAIT_OPTIONS), 'Iron');
  services.notifications.setPermission('undetermined');
  jest
    .spyOn(services.notifications, 'requestPermission')
    .mockRejectedValue(new Error('No activity'));

  await pressControl('button', 'Save');

  expect(await screen.findByText(/^Added Iron/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('the next dose opens its sheet, which shows the item’s notes', async () => {
  await renderApp('/', '2027-06-07T08:01');

  fireEvent.press(await screen.findByHintText('Shows notes and more options', {}, WAIT_OPTIONS));

  const options = { includeHiddenElements: true };
  expect(await screen.findByText('With food', options, WAIT_OPTIONS)).toBeOnTheScreen();
});
