// Failures that other trackers have shipped. Those that need a screen are in components/TrackingCard.test.tsx.
import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { advanceClockTo, createCar, listMiles, listStatuses, sendFixes } from '@tests/support/tracking-steps';
import { recordLocationBatch } from './record-location-batch';
import { checkDriveTimeout } from './tracking-commands';

const WEEK_ROLLOVER_MS = 1024 * 7 * 24 * 3_600_000;

let app: TestRuntime;
let car: ReturnType<typeof createCar>;

beforeEach(async () => {
  app = await startRuntime({ geocoder: null });
  car = createCar();
});

test('fixes that arrive late, in batches, count by their own timestamps', async () => {
  const fixes = [...car.drive(2), ...car.park(6), ...car.drive(3), ...car.park(6)];
  advanceClockTo(car.getFix().timestampMs + 3_600_000);

  await sendFixes(app, fixes, 40);

  expect(listMiles(app)).toEqual([2, 3]);
});

test('fixes that arrive after the timeout has ended their drive continue it', async () => {
  await sendFixes(app, car.drive(2));
  const delayedFixes = [...car.drive(5), ...car.park(6)];
  advanceClockTo(car.getFix().timestampMs);
  await app.runtime.runTask(checkDriveTimeout());

  await sendFixes(app, delayedFixes);

  expect(listStoredDrives(app)).toMatchObject([
    { status: 'finished', distanceMiles: expect.closeTo(7), endLat: car.getFix().lat },
  ]);
});

test.each([-1, 0, null])('a drive is recorded when every speed is %s', async (speedMps) => {
  const fixes = [...car.park(1), ...car.drive(3), ...car.park(6)].map((fix) => ({ ...fix, speedMps }));

  await sendFixes(app, fixes);

  expect(listMiles(app)).toEqual([3]);
});

test('duplicated and unordered fixes count once', async () => {
  const fixes = [...car.drive(3), ...car.park(6)];

  await sendFixes(app, [...fixes, ...fixes].reverse(), 2 * fixes.length);

  expect(listMiles(app)).toEqual([3]);
});

test('a batch that is delivered again changes nothing', async () => {
  const fixes = [...car.drive(3), ...car.park(6)];
  await sendFixes(app, fixes);

  await sendFixes(app, fixes);

  expect(listMiles(app)).toEqual([3]);
});

test('a tunnel longer than the stop delay counts as a straight line', async () => {
  await sendFixes(app, car.drive(1));
  car.drive(4);

  await sendFixes(app, [...car.drive(1), ...car.park(6)]);

  expect(listMiles(app)).toEqual([6]);
});

test('(0, 0) fixes add no distance', async () => {
  const fixes = car
    .drive(3)
    .map((fix, index) => (index > 20 && index < 50 ? { ...fix, lat: 0, lon: 0 } : fix));

  await sendFixes(app, [...fixes, ...car.park(6)]);

  expect(listMiles(app)).toEqual([3]);
});

test('a drive is finished although no stop was seen', async () => {
  await sendFixes(app, car.drive(3));
  advanceClockTo(Date.now() + 5 * 60_000);

  await app.runtime.runTask(checkDriveTimeout());

  expect(listStatuses(app)).toEqual(['finished']);
});

test('a drive starts at the parking fix, not at the first moving fix', async () => {
  await sendFixes(app, car.park(2));
  const { lat, lon, timestampMs } = car.getFix();

  await sendFixes(app, car.drive(1));

  expect(listStoredDrives(app)).toMatchObject([{ startLat: lat, startLon: lon, startAtMs: timestampMs }]);
});

test('fixes dated 1,024 weeks in the past are given their real date', async () => {
  const fixes = car.drive(3).map((fix) => ({ ...fix, timestampMs: fix.timestampMs - WEEK_ROLLOVER_MS }));
  advanceClockTo(car.getFix().timestampMs);

  await sendFixes(app, [...fixes, ...car.park(6)]);

  expect(listStoredDrives(app)).toMatchObject([
    { localDate: '2027-01-10', distanceMiles: expect.closeTo(3) },
  ]);
});

test('a fix dated in the future does not block later fixes', async () => {
  await sendFixes(app, car.drive(1));
  await app.runtime.runTask(recordLocationBatch([{ ...car.getFix(), timestampMs: Date.now() + 86_400_000 }]));

  await sendFixes(app, [...car.drive(2), ...car.park(6)]);

  expect(listMiles(app)).toEqual([3]);
});
