import type { LocationFix } from '@/services/location';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/units/time';

const MS_PER_WEEK = 7 * 24 * MS_PER_HOUR;

/** The GPS week number has 10 bits, and some receivers report dates from before its last overflow. */
const WEEK_ROLLOVER_MS = 1024 * MS_PER_WEEK;
const MAX_FIX_AGE_MS = MS_PER_WEEK;
const MAX_ACCURACY_M = 50;

/** How far a fix's timestamp can be ahead of the device's clock. */
export const MAX_CLOCK_SKEW_MS = 15 * MS_PER_SECOND;

function getPositiveValue(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

function hasValidPosition({ lat, lon }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function correctWeekRollover(timestampMs: number, nowMs: number): number {
  return nowMs - timestampMs > WEEK_ROLLOVER_MS / 2 ? timestampMs + WEEK_ROLLOVER_MS : timestampMs;
}

/** If the whole sorted batch is in the future, the device's clock is behind GPS time, so the batch ends now. */
function alignWithClock(fixes: LocationFix[], nowMs: number): LocationFix[] {
  const [first, last] = [fixes[0], fixes.at(-1)];
  if (!first || !last || first.timestampMs <= nowMs + MAX_CLOCK_SKEW_MS) return fixes;
  return fixes.map((fix) => ({ ...fix, timestampMs: fix.timestampMs - last.timestampMs + nowMs }));
}

/** Returns the valid fixes in time order, with null for each unknown accuracy and speed. */
export function normalizeFixes(fixes: readonly LocationFix[], nowMs: number): LocationFix[] {
  const sortedFixes = fixes
    .filter(hasValidPosition)
    .map(({ timestampMs, lat, lon, accuracyM, speedMps }) => ({
      timestampMs: correctWeekRollover(timestampMs, nowMs),
      lat,
      lon,
      accuracyM: getPositiveValue(accuracyM),
      speedMps: getPositiveValue(speedMps),
    }))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  return alignWithClock(sortedFixes, nowMs).filter(
    ({ timestampMs }) => timestampMs >= nowMs - MAX_FIX_AGE_MS && timestampMs <= nowMs + MAX_CLOCK_SKEW_MS,
  );
}

export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_M;
}
