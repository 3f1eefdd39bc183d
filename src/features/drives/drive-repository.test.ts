import { deleteOdometerReading } from '@/features/vehicles/odometer-repository';
import {
  getJanuaryMs,
  listOdometerRanges,
  storeDrive,
  storeReading,
  storeVehicle,
} from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { deleteDrive, saveDrive } from './drive-repository';

/** A reading of 1,000 on January 1, then 10-mile drives on January 3 and 5. */
async function startWithTwoDrives() {
  const app = await startRuntime();
  const reading = storeReading(app, 1000, getJanuaryMs(1));
  const first = storeDrive(app, { startAtMs: getJanuaryMs(3) });
  const second = storeDrive(app, { startAtMs: getJanuaryMs(5) });
  return { app, database: app.services.database, reading, first, second };
}

test('leaves the odometer null for a vehicle with no reading', async () => {
  const app = await startRuntime();

  storeDrive(app);

  expect(listOdometerRanges(app)).toEqual([[null, null]]);
});

test('continues each drive from the one before', async () => {
  const { app } = await startWithTwoDrives();

  expect(listOdometerRanges(app)).toEqual([
    [1000, 1010],
    [1010, 1020],
  ]);
});

test('continues from a manual reading between two drives', async () => {
  const { app } = await startWithTwoDrives();

  storeReading(app, 1500, getJanuaryMs(4));

  expect(listOdometerRanges(app)).toEqual([
    [1000, 1010],
    [1500, 1510],
  ]);
});

test('sets the odometer to null when the only reading is deleted', async () => {
  const { app, database, reading } = await startWithTwoDrives();

  deleteOdometerReading(database, reading.id);

  expect(listOdometerRanges(app)).toEqual([
    [null, null],
    [null, null],
  ]);
});

test('raises the odometer of later drives after a backdated drive', async () => {
  const { app } = await startWithTwoDrives();

  storeDrive(app, { startAtMs: getJanuaryMs(2), distanceMiles: 2.5 });

  expect(listOdometerRanges(app)).toEqual([
    [1000, 1002.5],
    [1002.5, 1012.5],
    [1012.5, 1022.5],
  ]);
});

test('recalculates the odometer of later drives after a deletion', async () => {
  const { app, database, first } = await startWithTwoDrives();

  deleteDrive(database, first.id);

  expect(listOdometerRanges(app)).toEqual([[1000, 1010]]);
});

test('updates both logs when a drive changes vehicle', async () => {
  const { app, database, first } = await startWithTwoDrives();
  const vehicleId = storeVehicle(app, 'Van');
  storeReading(app, 70_000, getJanuaryMs(1), vehicleId);

  saveDrive(database, { ...first, vehicleId });

  expect(listOdometerRanges(app)).toEqual([
    [70_000, 70_010],
    [1000, 1010],
  ]);
});

test('continues from a typed end reading', async () => {
  const { app, database, first } = await startWithTwoDrives();

  saveDrive(database, { ...first, odoEnd: 1012, isOdoEndTyped: true });

  expect(listOdometerRanges(app)).toEqual([
    [1000, 1012],
    [1012, 1022],
  ]);
});

test('counts the start back from a typed end that earlier drives have passed', async () => {
  const { app, database, second } = await startWithTwoDrives();
  saveDrive(database, { ...second, odoEnd: 1021, isOdoEndTyped: true });

  storeDrive(app, { startAtMs: getJanuaryMs(4), distanceMiles: 50 });

  expect(listOdometerRanges(app).at(-1)).toEqual([1011, 1021]);
});

test('keeps the calculated values when a drive is saved again without them', async () => {
  const { app, database, first } = await startWithTwoDrives();

  saveDrive(database, { ...first, odoStart: null, odoEnd: null, note: 'Airport' });

  expect(listOdometerRanges(app)[0]).toEqual([1000, 1010]);
});
