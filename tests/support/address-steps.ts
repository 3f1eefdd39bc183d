import type { Drive } from '@/features/drives/drive';
import { storeDrive } from './drive-records';
import type { TestRuntime } from './start-runtime';

/** Stores a finished drive whose start (latitude 30) and end (latitude 31) have no address yet. */
export function savePendingDrive(app: TestRuntime, overrides: Partial<Drive> = {}) {
  storeDrive(app, { id: 'drive', startLat: 30, startLon: -97, endLat: 31, endLon: -97, ...overrides });
}
