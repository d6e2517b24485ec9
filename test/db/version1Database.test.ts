/** The fixtures are what version 1 left on phones. Never regenerate or edit them after a release. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { selectUserTables } from '@/db/backupRepository';
import { type Database, openDatabase } from '@/db/database';
import { selectReminderSettings } from '@/db/reminderSettingsRepository';
import { parseBackup } from '@/domain/backup/parseBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createTestServices } from '@/test/support/createTestServices';
import { openSqlJsDriver } from '@/test/support/sqlJsDriver';

const readFixture = (name: string) =>
  readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');

const BACKUP_TEXT = readFixture('version1Backup.json');
const EXPECTED_TABLES = JSON.parse(BACKUP_TEXT).tables;

async function openVersion1Database() {
  const file = new (await initSqlJs()).Database();
  file.exec(readFixture('version1Database.sql'));
  return openDatabase(await openSqlJsDriver(file.export()));
}

async function readTablesAsJson(database: Database) {
  return JSON.parse(JSON.stringify(await database.read(selectUserTables)));
}

test('a version 1 database opens with every row and field', async () => {
  const database = await openVersion1Database();

  expect(await readTablesAsJson(database)).toMatchObject(EXPECTED_TABLES);
});

test('a version 1 database keeps its reminder settings', async () => {
  const database = await openVersion1Database();

  expect(await database.read(selectReminderSettings)).toMatchObject({
    serverReminders: 'on',
    mayBeOnServer: true,
  });
});

test('a version 1 backup restores with every row and field', async () => {
  const services = await createTestServices();

  await restoreBackup(services, parseBackup(BACKUP_TEXT));

  expect(await readTablesAsJson(services.database)).toMatchObject(EXPECTED_TABLES);
});
