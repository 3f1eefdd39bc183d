import type { TestRuntime } from './start-runtime';

/** Fails every transaction that changes a row, as SQLite does at commit. Returns a function that frees the disk. */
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
