import { applyMigrations, NewerDatabaseError } from '@/db/applyMigrations';
import { openDatabase } from '@/db/database';
import { insertProfile, selectProfiles, updateProfile } from '@/db/profileRepository';
import { openSqlJsDriver } from '@/test/support/sqlJsDriver';

const PROFILE = {
  id: 'profile-1',
  name: 'Sam',
  notes: '',
  isPrimary: true,
  createdAt: new Date(0),
};

describe('writes', () => {
  test('a failed write changes nothing', async () => {
    const database = await openDatabase(await openSqlJsDriver());
    const write = database.write(async (connection) => {
      await insertProfile(connection, PROFILE);
      throw new Error('disk full');
    });

    await expect(write).rejects.toThrow('disk full');
    expect(await database.read(selectProfiles)).toEqual([]);
  });

  test('overlapping writes both commit', async () => {
    const database = await openDatabase(await openSqlJsDriver());
    await Promise.all(
      ['a', 'b'].map((id) =>
        database.write((connection) => insertProfile(connection, { ...PROFILE, id })),
      ),
    );
    expect(await database.read(selectProfiles)).toHaveLength(2);
  });

  test('only a write that changes a row notifies subscribers', async () => {
    const database = await openDatabase(await openSqlJsDriver());
    const listener = jest.fn();
    database.subscribe(listener);

    await database.write((connection) => updateProfile(connection, 'missing', { name: 'Mum' }));
    await database.write((connection) => insertProfile(connection, PROFILE));
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('migrations', () => {
  const FIRST_SCRIPT =
    "CREATE TABLE notes (text TEXT);--> statement-breakpoint\nINSERT INTO notes VALUES ('stored')";

  test('a failed migration keeps the data and the version', async () => {
    const driver = await openSqlJsDriver();
    await applyMigrations(driver, [FIRST_SCRIPT]);

    await expect(
      applyMigrations(driver, [
        FIRST_SCRIPT,
        'DELETE FROM notes;--> statement-breakpoint\nNOT SQL',
      ]),
    ).rejects.toThrow();
    expect(await driver.queryRows('SELECT text FROM notes')).toEqual([['stored']]);
    expect(await driver.queryRows('PRAGMA user_version')).toEqual([[1]]);
  });

  test('a database from a newer release is refused', async () => {
    const driver = await openSqlJsDriver();
    await driver.queryRows('PRAGMA user_version = 999');
    await expect(openDatabase(driver)).rejects.toThrow(NewerDatabaseError);
  });
});
