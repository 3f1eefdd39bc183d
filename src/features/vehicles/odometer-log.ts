import type { Database } from '@/database/database';
import type { LocalDate } from '@/units/time';
import { findLowerReading } from './lower-reading';

export const LOG_PAGE_SIZE = 30;

/** A manual reading, or the readings at the start and end of a drive. */
export interface LogEntry {
  /** The ID of the reading or the drive. */
  id: string;
  source: 'manual' | 'drive';
  localDate: LocalDate;
  timestampMs: number;
  /** Equals `miles` for a manual reading. */
  startMiles: number;
  miles: number;
  note: string | null;
  isLowerThanPrevious: boolean;
}

export interface LogFilter {
  vehicleId: string;
  includesDrives: boolean;
}

/** The sort key of the last entry on the previous page. */
export type LogCursor = Pick<LogEntry, 'timestampMs' | 'source' | 'id'>;

type LogRow = Omit<LogEntry, 'isLowerThanPrevious'> & { isTyped: number };

const FIRST_PAGE_CURSOR: LogCursor = { timestampMs: Number.MAX_SAFE_INTEGER, source: 'manual', id: '' };

/**
 * Each table is limited before the merge, so a page reads at most 60 rows. Drives without odometer values
 * precede every entry of the log, so dropping them after the limit skips nothing.
 */
const PAGE_SQL = `
  SELECT * FROM (
    SELECT id, 'manual' AS source, localDate, recordedAtMs AS timestampMs, miles AS startMiles, miles, note,
      TRUE AS isTyped
    FROM odometerReadings WHERE vehicleId = ?1 AND recordedAtMs <= ?2 AND (recordedAtMs < ?2 OR ?3 = 'drive' OR id < ?4)
    ORDER BY recordedAtMs DESC, id DESC LIMIT ${LOG_PAGE_SIZE}
  )
  UNION ALL
  SELECT * FROM (
    SELECT id, 'drive', localDate, startAtMs, odoStart, odoEnd, note, isOdoStartTyped OR isOdoEndTyped
    FROM drives WHERE ?5 AND vehicleId = ?1 AND (startAtMs, id) < (?2, IIF(?3 = 'drive', ?4, ''))
    ORDER BY startAtMs DESC, id DESC LIMIT ${LOG_PAGE_SIZE}
  ) WHERE odoEnd IS NOT NULL
  ORDER BY timestampMs DESC, source, id DESC LIMIT ${LOG_PAGE_SIZE}`;

/** Returns the page after `cursor`, newest first. */
export function getLogPage(
  database: Database,
  { vehicleId, includesDrives }: LogFilter,
  cursor: LogCursor | null,
): LogEntry[] {
  const { timestampMs, source, id } = cursor ?? FIRST_PAGE_CURSOR;
  return database
    .getAllSync<LogRow>(PAGE_SQL, [vehicleId, timestampMs, source, id, includesDrives])
    .map(({ isTyped, ...entry }) => {
      const position = {
        vehicleId,
        startAtMs: entry.timestampMs,
        id: entry.source === 'drive' ? entry.id : '',
      };
      const isLowerThanPrevious =
        isTyped === 1 && findLowerReading(database, position, entry.id, entry.startMiles) !== null;
      return { ...entry, isLowerThanPrevious };
    });
}
