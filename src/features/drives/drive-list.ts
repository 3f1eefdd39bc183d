import type { Database, SqlRow } from '@/database/database';
import {
  createFilterClause,
  getRecordPage,
  type RecordCursor,
  type RecordPage,
} from '@/database/record-page';
import type { Drive, DriveMode } from './drive';
import { convertDriveRow, type DailyMiles } from './drive-repository';

/** Null matches every drive. */
export interface DriveFilter {
  mode: DriveMode | null;
  vehicleId: string | null;
}

export interface DrivePage extends RecordPage<Drive> {
  /** The filtered miles of each whole day that the page touches. */
  dailyMiles: DailyMiles[];
}

/** Returns the page after `cursor`, newest first. */
export function getDrivePage(
  database: Database,
  { mode, vehicleId }: DriveFilter,
  cursor: RecordCursor | null,
): DrivePage {
  // Each combination has an index in date order, so a filter with few matches is as fast as none.
  const filter = { vehicleId, "category = 'personal'": mode && mode === 'personal' };
  const { records, nextCursor } = getRecordPage<SqlRow<Drive>>(
    database,
    { table: 'drives', timestampColumn: 'startAtMs', filter },
    cursor,
  );
  const { sql, parameters } = createFilterClause(filter);
  const dailyMiles = database.getAllSync<DailyMiles>(
    `SELECT localDate, category, SUM(distanceMiles) AS miles FROM drives
     WHERE ${sql} AND localDate IN (SELECT value FROM json_each(?)) GROUP BY localDate, category ORDER BY localDate`,
    [...parameters, JSON.stringify(records.map((drive) => drive.localDate))],
  );
  return { records: records.map(convertDriveRow), nextCursor, dailyMiles };
}
