import { upsertRow, type Database } from '@/database/database';
import { recalculateOdometer, type LogPosition } from './odometer-chain';
import type { OdometerReading } from './vehicle';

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
