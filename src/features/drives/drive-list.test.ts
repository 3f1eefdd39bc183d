import { getJanuaryMs, storeDrive } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { getDrivePage } from './drive-list';

const NO_FILTER = { mode: null, vehicleId: null };

async function startWithFortyDrives() {
  const app = await startRuntime();
  Array.from({ length: 40 }, () => storeDrive(app));
  return app.services.database;
}

test('pages through drives with the same start time without repeating one', async () => {
  const database = await startWithFortyDrives();

  const firstPage = getDrivePage(database, NO_FILTER, null);
  const secondPage = getDrivePage(database, NO_FILTER, firstPage.nextCursor);

  expect(secondPage.records).toHaveLength(10);
  expect(new Set([...firstPage.records, ...secondPage.records].map(({ id }) => id)).size).toBe(40);
});

test('totals a whole day that is longer than the page', async () => {
  const database = await startWithFortyDrives();

  expect(getDrivePage(database, NO_FILTER, null).dailyMiles).toEqual([
    { localDate: '2027-01-10', category: 'trip', miles: 400 },
  ]);
});

test.each([
  [null, null, 'drivesByDate'],
  ['work', null, 'drivesByModeAndDate'],
  [null, 'car', 'drivesByVehicleAndDate'],
  ['personal', 'car', 'drivesByVehicleModeAndDate'],
])('reads a page for mode %s and vehicle %s in the order of %s', async (mode, vehicleId, indexName) => {
  const { database } = (await startRuntime()).services;
  const getAllSync = jest.spyOn(database, 'getAllSync');
  getDrivePage(database, { mode, vehicleId }, ['2027-01-10', getJanuaryMs(10), 'last']);
  const [sql, parameters] = getAllSync.mock.calls[0];

  expect(database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
    { detail: expect.stringContaining(`SEARCH drives USING INDEX ${indexName} `) },
  ]);
});
