import initSqlJs from 'sql.js';

import type { SqlDriver } from '@/db/sqlDriver';

/** Opens an in-memory SQLite database, empty or from the bytes of a database file. */
export async function openSqlJsDriver(
  fileBytes?: Uint8Array,
): Promise<SqlDriver & { exportFile(): Uint8Array }> {
  const connection = new (await initSqlJs()).Database(fileBytes);
  return {
    queryRows: async (source, parameters) => connection.exec(source, parameters)[0]?.values ?? [],
    exportFile: () => connection.export(),
  };
}
