import { getJanuaryMs, listStoredDrives, storeReading } from '@tests/support/drive-records';
import { startRuntime } from '@tests/support/start-runtime';
import { createCar, listMiles, sendFixes } from '@tests/support/tracking-steps';

/** Drives 2 mi from an odometer of 1,000, and enters a reading of 1,010 during a two-minute stop. */
async function enterReadingDuringStop() {
  const app = await startRuntime();
  storeReading(app, 1000, getJanuaryMs(1));
  const car = createCar();
  await sendFixes(app, [...car.drive(2), ...car.park(1)]);
  storeReading(app, 1010, Date.now());
  await sendFixes(app, car.park(1));
  return { app, car };
}

test('miles after a reading that was entered during a drive continue from it', async () => {
  const { app, car } = await enterReadingDuringStop();

  await sendFixes(app, [...car.drive(3), ...car.park(6)]);

  expect(listStoredDrives(app)).toMatchObject([
    { odoStart: 1000, odoEnd: expect.closeTo(1002, 2) },
    { odoStart: 1010, odoEnd: expect.closeTo(1013, 2) },
  ]);
});

test('a reading that was entered after parking does not split the drive', async () => {
  const { app, car } = await enterReadingDuringStop();

  await sendFixes(app, car.park(6));

  expect(listMiles(app)).toEqual([2]);
});
