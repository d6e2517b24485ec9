import { MAX_BACKUP_MEGABYTES, type TableName } from '@/domain/backup/backup';
import type { BackupProblem, RowProblem } from '@/domain/backup/backupError';
import type { ErrorDescription } from '@/services/describeError';

const DAMAGED_TITLE = 'This backup is damaged';
const DAMAGED_ADVICE = 'Choose another copy, or make a new backup on the phone it came from.';

const FILE_DESCRIPTIONS = {
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download it again, then choose it.',
  },
  unreadable: {
    title: 'This file can’t be read',
    message: 'Choose the file whose name starts with “Doseleaf-backup”, once it has downloaded.',
  },
  foreign: {
    title: 'This isn’t a Doseleaf backup',
    message:
      'Choose the file whose name starts with “Doseleaf-backup”. A PDF or a spreadsheet can’t be restored.',
  },
  utf16: {
    title: 'This backup was saved as UTF-16',
    message: 'Choose the original file, or save this one as UTF-8 in your text editor.',
  },
  malformed: {
    title: DAMAGED_TITLE,
    message: `Part of the file is missing or was changed. ${DAMAGED_ADVICE}`,
  },
  newer: {
    title: 'This backup is from a newer Doseleaf',
    message: 'Update the app, then choose the file again.',
  },
  oversized: {
    title: 'This file is too large',
    message: `A backup is at most ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right file.`,
  },
} satisfies Record<string, ErrorDescription>;

const TABLE_WORDING: Record<TableName, string> = {
  profiles: 'people',
  allergies: 'allergies',
  labelRecords: 'saved labels',
  recallChecks: 'recall checks',
  linkedBarcodes: 'linked barcodes',
  items: 'medicines',
  doseEvents: 'doses',
  scheduleZone: 'time zones',
  zoneChangeNotices: 'time zone changes',
  chatMessages: 'Aura messages',
};

function describeRowProblem({ cause, tableName, rowIndex, field }: RowProblem): string {
  const fault = {
    invalidValue: field ? `has a missing or invalid “${field}”` : 'can’t be read',
    duplicate: 'repeats an earlier one',
    brokenReference: `has a “${field}” that matches nothing in the file`,
  }[cause];
  return `In its list of ${TABLE_WORDING[tableName]}, entry ${rowIndex + 1} ${fault}.`;
}

export function describeBackupProblem(problem: BackupProblem): ErrorDescription {
  if (!('tableName' in problem)) return FILE_DESCRIPTIONS[problem.cause];
  const detail =
    problem.cause === 'missingTable'
      ? `Its list of ${TABLE_WORDING[problem.tableName]} is missing.`
      : describeRowProblem(problem);
  return { title: DAMAGED_TITLE, message: `${detail} ${DAMAGED_ADVICE}` };
}
