import { fireEvent, screen } from 'expo-router/testing-library';

import { createProfile } from '@/services/profiles/profiles';
import { createFakeFiles, createPickedFile } from '@/test/support/backup/createFakeFiles';
import { createSampleBackup } from '@/test/support/backup/createSampleBackup';
import { createTestServices } from '@/test/support/createTestServices';
import { renderRoutes, WAIT_OPTIONS } from '@/test/support/renderRoutes';

afterEach(() => jest.useRealTimers());

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
}

test('a restore whose write fails says so in a dialog', async () => {
  const services = await createTestServices({ files: createFakeFiles() });
  await createProfile(services, { name: 'Sam' });
  services.files.pickFile.mockResolvedValue(createPickedFile((await createSampleBackup()).text));
  renderRoutes(services, '/settings/export');
  await pressButton('Restore a backup');
  jest.spyOn(services.database, 'write').mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Replace and restore');

  expect(await screen.findByText('That didn’t work', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
