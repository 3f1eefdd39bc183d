import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

/** A later version of the app has migrated the database. */
export class NewerDatabaseError extends Error {}

/** Configures the connection and applies each pending migration in its own transaction. */
export function prepareDatabase(database: Database, migrations: readonly string[] = MIGRATIONS): void {
  database.execSync(CONNECTION_PRAGMAS);
  const version =
    database.getFirstSync<{ user_version: number }>('PRAGMA user_version', [])?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `Database version ${version} is newer than supported version ${migrations.length}`,
    );
  }
  migrations.slice(version).forEach((sql, index) => {
    database.withTransactionSync(() => {
      database.execSync(sql);
      database.execSync(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
