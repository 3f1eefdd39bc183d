import { getJanuaryMs, storeDrive, storeReading } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { getLogPage, LOG_PAGE_SIZE, type LogEntry } from './odometer-log';
import { getDefaultVehicle } from './vehicle-repository';

function listWholeLog({ services: { database } }: TestRuntime, includesDrives = true) {
  const filter = { vehicleId: getDefaultVehicle(database).id, includesDrives };
  const entries: LogEntry[] = [];
  for (let offset = 0; entries.length === offset; offset += LOG_PAGE_SIZE) {
    entries.push(...getLogPage(database, filter, entries.at(-1) ?? null));
  }
  return entries;
}

test('lists readings and drives newest first, without drives from before the first reading', async () => {
  const app = await startRuntime();
  storeDrive(app, { startAtMs: getJanuaryMs(1) });
  storeReading(app, 1000, getJanuaryMs(2));
  storeDrive(app, { startAtMs: getJanuaryMs(2) });
  storeReading(app, 1050, getJanuaryMs(3));

  expect(listWholeLog(app).map(({ source, miles }) => [source, miles])).toEqual([
    ['manual', 1050],
    ['drive', 1010],
    ['manual', 1000],
  ]);
});

test('pages through readings and drives with the same time without losing or repeating one', async () => {
  const app = await startRuntime();
  const ids = Array.from({ length: 40 }).flatMap(() => [
    storeReading(app, 1000, getJanuaryMs(10)).id,
    storeDrive(app).id,
  ]);

  expect(
    listWholeLog(app)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.sort());
});

test('flags a reading below the end of a drive that the filter hides', async () => {
  const app = await startRuntime();
  storeReading(app, 1000, getJanuaryMs(1));
  storeDrive(app, { startAtMs: getJanuaryMs(2) });
  storeReading(app, 1005, getJanuaryMs(3));

  expect(listWholeLog(app, false).map((entry) => entry.isLowerThanPrevious)).toEqual([true, false]);
});
