import { createBackupFile } from '@/services/backup/shareBackup';
import { createTestServices } from '@/test/support/createTestServices';

import { addSampleRecords } from './addSampleRecords';

/** Returns the text of a backup of the sample records, and the services that it was made from. */
export async function createSampleBackup(dayCount?: number) {
  const services = await createTestServices();
  await addSampleRecords(services, dayCount);
  return { services, text: (await createBackupFile(services)).text };
}
