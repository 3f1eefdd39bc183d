import { getJanuaryMs, storeDrive, storeReading } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { saveReadingChanges } from './odometer-repository';

test('compares a backdated reading with the one before it by date, not with the latest', async () => {
  const app = await startRuntime();
  storeReading(app, 1000, getJanuaryMs(1));
  storeReading(app, 2000, getJanuaryMs(8));
  const reading = storeReading(app, 2100, getJanuaryMs(9));

  expect(
    saveReadingChanges(app.services.database, reading, { miles: 1500, recordedAtMs: getJanuaryMs(4) }),
  ).toBeNull();
});

test('does not compare a moved reading with values that were calculated from it', async () => {
  const app = await startRuntime();
  const reading = storeReading(app, 1000, getJanuaryMs(1));
  storeDrive(app, { startAtMs: getJanuaryMs(2) });

  expect(saveReadingChanges(app.services.database, reading, { recordedAtMs: getJanuaryMs(3) })).toBeNull();
});
