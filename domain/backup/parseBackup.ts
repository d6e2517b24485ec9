import { z } from 'zod';

import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupTables,
  TABLE_NAMES,
  type TableName,
} from './backup';
import { BackupError } from './backupError';
import { checkRelations } from './checkRelations';
import { instantSchema, ROW_SCHEMAS } from './rowSchemas';

/** How the format's name reads when a UTF-16 file is decoded as UTF-8. */
const UTF_16_FORMAT = [...BACKUP_FORMAT].join('\0');

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_VERSION) });
const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  tables: z.record(z.string(), z.unknown()),
});

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new BackupError({ cause: 'empty' });
  try {
    return JSON.parse(json);
  } catch {
    if (json.includes(UTF_16_FORMAT)) throw new BackupError({ cause: 'utf16' });
    throw new BackupError({ cause: json.includes(`"${BACKUP_FORMAT}"`) ? 'malformed' : 'foreign' });
  }
}

/** Parses row by row, so that a file of invalid rows is refused at its first one. */
function parseRows(tableName: TableName, rows: unknown): unknown[] {
  if (!Array.isArray(rows)) throw new BackupError({ cause: 'missingTable', tableName });
  return rows.map((row, rowIndex) => {
    const result = ROW_SCHEMAS[tableName].safeParse(row);
    if (result.success) return result.data;
    const field = result.error.issues[0].path.filter((key) => typeof key === 'string').join('.');
    throw new BackupError({ cause: 'invalidValue', tableName, rowIndex, field });
  });
}

/** Returns a backup whose every value and reference is valid, or throws `BackupError`. */
export function parseBackup(text: string): Backup {
  const document = parseJson(text);
  if (!formatSchema.safeParse(document).success) throw new BackupError({ cause: 'foreign' });
  if (newerVersionSchema.safeParse(document).success) throw new BackupError({ cause: 'newer' });
  const { data: envelope } = envelopeSchema.safeParse(document);
  if (!envelope) throw new BackupError({ cause: 'malformed' });

  const tables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, parseRows(name, envelope.tables[name])]),
  ) as BackupTables;
  if (tables.profiles.length === 0) {
    throw new BackupError({ cause: 'missingTable', tableName: 'profiles' });
  }
  checkRelations(tables);
  return { exportedAt: envelope.exportedAt, tables };
}
