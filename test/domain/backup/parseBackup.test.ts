import { BackupError } from '@/domain/backup/backupError';
import { parseBackup } from '@/domain/backup/parseBackup';
import { createSampleBackup } from '@/test/support/backup/createSampleBackup';

const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

let text: string;

beforeAll(async () => {
  ({ text } = await createSampleBackup());
});

function getProblem(fileText: string) {
  try {
    parseBackup(fileText);
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...JSON.parse(text), ...fields });
}

function editFirstRow(tableName: string, fields: object) {
  const document = JSON.parse(text);
  Object.assign(document.tables[tableName][0], fields);
  return JSON.stringify(document);
}

test.each<[string, (original: string) => string]>([
  ['a byte-order mark', (original) => `\uFEFF${original}`],
  [
    'indentation and unescaped accents',
    (original) => JSON.stringify(JSON.parse(original), null, 4),
  ],
  [
    'Windows line ends',
    (original) => JSON.stringify(JSON.parse(original), null, '\t').replace(/\n/g, '\r\n'),
  ],
  ['a legacy encoding', (original) => Buffer.from(original, 'latin1').toString('utf8')],
])('a backup that was saved again with %s gives the same rows', (_, resave) => {
  expect(parseBackup(resave(text))).toEqual(parseBackup(text));
});

test.each<[string, string, () => string]>([
  ['a blank file', 'empty', () => ' \n'],
  ['a PDF', 'foreign', () => '%PDF-1.7'],
  ['another app’s JSON', 'foreign', () => '{"version": 1, "medicines": []}'],
  ['JSON that is not an object', 'foreign', () => 'null'],
  ['deeply nested JSON', 'foreign', () => '['.repeat(100_000) + ']'.repeat(100_000)],
  ['a truncated backup', 'malformed', () => text.slice(0, -40)],
  ['a backup without a date', 'malformed', () => replaceFields({ exportedAt: undefined })],
  ['a UTF-16 backup', 'utf16', () => Buffer.from(text, 'utf16le').toString('utf8')],
  ['a later version with another layout', 'newer', () => replaceFields({ version: 2, tables: 0 })],
])('%s is refused as %s', (_, cause, createText) => {
  expect(getProblem(createText())).toEqual({ cause });
});

test('a missing table is named', () => {
  const { allergies, ...tables } = JSON.parse(text).tables;

  expect(getProblem(replaceFields({ tables }))).toEqual({
    cause: 'missingTable',
    tableName: 'allergies',
  });
});

test('a backup without people is refused, since restoring it would only erase', () => {
  const tables = Object.fromEntries(Object.keys(JSON.parse(text).tables).map((name) => [name, []]));

  expect(getProblem(replaceFields({ tables }))).toEqual({
    cause: 'missingTable',
    tableName: 'profiles',
  });
});

test.each([
  ['profiles', 'name', ' '],
  ['profiles', 'createdAt', '0001-01-01T00:00:00Z'],
  ['allergies', 'name', 'a'.repeat(81)],
  ['items', 'id', 'item-1'],
  ['items', 'times', []],
  ['items', 'courseEnd', '2020-01-01'],
  ['items', 'intervalDays', 0],
  ['items', 'scheduledFrom', '2027-06-07T07:00Z'],
  ['doseEvents', 'date', '2027-02-30'],
  ['doseEvents', 'time', '24:00'],
  ['doseEvents', 'state', 'done'],
  ['labelRecords', 'summary', null],
  ['scheduleZone', 'timeZone', 'Mars/Olympus'],
])('an invalid %s.%s is named', (tableName, field, value) => {
  expect(getProblem(editFirstRow(tableName, { [field]: value }))).toEqual({
    cause: 'invalidValue',
    tableName,
    rowIndex: 0,
    field,
  });
});

test('a label cannot link to anything but an HTTPS page', () => {
  const editedText = text.replace('https://dailymed.nlm.nih.gov/', 'tel:5550100');

  expect(getProblem(editedText)).toMatchObject({ field: 'summary.officialUrl' });
});

test.each([
  ['allergies', 'profileId'],
  ['items', 'profileId'],
  ['items', 'labelRecordId'],
  ['doseEvents', 'itemId'],
  ['recallChecks', 'labelRecordId'],
  ['chatMessages', 'profileId'],
])('a %s.%s that matches no row is named', (tableName, field) => {
  expect(getProblem(editFirstRow(tableName, { [field]: UNKNOWN_ID }))).toEqual({
    cause: 'brokenReference',
    tableName,
    rowIndex: 0,
    field,
  });
});

test('a dose cannot belong to another person than its item', () => {
  const profileId = JSON.parse(text).tables.profiles[1].id;

  expect(getProblem(editFirstRow('doseEvents', { profileId }))).toMatchObject({
    cause: 'brokenReference',
  });
});

test('two doses of one item at one time are refused', () => {
  const { date, time } = JSON.parse(text).tables.doseEvents[1];

  expect(getProblem(editFirstRow('doseEvents', { date, time }))).toMatchObject({
    cause: 'duplicate',
    rowIndex: 1,
  });
});

test('an edited allergy name gets a matching normalized name', () => {
  const { tables } = parseBackup(editFirstRow('allergies', { name: 'Sulfa' }));

  expect(tables.allergies[0].normalized).toBe('sulfa');
});
