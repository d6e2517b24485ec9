import { getTableColumns, getTableName } from 'drizzle-orm';

import { selectUserTables, USER_TABLES } from '@/db/backupRepository';
import { openDatabase } from '@/db/database';
import { TABLE_NAMES } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parseBackup';
import { createSampleBackup } from '@/test/support/backup/createSampleBackup';
import { openSqlJsDriver } from '@/test/support/sqlJsDriver';

/** Tables that describe the device. They are neither backed up nor deleted with the user's data. */
const EXCLUDED_TABLES = ['reminder_settings'];

async function queryNames(source: string) {
  const driver = await openSqlJsDriver();
  await openDatabase(driver);
  return (await driver.queryRows(source)).flat().sort();
}

test('every table is backed up or explicitly excluded', async () => {
  const tableNames = await queryNames("SELECT name FROM sqlite_master WHERE type = 'table'");

  expect(tableNames).toEqual(
    [...Object.values(USER_TABLES).map(getTableName), ...EXCLUDED_TABLES].sort(),
  );
});

describe.each(TABLE_NAMES)('%s', (name) => {
  const table = USER_TABLES[name];

  test('every column is in a parsed backup', async () => {
    const { tables } = parseBackup((await createSampleBackup()).text);

    const columnNames = await queryNames(
      `SELECT name FROM pragma_table_info('${getTableName(table)}')`,
    );
    expect(Object.keys(tables[name][0]).sort()).toEqual(columnNames);
  });

  test('the sample records set every column, so that the round trip covers it', async () => {
    const { services } = await createSampleBackup();
    const rows: Record<string, unknown>[] = (await services.database.read(selectUserTables))[name];

    const unsetColumns = Object.entries(getTableColumns(table)).filter(([key, column]) =>
      rows.every((row) => JSON.stringify(row[key]) === JSON.stringify(column.default ?? null)),
    );
    expect(unsetColumns.map(([key]) => key)).toEqual([]);
  });
});
