import type { DateRange } from '@/units/period';
import type { LocalDate } from '@/units/time';
import type { Database, SqlValue } from './database';

export const RECORD_PAGE_SIZE = 30;

const MAX_DATE: LocalDate = '9999-12-31';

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

/** The value that each SQL expression must equal. An expression whose value is null is ignored. */
export type RecordFilter = Record<string, SqlValue>;

export function createFilterClause(filter: RecordFilter): { sql: string; parameters: SqlValue[] } {
  const entries = Object.entries(filter).filter(([, value]) => value !== null);
  return {
    sql: entries.map(([expression]) => `(${expression}) = ?`).join(' AND ') || 'TRUE',
    parameters: entries.map(([, value]) => value),
  };
}

/** The names and expressions are never user input. */
interface RecordQuery<Row> {
  /** It needs an index on the filter's expressions followed by `(localDate, timestampColumn, id)`. */
  table: string;
  timestampColumn: keyof Row & string;
  range?: DateRange;
  filter?: RecordFilter;
}

/** Returns the rows after `cursor`, newest first. */
export function getRecordPage<Row extends { id: string; localDate: LocalDate }>(
  database: Database,
  { table, timestampColumn, range, filter = {} }: RecordQuery<Row>,
  cursor: RecordCursor | null,
): RecordPage<Row> {
  const { sql, parameters } = createFilterClause(filter);
  const endKey = cursor ?? [range?.lastDate ?? MAX_DATE, Number.MAX_SAFE_INTEGER, ''];
  const records = database.getAllSync<Row>(
    `SELECT * FROM ${table} WHERE ${sql} ${range ? 'AND localDate >= ?' : ''}
     AND (localDate, ${timestampColumn}, id) < (?, ?, ?)
     ORDER BY localDate DESC, ${timestampColumn} DESC, id DESC LIMIT ?`,
    [...parameters, ...(range ? [range.firstDate] : []), ...endKey, RECORD_PAGE_SIZE],
  );
  const last = records[RECORD_PAGE_SIZE - 1];
  return { records, nextCursor: last ? [last.localDate, Number(last[timestampColumn]), last.id] : null };
}
