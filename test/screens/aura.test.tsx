import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createProfile } from '@/services/profiles/profiles';
import { createTestServices } from '@/test/support/createTestServices';
import { renderRoutes, WAIT_OPTIONS } from '@/test/support/renderRoutes';

afterEach(() => jest.useRealTimers());

async function renderAura() {
  const services = await createTestServices();
  await createProfile(services, { name: 'Sam' });
  renderRoutes(services, '/aura');
  return services;
}

test('a question that fails offers Poison Help as a call', async () => {
  const { links } = await renderAura();
  const field = await screen.findByLabelText('Your question', {}, WAIT_OPTIONS);

  fireEvent.changeText(field, 'He took too many');
  fireEvent(field, 'submitEditing');
  fireEvent.press(await screen.findByRole('button', { name: /^Call Poison Help/ }, WAIT_OPTIONS));

  await waitFor(() => expect(links.openUrl).toHaveBeenCalledWith('tel:18002221222'));
});

test('a double tap on Send cannot reach the microphone', async () => {
  await renderAura();
  const field = await screen.findByLabelText('Your question', {}, WAIT_OPTIONS);
  fireEvent.changeText(field, 'How do I add a medicine?');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));

  expect(field).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Ask by voice' })).toBeNull();
});
