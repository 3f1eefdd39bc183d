import { upsertRow, type Database } from '@/database/database';
import { getLocalDate } from '@/units/time';
import { findOdometerDecrease, type LowerReading } from './lower-reading';
import { getOdometerBefore, recalculateOdometer, type LogPosition } from './odometer-chain';
import { createBlankReading, type OdometerReading } from './vehicle';

export function getReadingPosition(
  reading: Pick<OdometerReading, 'vehicleId' | 'recordedAtMs'>,
): LogPosition {
  return { vehicleId: reading.vehicleId, startAtMs: reading.recordedAtMs, id: '' };
}

export function getOdometerReading(database: Database, id: string): OdometerReading | null {
  return database.getFirstSync<OdometerReading>('SELECT * FROM odometerReadings WHERE id = ?', [id]);
}

/** Call it inside a transaction. */
export function saveOdometerReading(database: Database, reading: OdometerReading): void {
  const stored = getOdometerReading(database, reading.id);
  upsertRow(database, 'odometerReadings', reading);
  recalculateOdometer(database, (stored ? [stored, reading] : [reading]).map(getReadingPosition));
}

/** Call it inside a transaction. */
export function deleteOdometerReading(database: Database, id: string): void {
  const stored = getOdometerReading(database, id);
  if (!stored) return;
  database.runSync('DELETE FROM odometerReadings WHERE id = ?', [id]);
  recalculateOdometer(database, [getReadingPosition(stored)]);
}

export function getLastReadingTimeMs(database: Database, vehicleId: string): number | null {
  const sql = 'SELECT MAX(recordedAtMs) AS recordedAtMs FROM odometerReadings WHERE vehicleId = ?';
  return database.getFirstSync<{ recordedAtMs: number | null }>(sql, [vehicleId])!.recordedAtMs;
}

export function getCurrentOdometer(database: Database, vehicleId: string): number | null {
  return getOdometerBefore(
    database,
    getReadingPosition({ vehicleId, recordedAtMs: Number.MAX_SAFE_INTEGER }),
  );
}

export type ReadingChanges = Partial<Pick<OdometerReading, 'miles' | 'recordedAtMs' | 'note'>>;

/** Saves `reading` with `changes`, and reports if they put it below the one before. Call it inside a transaction. */
export function saveReadingChanges(
  database: Database,
  reading: OdometerReading,
  changes: ReadingChanges,
): LowerReading | null {
  const localDate =
    changes.recordedAtMs === undefined ? reading.localDate : getLocalDate(changes.recordedAtMs);
  const changed = { ...reading, ...changes, localDate };
  saveOdometerReading(database, changed);
  if (changes.miles === undefined && changes.recordedAtMs === undefined) return null;
  return findOdometerDecrease(database, getReadingPosition(changed), changed.id, changed.miles);
}

/**
 * Stores, corrects or removes the reading that a vehicle was set up with. A correction keeps the original
 * time, so drives recorded since then keep their odometer values. Call it inside a transaction.
 */
export function setInitialReading(
  database: Database,
  vehicleId: string,
  miles: number | null,
  nowMs: number,
): void {
  const id = `${vehicleId}-initial`;
  if (miles === null) {
    deleteOdometerReading(database, id);
    return;
  }
  const reading = getOdometerReading(database, id) ?? createBlankReading(id, vehicleId, nowMs);
  saveOdometerReading(database, { ...reading, miles });
}
