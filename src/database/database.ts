export type SqlValue = string | number | boolean | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app calls. Transactions do not nest. */
export interface Database {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): { changes: number };
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
  getFirstSync<Row>(sql: string, parameters: SqlValue[]): Row | null;
  withTransactionSync(task: () => void): void;
}

/** A record as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Item> = { [Column in keyof Item]: Item[Column] extends boolean ? number : Item[Column] };

/** Inserts `record` or updates the row with its `id`. `table` and the record's keys are never user input. */
export function upsertRow(
  database: Database,
  table: string,
  record: { id: string } & Record<string, SqlValue>,
): void {
  const columns = Object.keys(record);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  database.runSync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(record),
  );
}
