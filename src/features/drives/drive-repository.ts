import { upsertRow, type Database, type SqlRow } from '@/database/database';
import { recalculateOdometer } from '@/features/vehicles/odometer-chain';
import type { DateRange } from '@/units/period';
import { MS_PER_HOUR, type LocalDate } from '@/units/time';
import type { Drive, DriveCategory } from './drive';

export function convertDriveRow(row: SqlRow<Drive>): Drive {
  return { ...row, isOdoStartTyped: row.isOdoStartTyped === 1, isOdoEndTyped: row.isOdoEndTyped === 1 };
}

export function getDrive(database: Database, id: string): Drive | null {
  const row = database.getFirstSync<SqlRow<Drive>>('SELECT * FROM drives WHERE id = ?', [id]);
  return row && convertDriveRow(row);
}

function hasSameOdometerInputs(stored: Drive, drive: Drive): boolean {
  return (
    stored.vehicleId === drive.vehicleId &&
    stored.startAtMs === drive.startAtMs &&
    stored.distanceMiles === drive.distanceMiles &&
    stored.isOdoStartTyped === drive.isOdoStartTyped &&
    stored.isOdoEndTyped === drive.isOdoEndTyped &&
    (!drive.isOdoStartTyped || stored.odoStart === drive.odoStart) &&
    (!drive.isOdoEndTyped || stored.odoEnd === drive.odoEnd)
  );
}

/** Ignores the odometer values in `drive` that are not typed, and calculates them. Call it inside a transaction. */
export function saveDrive(database: Database, drive: Drive): void {
  const stored = getDrive(database, drive.id);
  if (stored && hasSameOdometerInputs(stored, drive)) {
    upsertRow(database, 'drives', { ...drive, odoStart: stored.odoStart, odoEnd: stored.odoEnd });
    return;
  }
  upsertRow(database, 'drives', drive);
  recalculateOdometer(database, stored ? [stored, drive] : [drive]);
}

/** Call it inside a transaction. */
export function deleteDrive(database: Database, id: string): void {
  const stored = getDrive(database, id);
  if (!stored) return;
  database.runSync('DELETE FROM drives WHERE id = ?', [id]);
  recalculateOdometer(database, [stored]);
}

export type DriveSpan = Pick<Drive, 'id' | 'vehicleId' | 'startAtMs' | 'endAtMs'>;

/** Bounds the index range that `findOverlappingDrive` reads. */
const MAX_OVERLAP_LOOKBACK_MS = 24 * MS_PER_HOUR;

/** Returns another finished drive of the same vehicle that was under way during `span`. */
export function findOverlappingDrive(
  database: Database,
  { id, vehicleId, startAtMs, endAtMs }: DriveSpan,
): Drive | null {
  const row = database.getFirstSync<SqlRow<Drive>>(
    `SELECT * FROM drives WHERE vehicleId = ? AND startAtMs > ? AND startAtMs < ? AND endAtMs > ?
       AND id != ? AND status != 'recording' LIMIT 1`,
    [vehicleId, startAtMs - MAX_OVERLAP_LOOKBACK_MS, endAtMs ?? startAtMs, startAtMs, id],
  );
  return row && convertDriveRow(row);
}

export interface DailyMiles {
  localDate: LocalDate;
  category: DriveCategory;
  miles: number;
}

/** Miles for each date and category in `range`. A drive that is still recording counts. */
export function listDailyMiles(database: Database, range: DateRange): DailyMiles[] {
  return database.getAllSync<DailyMiles>(
    `SELECT localDate, category, SUM(distanceMiles) AS miles FROM drives
     WHERE localDate BETWEEN ? AND ? GROUP BY localDate, category`,
    [range.firstDate, range.lastDate],
  );
}
