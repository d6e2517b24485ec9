import { fireEvent, screen } from 'expo-router/testing-library';

import { setScenario } from '@/dev/scenario';
import { createProfile } from '@/services/profiles/profiles';
import { createTestServices } from '@/test/support/createTestServices';
import { renderRoutes, WAIT_OPTIONS } from '@/test/support/renderRoutes';

afterEach(() => jest.useRealTimers());

test('Health Week lists a day without data as such', async () => {
  await setScenario('subscriptionEnd', '2027-07-07T12:00:00Z');
  await setScenario('healthPermission', 'answered');
  const services = await createTestServices();
  await createProfile(services, { name: 'Sam' });
  renderRoutes(services, '/health-week');

  fireEvent.press(
    await screen.findByRole('button', { name: 'Show each day: Steps' }, WAIT_OPTIONS),
  );

  expect(screen.getByText('10,180')).toBeOnTheScreen();
  expect(screen.getAllByText('No data')).toHaveLength(1);
});
