import { selectUserTables } from '@/db/backupRepository';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
} from '@/domain/backup/backup';
import { createFileName } from '@/domain/export/fileName';
import { DescribedError } from '@/services/describeError';
import { type DoseServices, readDoses } from '@/services/doses/doseContext';
import type { Services } from '@/services/services';

export async function createBackupFile(
  services: DoseServices,
): Promise<{ name: string; text: string }> {
  const { now, tables } = await readDoses(services, async (context) => ({
    now: context.now,
    tables: await selectUserTables(context.connection),
  }));
  return {
    name: createFileName('backup', now.date, 'json'),
    text: serializeBackup({ exportedAt: now.instant, tables }),
  };
}

export async function shareBackup(services: Services): Promise<void> {
  const file = await createBackupFile(services);
  if (file.text.length > MAX_BACKUP_BYTE_COUNT) {
    throw new DescribedError({
      title: 'There is too much for one backup',
      message: `A file over ${MAX_BACKUP_MEGABYTES} MB can’t be restored. You can still share each person’s PDF and CSV.`,
    });
  }
  await services.files.shareText({ ...file, mimeType: 'application/json' });
}
