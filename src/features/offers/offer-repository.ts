import { upsertRow, type Database, type SqlRow } from '@/database/database';
import { getRecordPage, type RecordCursor, type RecordPage } from '@/database/record-page';
import { GIG_PLATFORMS, type GigPlatform } from '@/services/offer-reader';
import type { LocalDate } from '@/units/time';
import type { Offer, Verdict } from './offer';

export interface OfferDayTotals {
  localDate: LocalDate;
  offerCount: number;
  acceptCount: number;
}

export interface OfferPage extends RecordPage<Offer> {
  /** Totals of each whole day that the page touches, without the verdict filter. */
  days: OfferDayTotals[];
}

function convertRow(row: SqlRow<Offer>): Offer {
  return { ...row, isTimeEstimated: row.isTimeEstimated === 1, isAddOn: row.isAddOn === 1 };
}

export function saveOffer(database: Database, offer: Offer): void {
  upsertRow(database, 'offers', offer);
}

/** The offer's earning stays, without its `offerId`. */
export function deleteOffer(database: Database, id: string): void {
  database.runSync('DELETE FROM offers WHERE id = ?', [id]);
}

export function getOffer(database: Database, id: string): Offer | null {
  const row = database.getFirstSync<SqlRow<Offer>>('SELECT * FROM offers WHERE id = ?', [id]);
  return row && convertRow(row);
}

export function updateOffer(database: Database, id: string, changes: Pick<Offer, 'decision'>): void {
  const offer = getOffer(database, id);
  if (!offer) throw new RangeError(`Offer ${id} does not exist`);
  saveOffer(database, { ...offer, ...changes });
}

/** Returns the offers of `platform` that were last seen at or after `sinceMs`, latest first. */
export function listOffersSeenSince(database: Database, platform: GigPlatform, sinceMs: number): Offer[] {
  return database
    .getAllSync<SqlRow<Offer>>(
      'SELECT * FROM offers WHERE platform = ? AND lastSeenAtMs >= ? ORDER BY lastSeenAtMs DESC',
      [platform, sinceMs],
    )
    .map(convertRow);
}

/** Newest first. */
export function listRecentOffers(database: Database, offerCount: number): Offer[] {
  return database
    .getAllSync<SqlRow<Offer>>(
      'SELECT * FROM offers ORDER BY localDate DESC, receivedAtMs DESC, id DESC LIMIT ?',
      [offerCount],
    )
    .map(convertRow);
}

function listDayTotals(database: Database, dates: LocalDate[]): OfferDayTotals[] {
  return database.getAllSync<OfferDayTotals>(
    `SELECT localDate, COUNT(*) AS offerCount, SUM(verdict = 'accept') AS acceptCount
     FROM offers WHERE localDate IN (SELECT value FROM json_each(?)) GROUP BY localDate`,
    [JSON.stringify(dates)],
  );
}

/** Returns the page after `cursor`, newest first. A null `verdict` lists every offer. */
export function getOfferPage(
  database: Database,
  verdict: Verdict | null,
  cursor: RecordCursor | null,
): OfferPage {
  const { records, nextCursor } = getRecordPage<SqlRow<Offer>>(
    database,
    { table: 'offers', timestampColumn: 'receivedAtMs', filter: { verdict } },
    cursor,
  );
  const dates = records.map((offer) => offer.localDate);
  return { records: records.map(convertRow), nextCursor, days: listDayTotals(database, dates) };
}

/** When each platform's latest offer was last on screen. A platform that was never read is absent. */
export function getLastReadTimes(database: Database): Partial<Record<GigPlatform, number>> {
  const entries = GIG_PLATFORMS.flatMap((platform) => {
    const row = database.getFirstSync<Pick<Offer, 'lastSeenAtMs'>>(
      'SELECT lastSeenAtMs FROM offers WHERE platform = ? ORDER BY lastSeenAtMs DESC LIMIT 1',
      [platform],
    );
    return row ? [[platform, row.lastSeenAtMs] as const] : [];
  });
  return Object.fromEntries(entries);
}
