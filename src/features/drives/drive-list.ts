import type { Database, SqlRow, SqlValue } from '@/database/database';
import type { Drive, DriveMode } from './drive';
import { convertDriveRow, type DailyMiles } from './drive-repository';

export const DRIVE_PAGE_SIZE = 30;

/** Null matches every drive. */
export interface DriveFilter {
  mode: DriveMode | null;
  vehicleId: string | null;
}

/** The sort key of the last drive on the previous page. */
export type DriveCursor = Pick<Drive, 'localDate' | 'startAtMs' | 'id'>;

export interface DrivePage {
  drives: Drive[];
  /** The filtered miles of each whole day that the page touches. */
  dailyMiles: DailyMiles[];
}

/** Each combination of conditions has an index in date order, so a filter with few matches is as fast as none. */
function createFilterClause({ mode, vehicleId }: DriveFilter): { sql: string; parameters: SqlValue[] } {
  const conditions = [
    ...(vehicleId ? ['vehicleId = ?'] : []),
    ...(mode ? ["(category = 'personal') = ?"] : []),
  ];
  return {
    sql: conditions.join(' AND ') || 'TRUE',
    parameters: [...(vehicleId ? [vehicleId] : []), ...(mode ? [mode === 'personal'] : [])],
  };
}

/** Returns the page after `cursor`, newest first. */
export function getDrivePage(database: Database, filter: DriveFilter, cursor: DriveCursor | null): DrivePage {
  const { sql, parameters } = createFilterClause(filter);
  const drives = database
    .getAllSync<SqlRow<Drive>>(
      `SELECT * FROM drives WHERE ${sql} ${cursor ? 'AND (localDate, startAtMs, id) < (?, ?, ?)' : ''}
       ORDER BY localDate DESC, startAtMs DESC, id DESC LIMIT ?`,
      [...parameters, ...(cursor ? [cursor.localDate, cursor.startAtMs, cursor.id] : []), DRIVE_PAGE_SIZE],
    )
    .map(convertDriveRow);
  const dailyMiles = database.getAllSync<DailyMiles>(
    `SELECT localDate, category, SUM(distanceMiles) AS miles FROM drives
     WHERE ${sql} AND localDate BETWEEN ? AND ? GROUP BY localDate, category ORDER BY localDate`,
    [...parameters, drives.at(-1)?.localDate ?? null, drives[0]?.localDate ?? null],
  );
  return { drives, dailyMiles };
}
