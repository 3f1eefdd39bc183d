import * as fc from 'fast-check';
import { selectHasReaderConsent } from '@/features/offers/offer-settings-slice';
import { selectLanguage, updatePreferences } from '@/store/preferences-slice';
import { exportBackupText, exportParsedBackup, startRuntimeWithHistory } from '@tests/support/backup-steps';
import { storeDrive } from '@tests/support/drive-records';
import { storeEarning, storeExpense } from '@tests/support/money-records';
import { sendReading } from '@tests/support/offer-readings';
import { startReaderRuntime, startRuntime } from '@tests/support/start-runtime';
import { createCar, sendFixes } from '@tests/support/tracking-steps';
import { TABLE_NAMES } from './backup-format';
import { readRecords } from './backup-repository';
import { deleteAllData, restoreBackup } from './replace-data';

const dumpTables = (database) =>
  TABLE_NAMES.map((name) => database.getAllSync(`SELECT * FROM ${name} ORDER BY id`, []));

async function createTurkishBackup() {
  const app = await startRuntimeWithHistory();
  app.store.dispatch(updatePreferences({ language: 'tr' }));
  return exportParsedBackup(app);
}

test('export, delete all and restore gives identical records', () => {
  const textArbitrary = fc.option(
    fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant("'); DROP TABLE drives; --")),
  );
  const eventArbitrary = fc.record({
    note: textArbitrary,
    startAddress: textArbitrary,
    cents: fc.nat(9_999_999),
    miles: fc.double({ min: 0, max: 1000, noNaN: true }),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 8 }), async (events) => {
      const app = await startRuntimeWithHistory();
      const { database } = app.services;
      for (const [index, { note, startAddress, cents, miles }] of events.entries()) {
        storeEarning(database, { id: `earning-${index}`, note, amountCents: cents });
        storeExpense(database, { note, amountCents: cents });
        storeDrive(app, { note, startAddress, distanceMiles: miles, earningId: `earning-${index}` });
      }
      const tables = dumpTables(database);
      const backup = await exportParsedBackup(app);

      await app.store.dispatch(deleteAllData());
      await app.store.dispatch(restoreBackup(backup));

      expect(dumpTables(database)).toEqual(tables);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('an export has neither track points nor the entitlement', async () => {
  expect(await exportBackupText(await startRuntimeWithHistory())).not.toMatch(
    /trackPoints|accuracyM|entitlement/,
  );
});

test('a drive in progress is exported as finished', async () => {
  const app = await startRuntime();
  storeDrive(app, { status: 'recording', endAtMs: null });

  expect((await exportParsedBackup(app)).records.drives).toMatchObject([
    { status: 'finished', endAtMs: Date.now() },
  ]);
});

test('a drive in progress is exported as ending at its last point', async () => {
  const app = await startRuntime();
  const car = createCar();
  await sendFixes(app, [...car.drive(1), ...car.park(1)]);

  expect((await exportParsedBackup(app)).records.drives).toMatchObject([{ endLat: car.getFix().lat }]);
});

describe('restore', () => {
  test('applies the settings', async () => {
    const { store } = await startRuntime();

    await store.dispatch(restoreBackup(await createTurkishBackup()));

    expect(selectLanguage(store.getState())).toBe('tr');
  });

  test('does not transfer offer reading consent to another phone', async () => {
    const backup = await exportParsedBackup(await startReaderRuntime());
    const { store } = await startRuntime();

    await store.dispatch(restoreBackup(backup));

    expect(selectHasReaderConsent(store.getState())).toBe(false);
  });

  test('changes nothing if the disk fills up partway', async () => {
    const backup = await createTurkishBackup();
    backup.records.drives[0].note = 'x'.repeat(1_000_000);
    const { store, services } = await startRuntime();
    storeExpense(services.database, { amountCents: 4000 });
    const tables = dumpTables(services.database);
    services.database.execSync('PRAGMA max_page_count = 100');

    await expect(store.dispatch(restoreBackup(backup))).rejects.toThrow('database or disk is full');

    expect(dumpTables(services.database)).toEqual(tables);
    expect(selectLanguage(store.getState())).toBe('en');
  });

  test('finishes at the next start if the process dies before the settings are stored', async () => {
    const { store, services } = await startRuntime();
    const backup = await createTurkishBackup();
    const setItem = jest.spyOn(services.stateStorage, 'setItem').mockResolvedValue(undefined);
    await store.dispatch(restoreBackup(backup));
    setItem.mockRestore();

    const restartedApp = await startRuntime(services);

    expect(selectLanguage(restartedApp.store.getState())).toBe('tr');
  });

  test('does not undo a later change of settings at the next start', async () => {
    const { store, services } = await startRuntime();
    await store.dispatch(restoreBackup(await createTurkishBackup()));
    store.dispatch(updatePreferences({ language: 'es' }));

    const restartedApp = await startRuntime(services);

    expect(selectLanguage(restartedApp.store.getState())).toBe('es');
  });
});

describe('delete all data', () => {
  test('leaves no deleted text in the database file', async () => {
    const app = await startRuntime();
    const { store, services } = app;
    storeDrive(app, { startAddress: '418 Tindle Rd' });

    await store.dispatch(deleteAllData());

    expect(Buffer.from(services.database.exportFile()).includes('Tindle')).toBe(false);
  });

  test('deletes generated files', async () => {
    const app = await startRuntimeWithHistory();
    await exportBackupText(app);

    await app.store.dispatch(deleteAllData());

    expect(app.services.files.cacheFiles.size).toBe(0);
  });

  test("returns to the device's language", async () => {
    const { store } = await startRuntime({ getLanguageCodes: () => ['es'] });
    store.dispatch(updatePreferences({ language: 'tr' }));

    await store.dispatch(deleteAllData());

    expect(selectLanguage(store.getState())).toBe('es');
  });

  test('does not store an offer reading that was in flight', async () => {
    const app = await startReaderRuntime();

    await app.store.dispatch(deleteAllData());
    await sendReading(app);

    expect(readRecords(app.services.database).offers).toEqual([]);
  });
});
