import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { type BackupTables, TABLE_NAMES, type TableName } from '@/domain/backup/backup';

import type { Connection } from './database';
import { chatMessages } from './schema/chatMessages';
import { doseEvents, scheduleZone, zoneChangeNotices } from './schema/doseEvents';
import { items } from './schema/items';
import { labelRecords } from './schema/labels';
import { linkedBarcodes } from './schema/linkedBarcodes';
import { allergies, profiles } from './schema/profiles';
import { recallChecks } from './schema/recallChecks';

const ROWS_PER_BATCH = 1000;

/** Every table but `reminderSettings`, which describes the device and its server registration. */
export const USER_TABLES = {
  profiles,
  allergies,
  labelRecords,
  recallChecks,
  linkedBarcodes,
  items,
  doseEvents,
  scheduleZone,
  zoneChangeNotices,
  chatMessages,
} satisfies Record<TableName, SQLiteTable>;

type StoredTables = { [Name in TableName]: (typeof USER_TABLES)[Name]['$inferSelect'][] };

/** Rows keep their order, because profiles, allergies and items are listed in order of `rowid`. */
export async function selectUserTables(connection: Connection): Promise<BackupTables> {
  const entries = [];
  for (const name of TABLE_NAMES) {
    const rows = await connection
      .select()
      .from(USER_TABLES[name])
      .orderBy(sql`rowid`);
    entries.push([name, rows]);
  }
  return Object.fromEntries(entries);
}

export async function deleteUserTables(connection: Connection): Promise<void> {
  for (const name of [...TABLE_NAMES].reverse()) await connection.delete(USER_TABLES[name]);
}

/** Binds each batch as one JSON parameter, which avoids the limit on their number. */
async function insertRows(
  connection: Connection,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const selection = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const toValues = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])));

  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_BATCH).map(toValues));
    await connection.insert(table).select(sql`SELECT ${selection} FROM json_each(${json})`);
  }
}

/** `tables` has the database's row types, so a column without backup support is a type error. */
export async function replaceUserTables(
  connection: Connection,
  tables: StoredTables,
): Promise<void> {
  await deleteUserTables(connection);
  for (const name of TABLE_NAMES) await insertRows(connection, USER_TABLES[name], tables[name]);
}
