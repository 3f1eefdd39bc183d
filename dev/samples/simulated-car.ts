import { METERS_PER_MILE, MPS_PER_MPH } from '@/features/tracking/detection/geometry';
import type { LocationFix } from '@/services/location';
import { getHaversineMiles } from '@/units/haversine';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/units/time';

const SAMPLE_INTERVAL_MS = 5000;
const FIXES_PER_BATCH = 6;

export const METERS_PER_DEGREE_LAT =
  getHaversineMiles({ lat: 0, lon: 0 }, { lat: 1, lon: 0 }) * METERS_PER_MILE;

/** Moves due north and reports a fix about every 5 s. Each call continues from where the last one ended. */
export interface SimulatedCar {
  getFix(): LocationFix;
  drive(miles: number, speedMph?: number): LocationFix[];
  park(minutes: number): LocationFix[];
}

export function createSimulatedCar(
  start: Pick<LocationFix, 'timestampMs'> & Partial<LocationFix>,
): SimulatedCar {
  let current: LocationFix = { lat: 30.2672, lon: -97.7431, accuracyM: 5, speedMps: 0, ...start };
  let hasReported = false;

  function move(durationMs: number, miles: number, speedMph: number): LocationFix[] {
    const origin = { ...current, speedMps: speedMph * MPS_PER_MPH };
    const stepCount = Math.max(1, Math.floor(durationMs / SAMPLE_INTERVAL_MS));
    const fixes = Array.from({ length: stepCount + 1 }, (_, index) => ({
      ...origin,
      timestampMs: origin.timestampMs + Math.round((durationMs * index) / stepCount),
      lat: origin.lat + (miles * METERS_PER_MILE * index) / stepCount / METERS_PER_DEGREE_LAT,
    })).slice(hasReported ? 1 : 0);
    current = fixes.at(-1)!;
    hasReported = true;
    return fixes;
  }

  return {
    getFix: () => current,
    drive: (miles, speedMph = 30) => move(Math.round((miles / speedMph) * MS_PER_HOUR), miles, speedMph),
    park: (minutes) => move(minutes * MS_PER_MINUTE, 0, 0),
  };
}

export function splitIntoBatches(fixes: LocationFix[], batchSize: number = FIXES_PER_BATCH): LocationFix[][] {
  return Array.from({ length: Math.ceil(fixes.length / batchSize) }, (_, index) =>
    fixes.slice(index * batchSize, (index + 1) * batchSize),
  );
}
