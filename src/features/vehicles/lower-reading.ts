import type { Database } from '@/database/database';
import { getOdometerBefore, type LogPosition } from './odometer-chain';

/** Values are shown to a tenth, so typing the value on screen is never a decrease. */
const DISPLAY_TOLERANCE_MILES = 0.05;

/** A typed odometer value that is lower than the one before it by date. */
export interface LowerReading {
  miles: number;
  previousMiles: number;
  /** Set if `miles` is a later manual reading, which the saved value would exceed. */
  isLater?: true;
}

/** Compares `miles`, which the stored record `recordId` holds at `position`, with the value before it. */
export function findLowerReading(
  database: Database,
  position: LogPosition,
  recordId: string,
  miles: number,
): LowerReading | null {
  const previousMiles = getOdometerBefore(database, position, recordId);
  return previousMiles !== null && miles < previousMiles - DISPLAY_TOLERANCE_MILES
    ? { miles, previousMiles }
    : null;
}

/** Checks the typed value at `position`, and then the first manual reading after it. */
export function findOdometerDecrease(
  database: Database,
  position: LogPosition,
  recordId: string,
  miles: number,
): LowerReading | null {
  const lowerReading = findLowerReading(database, position, recordId, miles);
  if (lowerReading) return lowerReading;
  const { vehicleId, startAtMs } = position;
  const next = database.getFirstSync<{ id: string; recordedAtMs: number; miles: number }>(
    `SELECT id, recordedAtMs, miles FROM odometerReadings WHERE vehicleId = ? AND recordedAtMs > ?
     ORDER BY recordedAtMs, id LIMIT 1`,
    [vehicleId, startAtMs],
  );
  const laterReading =
    next &&
    findLowerReading(database, { vehicleId, startAtMs: next.recordedAtMs, id: '' }, next.id, next.miles);
  return laterReading && { ...laterReading, isLater: true };
}

/**
 * Runs `write` in a transaction. If it reports a lower reading that is not confirmed, rolls it back and returns
 * that reading. The check follows the write because moving a record changes the values before its new position.
 */
export function writeUnlessLower(
  database: Database,
  isLowerConfirmed: boolean,
  write: () => LowerReading | null,
): LowerReading | null {
  let unconfirmedReading: LowerReading | null = null;
  database.withTransactionSync(() => {
    database.execSync('SAVEPOINT beforeWrite');
    const lowerReading = write();
    if (!lowerReading || isLowerConfirmed) return;
    database.execSync('ROLLBACK TO beforeWrite');
    unconfirmedReading = lowerReading;
  });
  return unconfirmedReading;
}
