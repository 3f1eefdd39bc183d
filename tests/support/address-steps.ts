import type { Drive } from '@/features/drives/drive';
import { saveDrive } from '@/features/drives/drive-repository';
import type { TestRuntime } from './start-runtime';

/** Stores a finished drive whose start (latitude 30) and end (latitude 31) have no address yet. */
export function savePendingDrive({ services: { database } }: TestRuntime, overrides: Partial<Drive> = {}) {
  saveDrive(database, {
    id: 'drive',
    vehicleId: database.getFirstSync<{ id: string }>('SELECT id FROM vehicles', [])!.id,
    category: 'trip',
    localDate: '2027-01-10',
    startAtMs: new Date(2027, 0, 10, 9).getTime(),
    endAtMs: new Date(2027, 0, 10, 10).getTime(),
    status: 'finished',
    origin: 'auto',
    distanceMiles: 69,
    startLat: 30,
    startLon: -97,
    endLat: 31,
    endLon: -97,
    startAddress: null,
    endAddress: null,
    odoStart: null,
    odoEnd: null,
    isOdoStartTyped: false,
    isOdoEndTyped: false,
    note: null,
    earningId: null,
    ...overrides,
  });
}
