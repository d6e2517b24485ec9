import { replaceUserTables } from '@/db/backupRepository';
import { updateReminderSettings } from '@/db/reminderSettingsRepository';
import type { PickedFile } from '@/device/files';
import { type Backup, MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { DescribedError } from '@/services/describeError';
import { type DoseServices, writeDoses } from '@/services/doses/doseContext';
import { refreshEvents } from '@/services/doses/refreshEvents';
import type { Services } from '@/services/services';

import { describeBackupProblem } from './describeBackupProblem';

async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError({ cause: 'oversized' });
  const text = await file.readText().catch(() => {
    throw new BackupError({ cause: 'unreadable' });
  });
  return parseBackup(text);
}

/** Changes nothing. Resolves with null on cancel, and rejects with `DescribedError` for a bad file. */
export async function pickBackup({ files }: Pick<Services, 'files'>): Promise<Backup | null> {
  const file = await files.pickFile();
  if (!file) return null;
  try {
    return await readBackup(file);
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    throw new DescribedError(describeBackupProblem(error.problem));
  } finally {
    file.deleteCopy();
  }
}

/**
 * Replaces the user's data in one transaction. The phone keeps its own reminder settings, and its
 * notifications and registration follow as after any write.
 */
export function restoreBackup(services: DoseServices, { tables }: Backup): Promise<void> {
  return writeDoses(services, async (context) => {
    await replaceUserTables(context.connection, tables);
    await updateReminderSettings(context.connection, { lastOutcome: null });
    await refreshEvents(context);
  });
}
