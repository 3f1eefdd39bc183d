import { upsertRow, type Database } from '@/database/database';
import { getPeriodRange } from '@/units/period';
import { getLocalDate } from '@/units/time';
import type { Earning } from './earning';

const NEARBY_EARNING_COUNT = 20;

export function saveEarning(database: Database, earning: Earning): void {
  upsertRow(database, 'earnings', earning);
}

/** Returns the earnings closest to `nearMs` within a day of its date, and `includedId`'s, newest first. */
export function listNearbyEarnings(database: Database, nearMs: number, includedId: string | null): Earning[] {
  const date = getLocalDate(nearMs);
  return database.getAllSync<Earning>(
    `SELECT * FROM earnings WHERE id = ? OR id IN (
       SELECT id FROM earnings WHERE localDate BETWEEN ? AND ? ORDER BY ABS(earnedAtMs - ?) LIMIT ?
     ) ORDER BY localDate DESC, earnedAtMs DESC, id DESC`,
    [
      includedId,
      getPeriodRange('day', date, -1).firstDate,
      getPeriodRange('day', date, 1).lastDate,
      nearMs,
      NEARBY_EARNING_COUNT,
    ],
  );
}
