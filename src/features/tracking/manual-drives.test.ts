import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { createCar, listMiles, listStatuses, sendFixes } from '@tests/support/tracking-steps';
import { changeTrackingSettings, startManualDrive, stopActiveDrive } from './tracking-commands';

let app: TestRuntime;
let car: ReturnType<typeof createCar>;

const runTask = (task) => app.runtime.runTask(task);

beforeEach(async () => {
  app = await startRuntime({ geocoder: null });
  car = createCar();
});

describe('a manual drive', () => {
  test('ignores the stop delay', async () => {
    await runTask(startManualDrive());

    await sendFixes(app, [...car.drive(1), ...car.park(119), ...car.drive(1)], 500);
    await runTask(stopActiveDrive());

    expect(listStoredDrives(app)).toMatchObject([
      { origin: 'manual', status: 'finished', distanceMiles: expect.closeTo(2) },
    ]);
  });

  test('ends after 2 hours parked', async () => {
    await runTask(startManualDrive());

    await sendFixes(app, [...car.drive(1), ...car.park(121)], 500);

    expect(listStatuses(app)).toEqual(['finished']);
  });

  test('makes one drive from a double tap on Start', async () => {
    await Promise.all([runTask(startManualDrive()), runTask(startManualDrive())]);

    expect(listStatuses(app)).toEqual(['recording']);
  });

  test('includes the movement from before Start', async () => {
    await sendFixes(app, car.drive(0.25));

    await runTask(startManualDrive());

    expect(listMiles(app)).toEqual([0.25]);
  });

  test('continues as a new drive after a gap that is too long to bridge', async () => {
    await runTask(startManualDrive());
    await sendFixes(app, car.drive(1));
    car.drive(20);

    await sendFixes(app, car.park(10));

    expect(listStatuses(app)).toEqual(['finished', 'recording']);
  });
});

describe('with auto-tracking off', () => {
  beforeEach(() => runTask(changeTrackingSettings({ isAutoTrackingEnabled: false })));

  test('records only between Start and Stop', async () => {
    await sendFixes(app, [...car.drive(1), ...car.park(1)]);
    await runTask(startManualDrive());
    await sendFixes(app, [...car.park(1), ...car.drive(2)]);
    await runTask(stopActiveDrive());
    await sendFixes(app, car.drive(3));

    expect(listMiles(app)).toEqual([2]);
  });

  test('starts updates for a manual drive', async () => {
    await runTask(startManualDrive());

    expect(app.services.location.updates.get()).not.toBeNull();
  });

  test('stops updates when a manual drive times out', async () => {
    await runTask(startManualDrive());

    await sendFixes(app, [...car.drive(1), ...car.park(121)], 500);

    expect(app.services.location.updates.get()).toBeNull();
  });
});
