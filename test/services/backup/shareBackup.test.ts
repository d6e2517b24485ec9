import { shareBackup } from '@/services/backup/shareBackup';
import { addSampleRecords } from '@/test/support/backup/addSampleRecords';
import { createFakeFiles } from '@/test/support/backup/createFakeFiles';
import { createTestServices } from '@/test/support/createTestServices';

jest.mock('@/domain/backup/backup', () => ({
  ...jest.requireActual('@/domain/backup/backup'),
  MAX_BACKUP_BYTE_COUNT: 1000,
}));

test('a backup that is too large to restore is not shared', async () => {
  const services = await createTestServices({ files: createFakeFiles() });
  await addSampleRecords(services);

  await expect(shareBackup(services)).rejects.toThrow('There is too much for one backup');
  expect(services.files.shareText).not.toHaveBeenCalled();
});
