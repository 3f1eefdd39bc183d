import { upsertRow, type Database } from '@/database/database';
import { getRecordPage, type RecordCursor, type RecordPage } from '@/database/record-page';
import { getPeriodRange, type DateRange } from '@/units/period';
import { getLocalDate, type LocalDate } from '@/units/time';
import type { Earning, EarningPlatform } from './earning';

const NEARBY_EARNING_COUNT = 20;

/** An earning and the links that deleting it removed. */
export interface DeletedEarning {
  earning: Earning;
  driveIds: string[];
}

export interface EarningTotals {
  /** Largest first. */
  platforms: { platform: EarningPlatform; totalCents: number; tipsCents: number }[];
  days: { localDate: LocalDate; totalCents: number }[];
}

export interface EarningPage extends RecordPage<Earning> {
  /** Totals of the whole range. Only the first page has them. */
  totals?: EarningTotals;
}

export interface LoggedTotal {
  earningCount: number;
  totalCents: number;
}

export function getEarning(database: Database, id: string): Earning | null {
  return database.getFirstSync<Earning>('SELECT * FROM earnings WHERE id = ?', [id]);
}

export function getOfferEarning(database: Database, offerId: string): Earning | null {
  return database.getFirstSync<Earning>('SELECT * FROM earnings WHERE offerId = ?', [offerId]);
}

export function getLatestEarning(database: Database): Earning | null {
  return database.getFirstSync<Earning>(
    'SELECT * FROM earnings ORDER BY localDate DESC, earnedAtMs DESC LIMIT 1',
    [],
  );
}

export function saveEarning(database: Database, earning: Earning): void {
  upsertRow(database, 'earnings', earning);
}

export function deleteEarning(database: Database, id: string): DeletedEarning {
  const earning = getEarning(database, id);
  if (!earning) throw new RangeError(`Earning ${id} does not exist`);
  const drives = database.getAllSync<{ id: string }>('SELECT id FROM drives WHERE earningId = ?', [id]);
  database.runSync('DELETE FROM earnings WHERE id = ?', [id]);
  return { earning, driveIds: drives.map((drive) => drive.id) };
}

function canLinkOffer(database: Database, offerId: string): boolean {
  const offer = database.getFirstSync('SELECT id FROM offers WHERE id = ?', [offerId]);
  return offer !== null && getOfferEarning(database, offerId) === null;
}

/** Restores earnings with their links, except to a drive or offer that has since been deleted or relinked. */
export function restoreEarnings(database: Database, deletions: DeletedEarning[]): void {
  database.withTransactionSync(() => {
    for (const { earning, driveIds } of deletions) {
      const isLinked = earning.offerId !== null && canLinkOffer(database, earning.offerId);
      saveEarning(database, isLinked ? earning : { ...earning, offerId: null });
      for (const driveId of driveIds) {
        database.runSync('UPDATE drives SET earningId = ? WHERE id = ? AND earningId IS NULL', [
          earning.id,
          driveId,
        ]);
      }
    }
  });
}

function getEarningTotals(database: Database, { firstDate, lastDate }: DateRange): EarningTotals {
  return {
    platforms: database.getAllSync(
      `SELECT platform, SUM(amountCents + tipsCents) AS totalCents, SUM(tipsCents) AS tipsCents FROM earnings
       WHERE localDate BETWEEN ? AND ? GROUP BY platform ORDER BY totalCents DESC, platform`,
      [firstDate, lastDate],
    ),
    days: database.getAllSync(
      `SELECT localDate, SUM(amountCents + tipsCents) AS totalCents FROM earnings
       WHERE localDate BETWEEN ? AND ? GROUP BY localDate`,
      [firstDate, lastDate],
    ),
  };
}

export function getEarningPage(
  database: Database,
  range: DateRange,
  cursor: RecordCursor | null,
): EarningPage {
  const page = getRecordPage<Earning>(
    database,
    { table: 'earnings', timestampColumn: 'earnedAtMs', range },
    cursor,
  );
  return cursor ? page : { ...page, totals: getEarningTotals(database, range) };
}

export type EarningKey = Pick<Earning, 'id' | 'platform' | 'localDate'>;

/** Sums the earnings of `platform` on `localDate`, other than the one with `id`. */
export function getLoggedTotal(database: Database, { id, platform, localDate }: EarningKey): LoggedTotal {
  return database.getFirstSync<LoggedTotal>(
    `SELECT COUNT(*) AS earningCount, TOTAL(amountCents + tipsCents) AS totalCents FROM earnings
     WHERE localDate = ? AND platform = ? AND id != ?`,
    [localDate, platform, id],
  )!;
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
