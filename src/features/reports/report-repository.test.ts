import type { Database } from '@/database/database';
import { getDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import {
  buildFilter,
  storeDrives,
  storeMidnightReading,
  storeVehicleFields,
} from '@tests/support/report-records';
import { startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import type { ReportFilter } from './report-filter';
import {
  getBoundaryReading,
  getReportTotals,
  listIncompleteDrives,
  listReportDrives,
} from './report-repository';

let app: TestRuntime;
let database: Database;

beforeEach(async () => {
  app = await startRuntime();
  database = app.services.database;
});

describe('the filter', () => {
  beforeEach(() => {
    storeVehicleFields(app, { id: 'van', name: 'Van' });
    storeDrives(app, [
      { id: 'january', localDate: '2027-01-01' },
      { id: 'november', localDate: '2026-11-30' },
      { id: 'first', localDate: '2026-12-01' },
      { id: 'van', localDate: '2026-12-10', vehicleId: 'van' },
      { id: 'personal', localDate: '2026-12-20', category: 'personal' },
      { id: 'last', localDate: '2026-12-31' },
      { id: 'recording', localDate: '2026-12-31', status: 'recording', endAtMs: null },
    ]);
  });

  describe.each<[Partial<ReportFilter>, string[], number]>([
    [{}, ['first', 'van', 'last'], 3],
    [{ includesPersonal: true }, ['first', 'van', 'personal', 'last'], 4],
    [{ vehicleId: 'van' }, ['van'], 1],
  ])('for December with %j', (overrides, expectedIds, expectedCount) => {
    const filter = buildFilter({ firstDate: '2026-12-01', lastDate: '2026-12-31', ...overrides });

    test('lists the matching drives', () => {
      expect(listReportDrives(database, filter).map(({ id }) => id)).toEqual(expectedIds);
    });

    test('counts the matching drives', () => {
      expect(getReportTotals(database, filter).driveCount).toBe(expectedCount);
    });
  });

  test.each([
    [null, true],
    ['van', false],
  ])('with vehicleId %s has hasRecordingDrive %s', (vehicleId, expected) => {
    expect(getReportTotals(database, buildFilter({ vehicleId })).hasRecordingDrive).toBe(expected);
  });
});

test('counts the drives that lack either address or their odometer values', () => {
  storeMidnightReading(app, '2027-01-05', 1000);
  storeDrives(app, [{ localDate: '2027-01-04' }, { startAddress: null }, { endAddress: null }, {}]);

  expect(getReportTotals(database, buildFilter()).missingCounts).toEqual({ address: 2, odometer: 1 });
});

test('continues the list of incomplete drives after the cursor', () => {
  storeDrives(
    app,
    Array.from({ length: 53 }, (_, index) => (index === 51 ? {} : { endAddress: null })),
  );
  const filter = { ...buildFilter(), missingField: 'address' } as const;

  const cursor = listIncompleteDrives(database, filter, null).at(-1)!;

  expect(listIncompleteDrives(database, filter, cursor).map(({ id }) => id)).toEqual([
    'drive-50',
    'drive-52',
  ]);
});

describe('getBoundaryReading', () => {
  function getReading(boundary: 'first' | 'last') {
    const range = { firstDate: '2027-01-01', lastDate: '2027-01-09' };
    return getBoundaryReading(database, getDefaultVehicle(database).id, range, boundary);
  }

  test('starts at the first drive when the last manual reading precedes the range', () => {
    storeMidnightReading(app, '2026-12-31', 1000);
    storeDrives(app, [{}, {}]);

    expect(getReading('first')).toEqual({ localDate: '2027-01-05', miles: 1000, isTyped: false });
  });

  test('ends at a manual reading that follows the last drive', () => {
    storeMidnightReading(app, '2027-01-01', 1000);
    storeDrives(app, [{}]);
    storeMidnightReading(app, '2027-01-09', 1050);

    expect(getReading('last')).toEqual({ localDate: '2027-01-09', miles: 1050, isTyped: true });
  });

  test('ends at a personal drive', () => {
    storeMidnightReading(app, '2027-01-01', 1000);
    storeDrives(app, [{}, { category: 'personal' }]);

    expect(getReading('last')?.miles).toBe(1020);
  });

  test('returns null when the vehicle has no odometer value', () => {
    storeDrives(app, [{}]);

    expect(getReading('first')).toBeNull();
  });
});
