export type SqlValue = string | number | null | Uint8Array;

export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  queryRows(source: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}

export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.queryRows('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.queryRows('COMMIT');
    return result;
  } catch (error) {
    // After an error such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await driver.queryRows('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
