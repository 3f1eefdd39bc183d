import { recordLocationBatch } from '@/features/tracking/record-location-batch';
import type { LocationFix } from '@/services/location';
import { createSimulatedCar, METERS_PER_DEGREE_LAT, splitIntoBatches } from '@dev/samples/simulated-car';
import { listStoredDrives } from './drive-records';
import type { TestRuntime } from './start-runtime';

export function createCar() {
  return createSimulatedCar({ timestampMs: Date.now() });
}

export function advanceClockTo(timestampMs: number) {
  jest.setSystemTime(Math.max(Date.now(), timestampMs));
}

/** Delivers `fixes` in batches, with the clock at each batch's latest fix. */
export async function sendFixes({ runtime }: TestRuntime, fixes: LocationFix[], batchSize?: number) {
  for (const batch of splitIntoBatches(fixes, batchSize)) {
    advanceClockTo(Math.max(...batch.map((fix) => fix.timestampMs)));
    await runtime.runTask(recordLocationBatch(batch));
  }
}

export function moveNorth(fix: LocationFix, meters: number): LocationFix {
  return { ...fix, lat: fix.lat + meters / METERS_PER_DEGREE_LAT };
}

/** Each drive's distance, to a hundredth of a mile. */
export function listMiles(app: TestRuntime) {
  return listStoredDrives(app).map((drive) => Number(drive.distanceMiles.toFixed(2)));
}

export function listStatuses(app: TestRuntime) {
  return listStoredDrives(app).map((drive) => drive.status);
}

export function countTrackPoints({ services }: TestRuntime) {
  return services.database.getAllSync('SELECT 1 FROM trackPoints', []).length;
}
