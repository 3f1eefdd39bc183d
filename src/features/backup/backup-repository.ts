import { z } from 'zod';
import type { Database, SqlValue } from '@/database/database';
import type { DateRange } from '@/units/period';
import { getColumns, RECORD_SCHEMAS, TABLE_NAMES, type Records, type TableName } from './backup-format';

/** Keeps a statement's parameter count well below SQLite's limit of 32,766. */
const ROWS_PER_INSERT = 200;

function readTable(database: Database, name: TableName): Record<string, SqlValue>[] {
  const booleanColumns = Object.entries(RECORD_SCHEMAS[name].shape).flatMap(([column, schema]) =>
    schema instanceof z.ZodBoolean ? [column] : [],
  );
  const rows = database.getAllSync<Record<string, SqlValue>>(
    `SELECT ${getColumns(name).join(', ')} FROM ${name} ORDER BY rowid`,
    [],
  );
  for (const row of rows) {
    for (const column of booleanColumns) row[column] = row[column] === 1;
  }
  return rows;
}

export function readRecords(database: Database): Records {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, readTable(database, name)])) as Records;
}

/** Call it inside a transaction. */
export function insertRecords(database: Database, records: Records): void {
  for (const name of TABLE_NAMES) {
    const columns = getColumns(name);
    const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
    for (let start = 0; start < records[name].length; start += ROWS_PER_INSERT) {
      const batch: Record<string, SqlValue>[] = records[name].slice(start, start + ROWS_PER_INSERT);
      database.runSync(
        `INSERT INTO ${name} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
        batch.flatMap((record) => columns.map((column) => record[column] ?? null)),
      );
    }
  }
}

/** Empties every table, including those that a backup omits. Call it inside a transaction. */
export function deleteAllRows(database: Database): void {
  const tables = database.getAllSync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC",
    [],
  );
  database.execSync('PRAGMA defer_foreign_keys = ON');
  for (const { name } of tables) database.execSync(`DELETE FROM ${name}`);
}

/** Deleted text stays in free pages and the write-ahead log until both are rewritten. */
export function eraseDeletedRows(database: Database): void {
  // VACUUM needs free storage and can fail, so the log is also emptied before it.
  database.execSync('PRAGMA wal_checkpoint(TRUNCATE); VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

/** The dates of the oldest and newest record, or null if there is none. */
export function getRecordDateRange(database: Database): DateRange | null {
  // Separate subqueries let SQLite read each bound from the end of an index.
  const bounds = ['drives', 'earnings', 'expenses', 'offers']
    .map(
      (name) =>
        `SELECT (SELECT MIN(localDate) FROM ${name}) AS firstDate, (SELECT MAX(localDate) FROM ${name}) AS lastDate`,
    )
    .join(' UNION ALL ');
  return database.getFirstSync<DateRange>(
    `SELECT MIN(firstDate) AS firstDate, MAX(lastDate) AS lastDate FROM (${bounds}) HAVING COUNT(firstDate) > 0`,
    [],
  );
}
