import { MS_PER_MINUTE } from '@/units/time';
import { createSimulatedCar } from '@dev/samples/simulated-car';
import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { setTimeZone } from '@tests/support/time-zone';
import { createCar, listMiles, listStatuses, sendFixes } from '@tests/support/tracking-steps';
import { recordLocationBatch } from './record-location-batch';
import { changeTrackingSettings, handleAppResume, startManualDrive } from './tracking-commands';

let app: TestRuntime;
let car: ReturnType<typeof createCar>;

beforeEach(async () => {
  app = await startRuntime({ geocoder: null });
  car = createCar();
});

/** Moves the device's clock, and the timestamps of later fixes with it. */
function shiftClock(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE);
  car = createSimulatedCar({ ...car.getFix(), timestampMs: Date.now() });
}

const getTotalMiles = () => listMiles(app).reduce((total, miles) => total + miles, 0);

test.each([-1440, -60, -15, -3, -1, -0.25, 1, 15, 60, 1440])(
  'keeps the miles when the clock moves by %d minutes during a drive',
  async (minutes) => {
    await sendFixes(app, car.drive(3, 60), 1);

    shiftClock(minutes);
    await sendFixes(app, [...car.drive(20, 60), ...car.park(6)], 1);

    // At most the 5 s step across the change is lost.
    expect(23 - getTotalMiles()).toBeLessThan(0.1);
    expect(getTotalMiles()).toBeLessThanOrEqual(23);
  },
);

test('keeps the last short part of a drive after the clock is set back', async () => {
  await sendFixes(app, car.drive(3));

  shiftClock(-60);
  await sendFixes(app, [...car.park(0.1), ...car.drive(0.25), ...car.park(6)]);

  expect(listMiles(app)).toEqual([0.25, 3]);
});

test('continues a manual drive after the clock is set back with auto-tracking off', async () => {
  await app.runtime.runTask(changeTrackingSettings({ isAutoTrackingEnabled: false }));
  await app.runtime.runTask(startManualDrive());
  await sendFixes(app, car.drive(3));

  shiftClock(-60);
  await app.runtime.runTask(handleAppResume());
  await sendFixes(app, [...car.park(0.1), ...car.drive(2), ...car.park(6)]);

  expect(listMiles(app)).toEqual([2, 3]);
  expect(listStatuses(app)).toEqual(['recording', 'finished']);
});

test.each([1, 15, 60])('records a drive while the clock is %d minutes behind GPS time', async (minutes) => {
  for (const fix of [...car.drive(3), ...car.park(6)]) {
    jest.setSystemTime(fix.timestampMs - minutes * MS_PER_MINUTE);
    await app.runtime.runTask(recordLocationBatch([fix]));
  }

  expect(listMiles(app)).toEqual([3]);
});

test('keeps a drive whole and on its start date when the time zone changes', async () => {
  await sendFixes(app, car.drive(3));

  setTimeZone('Pacific/Kiritimati');
  await sendFixes(app, [...car.drive(2), ...car.park(6)]);

  expect(listStoredDrives(app)).toMatchObject([
    { localDate: '2027-01-10', distanceMiles: expect.closeTo(5) },
  ]);
});

test('dates a new drive in the new time zone', async () => {
  setTimeZone('Pacific/Kiritimati');

  await sendFixes(app, [...car.drive(2), ...car.park(6)]);

  expect(listStoredDrives(app)).toMatchObject([{ localDate: '2027-01-11' }]);
});
