import { selectUserTables } from '@/db/backupRepository';
import { serializeBackup } from '@/domain/backup/backup';
import { createFileName } from '@/domain/export/fileName';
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
  await services.files.shareText({ ...file, mimeType: 'application/json' });
}
