import { deleteDrive, getDrive, saveDrive } from '@/features/drives/drive-repository';
import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import {
  advanceClockTo,
  countTrackPoints,
  createCar,
  listMiles,
  sendFixes,
} from '@tests/support/tracking-steps';
import { trackingApi } from './tracking-api';
import { checkDriveTimeout, handleAppResume } from './tracking-commands';

const START_MS = new Date(2027, 0, 10, 12).getTime();

test('rolls a failed batch back, and bridges it with the next', async () => {
  const app = await startRuntime({ geocoder: null });
  const car = createCar();
  await sendFixes(app, car.drive(1));
  const { database } = app.services;
  database.execSync(
    "CREATE TRIGGER fail BEFORE UPDATE ON trackerState BEGIN SELECT RAISE(FAIL, 'disk full'); END",
  );
  await expect(sendFixes(app, car.drive(0.25))).rejects.toThrow('disk full');
  database.execSync('DROP TRIGGER fail');

  await sendFixes(app, [...car.drive(1), ...car.park(6)]);

  expect(listMiles(app)).toEqual([2.25]);
});

test('keeps its stored state under 2,000 characters in the sixth hour of a drive', async () => {
  const app = await startRuntime({ geocoder: null });
  const car = createCar();

  await sendFixes(app, car.drive(170), 1000);

  expect(
    app.services.database.getFirstSync<{ json: string }>('SELECT json FROM trackerState', [])!.json.length,
  ).toBeLessThan(2000);
});

test('leaves the record cache untouched by a batch that changes nothing visible', async () => {
  const app = await startRuntime({ geocoder: null });
  const car = createCar();
  await sendFixes(app, [...car.drive(1), ...car.park(1)]);
  await app.store.dispatch(trackingApi.endpoints.getTrackingSnapshot.initiate());
  const cacheBefore = app.store.getState().records;

  await sendFixes(app, car.park(2));

  expect(app.store.getState().records).toBe(cacheBefore);
});

test('does not wait for an address lookup', async () => {
  const app = await startRuntime();
  jest.spyOn(app.services.geocoder!, 'reverse').mockReturnValue(new Promise(() => {}));
  const car = createCar();

  await sendFixes(app, [...car.drive(1), ...car.park(6)]);

  expect(listMiles(app)).toEqual([1]);
});

describe('after the timeout has ended a drive that delayed fixes continue', () => {
  async function timeOutDrive() {
    const app = await startRuntime({ geocoder: null });
    const car = createCar();
    await sendFixes(app, car.drive(2));
    const delayedFixes = [...car.drive(5), ...car.park(6)];
    advanceClockTo(car.getFix().timestampMs);
    await app.runtime.runTask(checkDriveTimeout());
    return { app, delayedFixes, drive: getDrive(app.services.database, listStoredDrives(app)[0]!.id)! };
  }

  test('keeps the edits that the driver has made', async () => {
    const { app, delayedFixes, drive } = await timeOutDrive();
    saveDrive(app.services.database, { ...drive, status: 'edited', distanceMiles: 2.5 });

    await sendFixes(app, delayedFixes);

    expect(listMiles(app)).toEqual([2.5, 5]);
  });

  test('does not re-create a drive that the driver has deleted', async () => {
    const { app, delayedFixes, drive } = await timeOutDrive();
    deleteDrive(app.services.database, drive.id);

    await sendFixes(app, delayedFixes);

    expect(listMiles(app)).toEqual([5]);
  });
});

test.each([
  [29, 26],
  [31, 0],
])('after %d days keeps %d points and the distance', async (dayCount, expectedPointCount) => {
  const app = await startRuntime({ geocoder: null });
  const car = createCar();
  await sendFixes(app, [...car.drive(1), ...car.park(6)]);
  advanceClockTo(START_MS + dayCount * 86_400_000);

  await app.runtime.runTask(handleAppResume());

  expect(countTrackPoints(app)).toBe(expectedPointCount);
  expect(listMiles(app)).toEqual([1]);
});
