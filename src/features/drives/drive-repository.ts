import { upsertRow, type Database, type SqlRow } from '@/database/database';
import type { DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';
import type { Drive, DriveCategory } from './drive';

export function convertDriveRow(row: SqlRow<Drive>): Drive {
  return { ...row, isOdoStartTyped: row.isOdoStartTyped === 1, isOdoEndTyped: row.isOdoEndTyped === 1 };
}

export function getDrive(database: Database, id: string): Drive | null {
  const row = database.getFirstSync<SqlRow<Drive>>('SELECT * FROM drives WHERE id = ?', [id]);
  return row && convertDriveRow(row);
}

/** Call it inside a transaction. */
export function saveDrive(database: Database, drive: Drive): void {
  upsertRow(database, 'drives', drive);
}

/** Call it inside a transaction. */
export function deleteDrive(database: Database, id: string): void {
  database.runSync('DELETE FROM drives WHERE id = ?', [id]);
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
