import bundle from './migrations/migrations';
import { runInTransaction, type SqlDriver } from './sqlDriver';

const MIGRATION_SCRIPTS: string[] = Object.values(bundle.migrations);

export class NewerDatabaseError extends Error {}

/** Applies the scripts after `PRAGMA user_version` in one transaction, so a failure changes nothing. */
export async function applyMigrations(
  driver: SqlDriver,
  scripts: string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const version = Number((await driver.queryRows('PRAGMA user_version'))[0][0]);
  if (version > scripts.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds supported ${scripts.length}`);
  }
  if (version === scripts.length) return;

  await runInTransaction(driver, async () => {
    for (const script of scripts.slice(version)) {
      for (const statement of script.split('--> statement-breakpoint')) {
        await driver.queryRows(statement);
      }
    }
    await driver.queryRows(`PRAGMA user_version = ${scripts.length}`);
  });
}
