import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import {
  countTrackPoints,
  createCar,
  listMiles,
  listStatuses,
  moveNorth,
  sendFixes,
} from '@tests/support/tracking-steps';
import { changeTrackingSettings } from '../tracking-commands';
import { getOpenInterruption } from '../tracking-repository';

let app: TestRuntime;
let car: ReturnType<typeof createCar>;

beforeEach(async () => {
  app = await startRuntime({ geocoder: null });
  car = createCar();
});

describe('starting', () => {
  test('ignores movement with under 60 s above the start speed', async () => {
    await sendFixes(app, [...car.drive(0.4), ...car.park(6)]);

    expect(listMiles(app)).toEqual([]);
  });

  test('sums the time above the start speed across short stops', async () => {
    await sendFixes(app, [...car.drive(0.3), ...car.park(2), ...car.drive(0.3), ...car.park(6)]);

    expect(listMiles(app)).toEqual([0.6]);
  });

  test('discards unconfirmed movement after the stop delay', async () => {
    await sendFixes(app, [...car.drive(0.3), ...car.park(6), ...car.drive(0.3), ...car.park(6)]);

    expect(listMiles(app)).toEqual([]);
  });

  test('counts slow driving from before the drive was confirmed', async () => {
    await sendFixes(app, [...car.drive(0.5, 7), ...car.drive(1), ...car.park(6)]);

    expect(listMiles(app)).toEqual([1.5]);
  });

  test('follows the start speed setting', async () => {
    await app.store.dispatch(changeTrackingSettings({ startSpeedMph: 20 }));

    await sendFixes(app, [...car.drive(2, 15), ...car.park(6)]);

    expect(listMiles(app)).toEqual([]);
  });

  test('uses the position of an old parking fix but not its time', async () => {
    await sendFixes(app, car.park(1));
    car.park(600);
    const departure = car.getFix();

    await sendFixes(app, [...car.drive(2), ...car.park(6)]);

    expect(listStoredDrives(app)).toMatchObject([
      { startLat: departure.lat, startAtMs: expect.closeTo(departure.timestampMs, -1) },
    ]);
  });

  test('starts at the parking position although a derived speed confirms the motion later', async () => {
    const fixes = [...car.park(1), ...car.drive(1, 15), ...car.park(6)];

    await sendFixes(
      app,
      fixes.map((fix) => ({ ...fix, speedMps: null, accuracyM: 20 })),
    );

    expect(listMiles(app)).toEqual([1]);
  });

  test('dates a drive across midnight by its start', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 23, 55));
    car = createCar();

    await sendFixes(app, [...car.drive(10), ...car.park(6)]);

    expect(listStoredDrives(app)).toMatchObject([
      { localDate: '2027-01-10', distanceMiles: expect.closeTo(10) },
    ]);
  });
});

describe('stopping', () => {
  test('keeps one drive across a stop shorter than the stop delay', async () => {
    await sendFixes(app, [...car.drive(1), ...car.park(4), ...car.drive(1), ...car.park(6)]);

    expect(listMiles(app)).toEqual([2]);
  });

  test('follows the stop delay setting', async () => {
    await app.store.dispatch(changeTrackingSettings({ stopDelayMinutes: 3 }));

    await sendFixes(app, [...car.drive(1), ...car.park(4), ...car.drive(1), ...car.park(4)]);

    expect(listMiles(app)).toEqual([1, 1]);
  });

  test('ends the drive at its first slow fix', async () => {
    const drivingFixes = car.drive(1);
    const parkedFixes = car.park(6);

    await sendFixes(app, [...drivingFixes, ...parkedFixes]);

    expect(listStoredDrives(app)).toMatchObject([{ endAtMs: parkedFixes[0]!.timestampMs }]);
  });

  test('does not count a walk after parking', async () => {
    await sendFixes(app, [...car.drive(1), ...car.park(0.5), ...car.drive(0.3, 3)]);

    expect(listStoredDrives(app)).toMatchObject([{ status: 'finished', distanceMiles: expect.closeTo(1) }]);
  });

  test('ends a drive while only inaccurate fixes arrive', async () => {
    await sendFixes(app, car.drive(1));

    await sendFixes(
      app,
      car.park(6).map((fix) => ({ ...fix, accuracyM: 200 })),
    );

    expect(listStatuses(app)).toEqual(['finished']);
  });

  test('records nothing from indoor jitter with no reported speed', async () => {
    const fixes = car.park(30).map((fix, index) => ({ ...moveNorth(fix, (index % 5) * 15), accuracyM: 35 }));

    await sendFixes(app, fixes);

    expect(listMiles(app)).toEqual([]);
  });
});

describe('filtering', () => {
  test.each([
    [50, [1]],
    [51, []],
    [0, [1]],
    [-1, [1]],
    [null, [1]],
  ])('with accuracy %s records %j', async (accuracyM, expectedMiles) => {
    const fixes = [...car.drive(1), ...car.park(6)].map((fix) => ({ ...fix, accuracyM }));

    await sendFixes(app, fixes);

    expect(listMiles(app)).toEqual(expectedMiles);
  });

  test.each([200, 2000])('drops a %d m spike', async (meters) => {
    const fixes = car.drive(2, 20).map((fix, index) => (index === 30 ? moveNorth(fix, -meters) : fix));

    await sendFixes(app, [...fixes, ...car.park(6)]);

    expect(listMiles(app)).toEqual([2]);
  });

  test.each([2000, 50_000])('adds no distance for a first fix that is %d m off', async (meters) => {
    const fixes = car.park(2).map((fix, index) => (index === 0 ? moveNorth(fix, meters) : fix));

    await sendFixes(app, [...fixes, ...car.drive(2), ...car.park(6)]);

    expect(listMiles(app)).toEqual([2]);
  });

  test('continues without the jump after a lasting change of position', async () => {
    await sendFixes(app, car.drive(1));

    await sendFixes(
      app,
      [...car.park(2), ...car.drive(1), ...car.park(6)].map((fix) => moveNorth(fix, 100_000)),
    );

    expect(listMiles(app)).toEqual([2]);
  });

  test('downsamples one fix a second to one point every 4 s', async () => {
    const start = { ...car.getFix(), speedMps: 15 };
    const fixes = Array.from({ length: 121 }, (_, second) => ({
      ...moveNorth(start, second * 15),
      timestampMs: start.timestampMs + second * 1000,
    }));

    await sendFixes(app, fixes);

    expect(countTrackPoints(app)).toBe(30);
  });

  test('keeps recording after the clock is set back', async () => {
    await sendFixes(app, [...car.drive(1), ...car.park(6)]);
    jest.setSystemTime(new Date(2027, 0, 9, 12));
    car = createCar();

    await sendFixes(app, [...car.park(1), ...car.drive(2), ...car.park(6)]);

    expect(listMiles(app)).toEqual([2, 1]);
  });
});

describe('gaps', () => {
  test('ends the drive before a gap that implies under 5 mph', async () => {
    await sendFixes(app, car.drive(1));
    car.park(10);

    await sendFixes(app, [...car.drive(2), ...car.park(6)]);

    expect(listMiles(app)).toEqual([1, 2]);
  });

  test('bridges a slow gap from a moving car to its parking position', async () => {
    await sendFixes(app, car.drive(1));
    car.drive(1.5);
    car.park(20);

    await sendFixes(app, car.park(1));

    expect(listStoredDrives(app)).toMatchObject([{ status: 'finished', distanceMiles: expect.closeTo(2.5) }]);
  });

  test('reports a slow gap of over a mile between two parking positions', async () => {
    await sendFixes(app, car.park(1));
    car.drive(1.5);
    car.park(20);

    await sendFixes(app, car.park(1));

    expect(getOpenInterruption(app.services.database)?.distanceMiles).toBeCloseTo(1.5);
  });

  test('does not bridge a gap of over 30 minutes and a mile', async () => {
    await sendFixes(app, car.drive(1));
    car.drive(20);

    await sendFixes(app, car.park(6));

    expect(listStoredDrives(app)).toMatchObject([{ status: 'finished', distanceMiles: expect.closeTo(1) }]);
  });

  test('reports a gap of over 30 minutes and a mile even if no drive was open', async () => {
    await sendFixes(app, car.park(1));
    car.drive(20);

    await sendFixes(app, car.park(1));

    expect(getOpenInterruption(app.services.database)?.distanceMiles).toBeCloseTo(20);
  });
});
