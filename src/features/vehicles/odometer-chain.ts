import type { Database } from '@/database/database';
import { removeFloatError } from '@/units/money';

/**
 * The sort key of a drive in its vehicle's log. A manual reading precedes every drive that starts at the
 * same time, so its position has an empty `id`.
 */
export interface LogPosition {
  vehicleId: string;
  startAtMs: number;
  id: string;
}

interface ChainedDrive extends LogPosition {
  distanceMiles: number;
  odoStart: number | null;
  odoEnd: number | null;
  isOdoStartTyped: boolean | number;
  isOdoEndTyped: boolean | number;
}

type DriveOdometer = Pick<ChainedDrive, 'odoStart' | 'odoEnd'>;

const CHAIN_COLUMNS =
  'vehicleId, startAtMs, id, distanceMiles, odoStart, odoEnd, isOdoStartTyped, isOdoEndTyped';

/** The odometer values of a drive that follows the reading `baseMiles`. Typed values are returned unchanged. */
export function computeDriveOdometer(
  drive: Omit<ChainedDrive, keyof LogPosition>,
  baseMiles: number | null,
): DriveOdometer {
  const { distanceMiles, odoEnd } = drive;
  const odoStart = drive.isOdoStartTyped ? drive.odoStart : baseMiles;
  if (!drive.isOdoEndTyped || odoEnd === null) {
    return { odoStart, odoEnd: odoStart === null ? null : removeFloatError(odoStart + distanceMiles) };
  }
  if (drive.isOdoStartTyped || (odoStart !== null && odoStart <= odoEnd)) return { odoStart, odoEnd };
  // The base is unknown or above the typed end, so the start counts back from the end.
  return { odoStart: Math.max(0, removeFloatError(odoEnd - distanceMiles)), odoEnd };
}

/** The last manual reading or drive end before `position`, ignoring the record whose ID is `excludedId`. */
export function getOdometerBefore(database: Database, position: LogPosition, excludedId = ''): number | null {
  const { vehicleId, startAtMs, id } = position;
  const drive = database.getFirstSync<{ startAtMs: number; odoEnd: number | null }>(
    `SELECT startAtMs, odoEnd FROM drives WHERE vehicleId = ? AND (startAtMs, id) < (?, ?) AND id != ?
     ORDER BY startAtMs DESC, id DESC LIMIT 1`,
    [vehicleId, startAtMs, id, excludedId],
  );
  const reading = database.getFirstSync<{ miles: number }>(
    `SELECT miles FROM odometerReadings WHERE vehicleId = ? AND recordedAtMs > ? AND recordedAtMs <= ? AND id != ?
     ORDER BY recordedAtMs DESC, id DESC LIMIT 1`,
    [vehicleId, drive?.startAtMs ?? Number.MIN_SAFE_INTEGER, startAtMs, excludedId],
  );
  return reading?.miles ?? drive?.odoEnd ?? null;
}

/** Returns the drive's new `odoEnd`. */
function recalculateDrive(database: Database, drive: ChainedDrive): number | null {
  const { odoStart, odoEnd } = computeDriveOdometer(drive, getOdometerBefore(database, drive));
  database.runSync('UPDATE drives SET odoStart = ?, odoEnd = ? WHERE id = ?', [odoStart, odoEnd, drive.id]);
  return odoEnd;
}

/** Continues from `baseMiles` through the drives after `position`, up to the next value that the driver typed. */
function recalculateLaterDrives(database: Database, position: LogPosition, baseMiles: number | null): void {
  const { vehicleId, startAtMs, id } = position;
  const nextReadingAtMs =
    database.getFirstSync<{ recordedAtMs: number }>(
      `SELECT recordedAtMs FROM odometerReadings WHERE vehicleId = ? AND recordedAtMs > ?
       ORDER BY recordedAtMs LIMIT 1`,
      [vehicleId, startAtMs],
    )?.recordedAtMs ?? Number.MAX_SAFE_INTEGER;
  const typedDrive = database.getFirstSync<ChainedDrive>(
    `SELECT ${CHAIN_COLUMNS} FROM drives INDEXED BY drivesWithTypedOdometer
     WHERE vehicleId = ? AND (startAtMs, id) > (?, ?) AND startAtMs < ? AND (isOdoStartTyped OR isOdoEndTyped)
     ORDER BY startAtMs, id LIMIT 1`,
    [vehicleId, startAtMs, id, nextReadingAtMs],
  );
  // One statement, because a backdated drive can move years of later drives. It rounds like `removeFloatError`.
  database.runSync(
    `UPDATE drives SET odoStart = ROUND((endMiles - distanceMiles) * 1e6) / 1e6, odoEnd = ROUND(endMiles * 1e6) / 1e6
     FROM (
       SELECT rowid AS driveRowid,
         ? + SUM(distanceMiles) OVER (ORDER BY startAtMs, id ROWS UNBOUNDED PRECEDING) AS endMiles
       FROM drives WHERE vehicleId = ? AND (startAtMs, id) > (?, ?) AND (startAtMs, id) < (?, ?)
     ) WHERE drives.rowid = driveRowid`,
    [baseMiles, vehicleId, startAtMs, id, typedDrive?.startAtMs ?? nextReadingAtMs, typedDrive?.id ?? ''],
  );
  if (typedDrive && !typedDrive.isOdoStartTyped) recalculateDrive(database, typedDrive);
}

function recalculateFrom(database: Database, { vehicleId, startAtMs, id }: LogPosition): void {
  const [firstDrive, secondDrive] = database.getAllSync<ChainedDrive>(
    `SELECT ${CHAIN_COLUMNS} FROM drives WHERE vehicleId = ? AND (startAtMs, id) >= (?, ?)
     ORDER BY startAtMs, id LIMIT 2`,
    [vehicleId, startAtMs, id],
  );
  if (!firstDrive) return;
  const odoEnd = recalculateDrive(database, firstDrive);
  if (secondDrive) recalculateLaterDrives(database, firstDrive, odoEnd);
}

/** Restores the calculated odometer values after a record was added to or removed from each of `positions`. */
export function recalculateOdometer(database: Database, positions: LogPosition[]): void {
  const uniquePositions = new Map(
    positions.map((position) => [`${position.vehicleId} ${position.startAtMs} ${position.id}`, position]),
  );
  [...uniquePositions.values()]
    .sort((first, second) => first.startAtMs - second.startAtMs)
    .forEach((position) => recalculateFrom(database, position));
}
