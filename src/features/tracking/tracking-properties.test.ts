import * as fc from 'fast-check';
import type { Drive } from '@/features/drives/drive';
import { splitIntoBatches } from '@dev/samples/simulated-car';
import { listStoredDrives } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { advanceClockTo, createCar, listMiles, moveNorth, sendFixes } from '@tests/support/tracking-steps';
import {
  checkDriveTimeout,
  setTrackingMode,
  setWorkCategory,
  startManualDrive,
  stopActiveDrive,
} from './tracking-commands';

const START_MS = new Date(2027, 0, 10, 12).getTime();

/** Resets the clock, which the previous property run advanced. */
function startApp() {
  jest.setSystemTime(START_MS);
  return startRuntime({ geocoder: null });
}

const legArbitrary = fc.record({
  miles: fc.integer({ min: 1, max: 15 }).map((tenths) => tenths / 10),
  speedMph: fc.constantFrom(8, 25, 60),
  parkedMinutes: fc.constantFrom(0.5, 3, 6, 40),
  isReported: fc.boolean(),
  spikeM: fc.constantFrom(0, 150, 3000),
});

function createLegFixes(car, { miles, speedMph, parkedMinutes, isReported, spikeM }) {
  const drivingFixes = car
    .drive(miles, speedMph)
    .map((fix, index) => (index === 3 ? moveNorth(fix, spikeM) : fix));
  return [...(isReported ? drivingFixes : []), ...car.park(parkedMinutes).slice(0, 75)];
}

const listComparableDrives = (app: TestRuntime) =>
  listStoredDrives(app).map(({ id, vehicleId, ...drive }) => drive);

test('gives the same drives for any batch size, with a process death after every batch', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(legArbitrary, { maxLength: 4 }),
      fc.integer({ min: 3, max: 40 }),
      async (legs, batchSize) => {
        const uninterruptedApp = await startApp();
        const car = createCar();
        const fixes = legs.flatMap((leg) => createLegFixes(car, leg));
        await sendFixes(uninterruptedApp, fixes, 10_000);

        let app = await startApp();
        for (const batch of splitIntoBatches(fixes, batchSize)) {
          await sendFixes(app, batch, batchSize);
          app = await startRuntime(app.services);
        }

        expect(listComparableDrives(app)).toEqual(listComparableDrives(uninterruptedApp));
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

/** Runs random legs with random commands and a final Stop, then calls `assertInvariant`. */
async function checkCommandSequences(assertInvariant: (drives: Drive[], drivenMiles: number) => void) {
  const commandArbitrary = fc.constantFrom(
    startManualDrive(),
    stopActiveDrive(),
    checkDriveTimeout(),
    setWorkCategory('pickup'),
    setWorkCategory('trip'),
    setTrackingMode('personal'),
    setTrackingMode('work'),
    setTrackingMode('off'),
  );
  const stepArbitrary = fc.tuple(legArbitrary, fc.array(commandArbitrary, { maxLength: 3 }), fc.nat(40));
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 6 }), async (steps) => {
      const app = await startApp();
      const car = createCar();
      for (const [leg, commands, fixIndex] of steps) {
        const fixes = createLegFixes(car, { ...leg, spikeM: 0 });
        await sendFixes(app, fixes.slice(0, fixIndex), 100);
        if (!leg.isReported) advanceClockTo(car.getFix().timestampMs);
        for (const command of commands) await app.runtime.runTask(command);
        await sendFixes(app, fixes.slice(fixIndex), 100);
      }
      await app.runtime.runTask(stopActiveDrive());

      const drivenMiles = steps.reduce((total, [leg]) => total + leg.miles, 0);
      assertInvariant(listStoredDrives(app), drivenMiles);
    }),
    { seed: 1, numRuns: 40 },
  );
}

test('leaves only finished drives with a positive duration after any commands', () =>
  checkCommandSequences((drives) => {
    expect(
      drives.filter(({ status, startAtMs, endAtMs }) => status !== 'finished' || endAtMs! <= startAtMs),
    ).toEqual([]);
  }));

test('records no more than the driven distance after any commands', () =>
  checkCommandSequences((drives, drivenMiles) => {
    expect(drives.reduce((total, drive) => total + drive.distanceMiles, 0)).toBeLessThan(drivenMiles + 0.001);
  }));

test('stores only finite, nonnegative distances from erratic fixes', async () => {
  const stepArbitrary = fc.record({
    elapsedSeconds: fc.constantFrom(-10, 0, 1, 5, 5, 5, 30, 400, 2000),
    stepM: fc.constantFrom(0, 10, 80, 80, -80, 500, 5000, -5000, 1e6),
    accuracyM: fc.constantFrom(null, -1, 5, 5, 45, 500, NaN),
    speedMps: fc.constantFrom(null, -1, 0, 1, 15, 15, 500, NaN),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 60, maxLength: 120 }),
      fc.boolean(),
      async (steps, isManual) => {
        const app = await startApp();
        if (isManual) await app.runtime.runTask(startManualDrive());
        let fix = createCar().getFix();
        const fixes = steps.map(({ elapsedSeconds, stepM, ...fields }) => {
          fix = { ...moveNorth(fix, stepM), ...fields, timestampMs: fix.timestampMs + elapsedSeconds * 1000 };
          return fix;
        });

        await sendFixes(app, fixes);

        expect(listMiles(app).filter((miles) => !(miles >= 0 && miles < Infinity))).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
