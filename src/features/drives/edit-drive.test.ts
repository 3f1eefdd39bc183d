import { getJanuaryMs, listStoredDrives, storeDrive, storeReading } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { saveDriveChanges } from './edit-drive';

test('keeps the stored date when the start time is untouched', async () => {
  const app = await startRuntime();
  const drive = storeDrive(app, { localDate: '2027-01-09' });

  saveDriveChanges(app.services.database, drive, { note: 'Recorded in Honolulu' });

  expect(listStoredDrives(app)[0].localDate).toBe('2027-01-09');
});

test('does not mark a drive as edited when nothing changed', async () => {
  const app = await startRuntime();

  saveDriveChanges(app.services.database, storeDrive(app), {});

  expect(listStoredDrives(app)[0].status).toBe('finished');
});

test.each([
  ['a lower start', { odoStart: 990 }, { miles: 990, previousMiles: 1000.04 }],
  ['a lower end', { odoEnd: 995 }, { miles: 995, previousMiles: 1000.04 }],
  ['the rounded value that is shown', { odoStart: 1000 }, null],
])('checks %s against the reading before it', async (_description, changes, expected) => {
  const app = await startRuntime();
  storeReading(app, 1000.04, getJanuaryMs(1));

  expect(saveDriveChanges(app.services.database, storeDrive(app), changes)).toEqual(expected);
});

test('does not report a confirmed lower reading again on an unrelated edit', async () => {
  const app = await startRuntime();
  storeReading(app, 1000, getJanuaryMs(1));
  const drive = storeDrive(app, { odoStart: 5, isOdoStartTyped: true });

  expect(saveDriveChanges(app.services.database, drive, { category: 'pickup' })).toBeNull();
});

test('reports a typed start that takes the odometer past a later reading', async () => {
  const app = await startRuntime();
  const drive = storeDrive(app, { startAtMs: getJanuaryMs(2), distanceMiles: 180 });
  storeReading(app, 50_000, getJanuaryMs(5));

  expect(saveDriveChanges(app.services.database, drive, { odoStart: 49_900 })).toEqual({
    miles: 50_000,
    previousMiles: 50_080,
    isLater: true,
  });
});
