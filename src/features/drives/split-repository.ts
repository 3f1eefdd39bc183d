import type { Database } from '@/database/database';
import { saveDrive } from './drive-repository';
import { requireFinishedDrive } from './edit-drive';
import {
  measureRouteProgress,
  splitDrive,
  type DriveSplit,
  type RoutePoint,
  type RouteProgress,
} from './split-drive';

/** Returns null if the drive's points are missing or incomplete. */
export function getRouteProgress(
  database: Database,
  driveId: string,
  timestampMs: number,
): RouteProgress | null {
  const drive = requireFinishedDrive(database, driveId);
  const points = database.getAllSync<RoutePoint>(
    'SELECT timestampMs, lat, lon FROM trackPoints WHERE driveId = ? AND timestampMs BETWEEN ? AND ? ORDER BY timestampMs',
    [driveId, drive.startAtMs, drive.endAtMs],
  );
  return measureRouteProgress(drive, points, timestampMs);
}

/** Replaces a drive with its two parts and divides its points between them. Call it inside a transaction. */
export function saveDriveSplit(database: Database, driveId: string, split: DriveSplit): void {
  const { splitAtMs, location, secondId } = split;
  const parts = splitDrive(requireFinishedDrive(database, driveId), split);
  parts.forEach((part) => saveDrive(database, part));
  database.runSync('UPDATE trackPoints SET driveId = ? WHERE driveId = ? AND timestampMs > ?', [
    secondId,
    driveId,
    splitAtMs,
  ]);
  if (!location) return;
  // With a point at the split, each part has a complete route and can be split again.
  for (const { id } of parts) {
    database.runSync(
      'INSERT OR IGNORE INTO trackPoints (driveId, timestampMs, lat, lon) VALUES (?, ?, ?, ?)',
      [id, splitAtMs, location.lat, location.lon],
    );
  }
}
