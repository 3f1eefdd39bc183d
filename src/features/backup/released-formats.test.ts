import { startRuntime } from '@tests/support/start-runtime';
import type { Backup } from './backup-format';
import { readRecords } from './backup-repository';
import version1 from './fixtures/version-1.json';
import { parseBackup } from './parse-backup';
import { restoreBackup } from './replace-data';

// Drivers keep files like the fixture. If a test here fails, convert the file in parseBackup. Never edit the fixture.

async function restoreVersion1() {
  const app = await startRuntime();
  await app.store.dispatch(restoreBackup(parseBackup(JSON.stringify(version1)) as Backup));
  return app;
}

test.each(Object.entries(version1.tables))('a version 1 export restores its %s', async (name, table) => {
  const { services } = await restoreVersion1();

  const records = readRecords(services.database)[name];

  expect(records.map((record) => table.columns.map((column) => record[column]))).toEqual(table.rows);
});

test('a version 1 export restores its settings', async () => {
  const { store } = await restoreVersion1();

  expect(store.getState()).toMatchObject(version1.settings);
});
