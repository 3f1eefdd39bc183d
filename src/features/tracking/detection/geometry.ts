import type { LocationFix } from '@/services/location';
import { UNITS_PER_MILE } from '@/units/distance';
import { getHaversineMiles } from '@/units/haversine';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/units/time';

export const METERS_PER_MILE = UNITS_PER_MILE.km * 1000;
export const MPS_PER_MPH = METERS_PER_MILE / (MS_PER_HOUR / MS_PER_SECOND);

/** Below this speed the device counts as stationary, so walking does not extend a drive. */
export const MIN_MOVING_SPEED_MPS = 5 * MPS_PER_MPH;

export function getDistanceM(from: LocationFix, to: LocationFix): number {
  return getHaversineMiles(from, to) * METERS_PER_MILE;
}

export function getElapsedSeconds(from: LocationFix, to: LocationFix): number {
  return (to.timestampMs - from.timestampMs) / MS_PER_SECOND;
}

export function getImpliedSpeedMps(from: LocationFix, to: LocationFix): number {
  return getDistanceM(from, to) / getElapsedSeconds(from, to);
}

/** The speed that remains if both fixes are wrong by their whole accuracy radius. */
export function getMinimumSpeedMps(from: LocationFix, to: LocationFix): number {
  const uncertaintyM = (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  return Math.max(0, getDistanceM(from, to) - uncertaintyM) / getElapsedSeconds(from, to);
}
