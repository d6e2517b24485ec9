import type { BackupTables, TableName } from './backup';
import { BackupError } from './backupError';

/** The values of one or more fields, for each row of a table. `field` is the first of them. */
interface Key {
  tableName: TableName;
  field: string;
  values: (string | null)[];
}

function checkUnique({ values, ...location }: Key): void {
  const seenValues = new Set<string | null>();
  values.forEach((value, rowIndex) => {
    if (seenValues.has(value)) throw new BackupError({ cause: 'duplicate', rowIndex, ...location });
    seenValues.add(value);
  });
}

function checkReferences({ values, ...location }: Key, target: Key): void {
  const targetValues = new Set(target.values);
  const rowIndex = values.findIndex((value) => value !== null && !targetValues.has(value));
  if (rowIndex >= 0) throw new BackupError({ cause: 'brokenReference', rowIndex, ...location });
}

/** Throws `BackupError` for a repeated key or a broken reference. SQLite's errors name no row. */
export function checkRelations(tables: BackupTables): void {
  function getKey<Name extends TableName>(
    tableName: Name,
    ...fields: (keyof BackupTables[Name][number] & string)[]
  ): Key {
    const rows = tables[tableName] as Record<string, unknown>[];
    const values = rows.map((row) =>
      row[fields[0]] === null ? null : fields.map((field) => row[field]).join(' '),
    );
    return { tableName, field: fields[0], values };
  }

  const profileIds = getKey('profiles', 'id');
  const labelIds = getKey('labelRecords', 'id');

  checkUnique(profileIds);
  checkUnique(labelIds);
  checkUnique(getKey('allergies', 'id'));
  checkUnique(getKey('allergies', 'normalized', 'profileId'));
  checkUnique(getKey('recallChecks', 'labelRecordId'));
  checkUnique(getKey('linkedBarcodes', 'gtin'));
  checkUnique(getKey('items', 'id'));
  checkUnique(getKey('doseEvents', 'id'));
  checkUnique(getKey('doseEvents', 'time', 'date', 'itemId'));
  checkUnique(getKey('scheduleZone', 'id'));
  checkUnique(getKey('zoneChangeNotices', 'profileId'));
  checkUnique(getKey('chatMessages', 'id'));

  checkReferences(getKey('allergies', 'profileId'), profileIds);
  checkReferences(getKey('recallChecks', 'labelRecordId'), labelIds);
  checkReferences(getKey('linkedBarcodes', 'labelRecordId'), labelIds);
  checkReferences(getKey('items', 'profileId'), profileIds);
  checkReferences(getKey('items', 'labelRecordId'), labelIds);
  checkReferences(getKey('doseEvents', 'itemId', 'profileId'), getKey('items', 'id', 'profileId'));
  checkReferences(getKey('zoneChangeNotices', 'profileId'), profileIds);
  checkReferences(getKey('chatMessages', 'profileId'), profileIds);
}
