import type { TrackPoint } from '@/features/drives/drive';
import { MS_PER_SECOND } from '@/units/time';
import type { Random } from './random';

const CENTER = { lat: 30.2672, lon: -97.7431 };
const MILES_PER_DEGREE = { lat: 69.09, lon: 59.67 };
const METERS_PER_MILE = 1609.344;
const AREA_RADIUS_MILES = 4.4;
const POINT_INTERVAL_MS = 2 * MS_PER_SECOND;
const STREETS = [
  'Tindle Rd',
  'Colter Way',
  'Orrin Pkwy',
  'Verro St',
  'Ansel Ct',
  'Hask Ave',
  'Marlow Bend',
  'Pellam Dr',
  'Quill Ridge Blvd',
  'Darrow Ln',
  'Ostler St',
  'Brindle Loop',
];

export interface SampleStop {
  address: string;
  lat: number;
  lon: number;
}

/** A route on a street grid: north or south first, then east or west. */
export interface SampleRoute {
  start: SampleStop;
  end: SampleStop;
  firstLegMiles: number;
  miles: number;
}

/** An invented address near the center of Austin. */
export function createRandomStop(random: Random): SampleStop {
  const getCoordinate = (axis: 'lat' | 'lon'): number =>
    CENTER[axis] + random.getNumber(-AREA_RADIUS_MILES, AREA_RADIUS_MILES) / MILES_PER_DEGREE[axis];
  return {
    address: `${random.getInteger(10, 2400)} ${random.pickItem(STREETS)}, Austin, TX`,
    lat: getCoordinate('lat'),
    lon: getCoordinate('lon'),
  };
}

export function createRoute(start: SampleStop, end: SampleStop): SampleRoute {
  const getLegMiles = (axis: 'lat' | 'lon'): number =>
    Math.abs(end[axis] - start[axis]) * MILES_PER_DEGREE[axis];
  return { start, end, firstLegMiles: getLegMiles('lat'), miles: getLegMiles('lat') + getLegMiles('lon') };
}

/** Points along `route` at a constant speed. */
export function createRoutePoints(
  { start, end, firstLegMiles, miles }: SampleRoute,
  startAtMs: number,
  durationMs: number,
): Omit<TrackPoint, 'driveId'>[] {
  const intervalCount = Math.floor(durationMs / POINT_INTERVAL_MS);
  if (intervalCount === 0) return [];
  const speedMps = (miles * METERS_PER_MILE * MS_PER_SECOND) / durationMs;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const fraction = index / intervalCount;
    const firstLegFraction = Math.min(1, (fraction * miles) / firstLegMiles);
    const secondLegFraction = Math.max(0, (fraction * miles - firstLegMiles) / (miles - firstLegMiles));
    return {
      timestampMs: startAtMs + Math.round(fraction * durationMs),
      lat: start.lat + (end.lat - start.lat) * firstLegFraction,
      lon: start.lon + (end.lon - start.lon) * secondLegFraction,
      accuracyM: 6,
      speedMps,
    };
  });
}
