import type { DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';
import type { Database } from './database';

export const RECORD_PAGE_SIZE = 30;

/** The sort key of the last record on the previous page. */
export type RecordCursor = [localDate: LocalDate, timestampMs: number, id: string];

export interface RecordPage<Item> {
  records: Item[];
  nextCursor: RecordCursor | null;
}

/** The `infiniteQueryOptions` of an endpoint that returns `RecordPage`s. */
export const RECORD_PAGE_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: RecordPage<unknown>): RecordCursor | null => page.nextCursor,
};

/**
 * Returns the records in `range` after `cursor`, newest first. `table` needs an index on
 * `(localDate, timestampColumn, id)`. Neither name is user input.
 */
export function getRecordPage<Item extends { id: string; localDate: LocalDate }>(
  database: Database,
  { table, timestampColumn }: { table: string; timestampColumn: keyof Item & string },
  range: DateRange,
  cursor: RecordCursor | null,
): RecordPage<Item> {
  const records = database.getAllSync<Item>(
    `SELECT * FROM ${table} WHERE localDate >= ? AND (localDate, ${timestampColumn}, id) < (?, ?, ?)
     ORDER BY localDate DESC, ${timestampColumn} DESC, id DESC LIMIT ?`,
    [range.firstDate, ...(cursor ?? [range.lastDate, Number.MAX_SAFE_INTEGER, '']), RECORD_PAGE_SIZE],
  );
  const last = records[RECORD_PAGE_SIZE - 1];
  return { records, nextCursor: last ? [last.localDate, Number(last[timestampColumn]), last.id] : null };
}
