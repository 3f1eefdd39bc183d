import * as fc from 'fast-check';
import { deleteOdometerReading, saveReadingChanges } from '@/features/vehicles/odometer-repository';
import { createBlankReading, type OdometerReading } from '@/features/vehicles/vehicle';
import { getJanuaryMs, listStoredDrives, storeVehicle } from '@tests/support/drive-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { createBlankDrive, type Drive } from './drive';
import { deleteDrive } from './drive-repository';
import { saveDriveChanges } from './edit-drive';
import { saveDriveSplit } from './split-repository';

const DRIVE_DURATION_MS = 2 * 3_600_000;

const vehicleId = fc.constantFrom('Car', 'Van');
// Few distinct times, so that records often share one.
const timestampMs = fc.integer({ min: 0, max: 9 }).map((hour) => getJanuaryMs(5, hour));
const distanceMiles = fc.integer({ min: 1, max: 100_000 }).map((numerator) => numerator / 997);
const odometerMiles = fc.integer({ min: 0, max: 5000 }).map((tenths) => tenths / 10);
const typedMiles = fc.option(odometerMiles, { freq: 2 });
const index = fc.nat();

const editArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('addDrive'), vehicleId, timestampMs, distanceMiles }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('changeDrive'),
      index,
      changes: fc.oneof(
        fc.record({ vehicleId }),
        fc.record({ distanceMiles }),
        fc.record({ odoStart: typedMiles }),
        fc.record({ odoEnd: typedMiles }),
        timestampMs.map((startAtMs) => ({ startAtMs, endAtMs: startAtMs + DRIVE_DURATION_MS })),
      ),
    }),
  },
  fc.record({ type: fc.constant('splitDrive'), index, percent: fc.integer({ min: 1, max: 99 }) }),
  fc.record({ type: fc.constant('deleteDrive'), index }),
  fc.record({ type: fc.constant('addReading'), vehicleId, timestampMs, miles: odometerMiles }),
  fc.record({ type: fc.constant('moveReading'), index, timestampMs }),
  fc.record({ type: fc.constant('deleteReading'), index }),
);

function listReadings({ services }: TestRuntime): OdometerReading[] {
  return services.database.getAllSync('SELECT * FROM odometerReadings ORDER BY recordedAtMs, id', []);
}

/** Applies `edit`, and mirrors what the driver typed in `typedValues`, keyed by "ID FIELD". */
function applyEdit(app: TestRuntime, edit, newId: string, typedValues: Map<string, number>) {
  const { database } = app.services;
  const [drive, reading] = [listStoredDrives(app), listReadings(app)].map(
    (rows) => rows[edit.index % rows.length],
  );
  const setTypedValue = (key, miles) =>
    miles == null ? typedValues.delete(key) : typedValues.set(key, miles);

  if (edit.type === 'addDrive') {
    const changes = { distanceMiles: edit.distanceMiles, endAtMs: edit.timestampMs + DRIVE_DURATION_MS };
    saveDriveChanges(database, createBlankDrive(newId, edit.vehicleId, edit.timestampMs), changes);
  } else if (edit.type === 'changeDrive' && drive) {
    saveDriveChanges(database, drive, edit.changes);
    for (const field of ['odoStart', 'odoEnd']) {
      if (field in edit.changes) setTypedValue(`${drive.id} ${field}`, edit.changes[field]);
    }
  } else if (edit.type === 'splitDrive' && drive) {
    saveDriveSplit(database, drive.id, {
      splitAtMs: Math.round((drive.startAtMs + drive.endAtMs) / 2),
      firstMiles: (drive.distanceMiles * edit.percent) / 100,
      location: null,
      firstCategory: 'pickup',
      secondCategory: 'trip',
      secondId: newId,
    });
    setTypedValue(`${newId} odoEnd`, typedValues.get(`${drive.id} odoEnd`));
    setTypedValue(`${drive.id} odoEnd`, null);
  } else if (edit.type === 'deleteDrive' && drive) {
    deleteDrive(database, drive.id);
    ['odoStart', 'odoEnd'].forEach((field) => setTypedValue(`${drive.id} ${field}`, null));
  } else if (edit.type === 'addReading') {
    saveReadingChanges(database, createBlankReading(newId, edit.vehicleId, edit.timestampMs), {
      miles: edit.miles,
    });
    setTypedValue(`${newId} miles`, edit.miles);
  } else if (edit.type === 'moveReading' && reading) {
    saveReadingChanges(database, reading, { recordedAtMs: edit.timestampMs });
  } else if (edit.type === 'deleteReading' && reading) {
    deleteOdometerReading(database, reading.id);
    setTypedValue(`${reading.id} miles`, null);
  }
}

/** Calls `assertInvariant` after each edit of each random sequence. */
async function checkAfterEveryEdit(
  assertInvariant: (app: TestRuntime, typedValues: Map<string, number>) => void,
) {
  const app = await startRuntime();
  ['Car', 'Van'].forEach((name) => storeVehicle(app, name));
  const property = fc.property(
    fc.array(fc.tuple(editArbitrary, fc.uuid()), { maxLength: 30, size: 'max' }),
    (edits) => {
      app.services.database.execSync('DELETE FROM drives; DELETE FROM odometerReadings');
      const typedValues = new Map<string, number>();
      edits.forEach(([edit, uuid], editIndex) => {
        applyEdit(app, edit, `${uuid}-${editIndex}`, typedValues);
        assertInvariant(app, typedValues);
      });
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 60 });
}

/** The value that `drive` continues from, found by a linear search of the whole log. */
function findBaseMiles(drive: Drive, drives: Drive[], readings: OdometerReading[]) {
  const previousDrive = drives
    .slice(0, drives.indexOf(drive))
    .findLast((other) => other.vehicleId === drive.vehicleId);
  const reading = readings.findLast(
    (other) => other.vehicleId === drive.vehicleId && other.recordedAtMs <= drive.startAtMs,
  );
  if (!previousDrive) return reading?.miles ?? null;
  return reading && reading.recordedAtMs > previousDrive.startAtMs ? reading.miles : previousDrive.odoEnd;
}

const matchMiles = (miles: number | null) => (miles === null ? null : expect.closeTo(miles, 4));

test('every calculated start continues from the entry before it, or counts back from a typed end', () =>
  checkAfterEveryEdit((app) => {
    const [drives, readings] = [listStoredDrives(app), listReadings(app)];
    const calculatedDrives = drives.filter((drive) => !drive.isOdoStartTyped);
    const expectedStarts = calculatedDrives.map((drive) => {
      const baseMiles = findBaseMiles(drive, drives, readings);
      const countsBack = drive.isOdoEndTyped && (baseMiles === null || baseMiles > drive.odoEnd);
      return matchMiles(countsBack ? Math.max(0, drive.odoEnd - drive.distanceMiles) : baseMiles);
    });

    expect(calculatedDrives.map((drive) => drive.odoStart)).toEqual(expectedStarts);
  }));

test('every calculated end is the start plus the distance', () =>
  checkAfterEveryEdit((app) => {
    const drives = listStoredDrives(app).filter((drive) => !drive.isOdoEndTyped);

    expect(drives.map((drive) => drive.odoEnd)).toEqual(
      drives.map(({ odoStart, distanceMiles }) =>
        matchMiles(odoStart === null ? null : odoStart + distanceMiles),
      ),
    );
  }));

test('typed values never change', () =>
  checkAfterEveryEdit((app, typedValues) => {
    const storedValues = new Map([
      ...listReadings(app).map(({ id, miles }) => [`${id} miles`, miles]),
      ...listStoredDrives(app).flatMap((drive) => [
        ...(drive.isOdoStartTyped ? [[`${drive.id} odoStart`, drive.odoStart]] : []),
        ...(drive.isOdoEndTyped ? [[`${drive.id} odoEnd`, drive.odoEnd]] : []),
      ]),
    ]);

    expect(storedValues).toEqual(typedValues);
  }));
