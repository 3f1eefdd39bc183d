import type { Database } from '@/database/database';
import type { TestRuntime } from './start-runtime';

/**
 * Fails every transaction that changes a row, as SQLite does at commit.
 * Returns a function that ends the simulation.
 */
export function simulateFullDisk({ services: { database } }: TestRuntime) {
  const runTransaction = database.withTransactionSync;
  const getChangeCount = () =>
    database.getFirstSync<{ changeCount: number }>('SELECT total_changes() AS changeCount', [])!.changeCount;
  const spy = jest.spyOn(database, 'withTransactionSync').mockImplementation((task) =>
    runTransaction(() => {
      const initialChangeCount = getChangeCount();
      task();
      if (getChangeCount() > initialChangeCount) throw new Error('database or disk is full');
    }),
  );
  return () => spy.mockRestore();
}

/** Makes the next call of `method` throw an I/O error. */
export function failNextDatabaseCall(
  { services }: TestRuntime,
  method: 'runSync' | 'getAllSync' | 'getFirstSync',
) {
  jest.spyOn(services.database, method).mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
}

/** Stops the database file from growing, so that a large write fails with SQLITE_FULL. */
export function limitDatabaseSize(database: Database) {
  database.execSync('PRAGMA max_page_count = 1');
}
