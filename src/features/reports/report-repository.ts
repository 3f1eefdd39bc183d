import type { Database, SqlRow, SqlValue } from '@/database/database';
import type { Drive } from '@/features/drives/drive';
import { convertDriveRow, type DailyMiles } from '@/features/drives/drive-repository';
import type { DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';
import type { ReportFilter } from './report-filter';

export const MISSING_FIELDS = ['address', 'odometer'] as const;
export type MissingField = (typeof MISSING_FIELDS)[number];

const MISSING_FIELD_CONDITIONS: Record<MissingField, string> = {
  address: '(startAddress IS NULL OR endAddress IS NULL)',
  odometer: '(odoStart IS NULL OR odoEnd IS NULL)',
};

/** The `IS NULL OR` form keeps SQLite on the date index, so the cost depends only on the range. */
const FILTER_CONDITION = `localDate BETWEEN ? AND ? AND (? IS NULL OR vehicleId = ?)
  AND (? OR category != 'personal')`;
const REPORTED_DRIVES = `drives WHERE ${FILTER_CONDITION} AND status != 'recording'`;

function getFilterParameters(filter: ReportFilter): SqlValue[] {
  return [filter.firstDate, filter.lastDate, filter.vehicleId, filter.vehicleId, filter.includesPersonal];
}

export interface VehicleDailyMiles extends DailyMiles {
  vehicleId: string;
}

export interface ReportTotals {
  /** In date order. */
  dailyMiles: VehicleDailyMiles[];
  driveCount: number;
  missingCounts: Record<MissingField, number>;
  /** True if a drive would be selected, were it not still recording. */
  hasRecordingDrive: boolean;
}

/** The preview and the PDF both take their totals from here. */
export function getReportTotals(database: Database, filter: ReportFilter): ReportTotals {
  const parameters = getFilterParameters(filter);
  const dailyMiles = database.getAllSync<VehicleDailyMiles>(
    `SELECT localDate, vehicleId, category, SUM(distanceMiles) AS miles FROM ${REPORTED_DRIVES}
     GROUP BY localDate, vehicleId, category ORDER BY localDate`,
    parameters,
  );
  const { driveCount, ...missingCounts } = database.getFirstSync<Record<'driveCount' | MissingField, number>>(
    `SELECT COUNT(*) AS driveCount,
       COUNT(*) FILTER (WHERE ${MISSING_FIELD_CONDITIONS.address}) AS address,
       COUNT(*) FILTER (WHERE ${MISSING_FIELD_CONDITIONS.odometer}) AS odometer
     FROM ${REPORTED_DRIVES}`,
    parameters,
  )!;
  const recordingDrive = database.getFirstSync(
    `SELECT id FROM drives WHERE ${FILTER_CONDITION} AND status = 'recording'`,
    parameters,
  );
  return { dailyMiles, driveCount, missingCounts, hasRecordingDrive: recordingDrive !== null };
}

/** Oldest first. */
export function listReportDrives(database: Database, filter: ReportFilter): Drive[] {
  return database
    .getAllSync<SqlRow<Drive>>(
      `SELECT * FROM ${REPORTED_DRIVES} ORDER BY localDate, startAtMs, id`,
      getFilterParameters(filter),
    )
    .map(convertDriveRow);
}

export const INCOMPLETE_PAGE_SIZE = 50;

export interface IncompleteDriveFilter extends ReportFilter {
  missingField: MissingField;
}

export type DriveCursor = Pick<Drive, 'localDate' | 'startAtMs' | 'id'>;

/** One page of drives after `cursor`. Oldest first, because later odometer values follow from earlier ones. */
export function listIncompleteDrives(
  database: Database,
  filter: IncompleteDriveFilter,
  cursor: DriveCursor | null,
): Drive[] {
  const { localDate, startAtMs, id } = cursor ?? {
    localDate: filter.firstDate,
    startAtMs: Number.MIN_SAFE_INTEGER,
    id: '',
  };
  return database
    .getAllSync<SqlRow<Drive>>(
      `SELECT * FROM ${REPORTED_DRIVES} AND ${MISSING_FIELD_CONDITIONS[filter.missingField]}
       AND (localDate, startAtMs, id) > (?, ?, ?) ORDER BY localDate, startAtMs, id LIMIT ?`,
      [
        ...getFilterParameters({ ...filter, firstDate: localDate }),
        localDate,
        startAtMs,
        id,
        INCOMPLETE_PAGE_SIZE,
      ],
    )
    .map(convertDriveRow);
}

export interface ReportReading {
  localDate: LocalDate;
  miles: number;
  isTyped: boolean;
}

/**
 * The vehicle's first or last odometer value in `range`, from its odometer log and all its drives. Personal
 * drives count even if the report omits them, since they move the odometer too.
 */
export function getBoundaryReading(
  database: Database,
  vehicleId: string,
  range: DateRange,
  boundary: 'first' | 'last',
): ReportReading | null {
  const direction = boundary === 'first' ? 'ASC' : 'DESC';
  const driveParameters = getFilterParameters({ ...range, vehicleId, includesPersonal: true });
  // This is the odometer log's order: a manual reading precedes a drive that starts at the same time.
  const row = database.getFirstSync<SqlRow<ReportReading>>(
    `SELECT localDate, miles, isTyped FROM (
       SELECT startAtMs, id, FALSE AS isEnd, localDate, odoStart AS miles, isOdoStartTyped AS isTyped
       FROM ${REPORTED_DRIVES}
       UNION ALL
       SELECT startAtMs, id, TRUE, localDate, odoEnd, isOdoEndTyped FROM ${REPORTED_DRIVES}
       UNION ALL
       SELECT recordedAtMs, '', FALSE, localDate, miles, TRUE
       FROM odometerReadings WHERE vehicleId = ? AND localDate BETWEEN ? AND ?
     ) WHERE miles IS NOT NULL ORDER BY startAtMs ${direction}, id ${direction}, isEnd ${direction} LIMIT 1`,
    [...driveParameters, ...driveParameters, vehicleId, range.firstDate, range.lastDate],
  );
  return row && { ...row, isTyped: row.isTyped === 1 };
}
