import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { setScenario } from '@/dev/scenario';
import { ServicesContext } from '@/hooks/useServices';
import { createProfile } from '@/services/profiles/profiles';
import { createTestServices } from '@/test/support/createTestServices';

const FIND_OPTIONS = { timeout: 20_000 };

afterEach(() => jest.useRealTimers());

async function renderApp(initialUrl: string) {
  const services = await createTestServices();
  await createProfile(services, { name: 'Sam' });
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return services;
}

test('a question that fails offers Poison Help as a call', async () => {
  const { links } = await renderApp('/aura');
  const field = await screen.findByLabelText('Your question', {}, FIND_OPTIONS);

  fireEvent.changeText(field, 'He took too many');
  fireEvent(field, 'submitEditing');
  fireEvent.press(await screen.findByRole('button', { name: /^Call Poison Help/ }, FIND_OPTIONS));

  await waitFor(() => expect(links.openUrl).toHaveBeenCalledWith('tel:18002221222'));
});

test('a double tap on Send cannot reach the microphone', async () => {
  await renderApp('/aura');
  const field = await screen.findByLabelText('Your question', {}, FIND_OPTIONS);
  fireEvent.changeText(field, 'How do I add a medicine?');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

  expect(field).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Ask by voice' })).toBeNull();
});

test('Health Week lists a day without data as such', async () => {
  await setScenario('subscriptionEnd', '2027-07-07T12:00:00Z');
  await setScenario('healthPermission', 'answered');
  await renderApp('/health-week');

  fireEvent.press(
    await screen.findByRole('button', { name: 'Show each day: Steps' }, FIND_OPTIONS),
  );

  expect(screen.getByText('10,180')).toBeOnTheScreen();
  expect(screen.getAllByText('No data')).toHaveLength(1);
});
