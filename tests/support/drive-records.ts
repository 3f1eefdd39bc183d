import { createBlankDrive, type Drive } from '@/features/drives/drive';
import { convertDriveRow, saveDrive } from '@/features/drives/drive-repository';
import { saveOdometerReading } from '@/features/vehicles/odometer-repository';
import { createBlankReading } from '@/features/vehicles/vehicle';
import { addVehicle, getDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import type { TestRuntime } from './start-runtime';

/** A local time in January 2027. */
export function getJanuaryMs(day: number, hour = 9, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

/** Stores a 10-mile, 20-minute trip of the default vehicle, by default at 9 AM today. */
export function storeDrive({ services }: TestRuntime, overrides: Partial<Drive> = {}): Drive {
  const { database, createId } = services;
  const startAtMs = overrides.startAtMs ?? getJanuaryMs(10);
  const drive: Drive = {
    ...createBlankDrive(createId(), getDefaultVehicle(database).id, startAtMs),
    category: 'trip',
    origin: 'auto',
    distanceMiles: 10,
    endAtMs: startAtMs + 20 * 60_000,
    ...overrides,
  };
  saveDrive(database, drive);
  return drive;
}

/** Stores a finished drive whose start (latitude 30) and end (latitude 31) have no address yet. */
export function storePendingDrive(app: TestRuntime, overrides: Partial<Drive> = {}) {
  storeDrive(app, { id: 'drive', startLat: 30, startLon: -97, endLat: 31, endLon: -97, ...overrides });
}

export function storeReading(
  { services }: TestRuntime,
  miles: number,
  recordedAtMs: number,
  vehicleId?: string,
) {
  const { database, createId } = services;
  const reading = {
    ...createBlankReading(createId(), vehicleId ?? getDefaultVehicle(database).id, recordedAtMs),
    miles,
  };
  saveOdometerReading(database, reading);
  return reading;
}

/** The vehicle's ID is its name. */
export function storeVehicle({ services }: TestRuntime, name: string) {
  addVehicle(
    services.database,
    name,
    { name, make: null, model: null, year: null, plate: null },
    Date.now() + 1,
  );
  return name;
}

/** Oldest first. */
export function listStoredDrives({ services }: TestRuntime): Drive[] {
  return services.database.getAllSync('SELECT * FROM drives ORDER BY startAtMs, id', []).map(convertDriveRow);
}

export function listOdometerRanges(app: TestRuntime) {
  return listStoredDrives(app).map(({ odoStart, odoEnd }) => [odoStart, odoEnd]);
}
