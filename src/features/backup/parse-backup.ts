import { z } from 'zod';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSettingsSchema,
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type Backup,
  type Records,
  type TableName,
} from './backup-format';

export type BackupProblem =
  | { cause: 'oversized' | 'unreadable' | 'foreign' | 'truncated' | 'newerVersion' }
  /** `path` names the first invalid value, as in `drives.12.distanceMiles`. */
  | { cause: 'damaged'; path: string };

/** A later time has no four-digit year. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 30);
/** Far above any amount or distance that the app stores, and low enough that no total overflows. */
const MAX_QUANTITY = 1e12;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const tableSchema = z
  .object({ columns: z.array(z.string()), rows: z.array(z.custom<unknown[]>(Array.isArray)) })
  .transform(({ columns, rows }) =>
    rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
  );

function createTableSchema<Schema extends z.ZodType<object, Record<string, unknown>>>(
  recordSchema: Schema,
): z.ZodType<z.infer<Schema>[]> {
  return tableSchema.pipe(z.array(recordSchema) as z.ZodType<z.infer<Schema>[], Record<string, unknown>[]>);
}

const backupSchema = z.object({
  exportedAtMs: z.int().nonnegative(),
  settings: backupSettingsSchema,
  tables: z.object({
    vehicles: createTableSchema(RECORD_SCHEMAS.vehicles),
    odometerReadings: createTableSchema(RECORD_SCHEMAS.odometerReadings),
    offers: createTableSchema(RECORD_SCHEMAS.offers),
    earnings: createTableSchema(RECORD_SCHEMAS.earnings),
    expenses: createTableSchema(RECORD_SCHEMAS.expenses),
    drives: createTableSchema(RECORD_SCHEMAS.drives),
  }),
});

const REFERENCES: { table: TableName; column: string; target: TableName }[] = [
  { table: 'odometerReadings', column: 'vehicleId', target: 'vehicles' },
  { table: 'earnings', column: 'offerId', target: 'offers' },
  { table: 'expenses', column: 'vehicleId', target: 'vehicles' },
  { table: 'drives', column: 'vehicleId', target: 'vehicles' },
  { table: 'drives', column: 'earningId', target: 'earnings' },
];

/** Returns the path of the first number under `node` that is too large to add up or to show as a date, or null. */
function findOversizedNumber(node: object): string | null {
  for (const [key, value] of Object.entries(node)) {
    if (typeof value === 'number') {
      if (Math.abs(value) > (key.endsWith('AtMs') ? MAX_TIMESTAMP_MS : MAX_QUANTITY)) return key;
    } else if (typeof value === 'object' && value !== null) {
      const path = findOversizedNumber(value);
      if (path !== null) return `${key}.${path}`;
    }
  }
  return null;
}

/** Returns the path of the first value that contradicts another record, or null. */
function findInconsistency(records: Records): string | null {
  const idsByTable = new Map(
    TABLE_NAMES.map((name) => [name, new Set<unknown>(records[name].map(({ id }) => id))]),
  );
  const tableWithDuplicate = TABLE_NAMES.find((name) => idsByTable.get(name)?.size !== records[name].length);
  if (tableWithDuplicate) return `${tableWithDuplicate}.id`;

  for (const { table, column, target } of REFERENCES) {
    const index = records[table].findIndex(
      (record: Record<string, unknown>) =>
        record[column] !== null && !idsByTable.get(target)?.has(record[column]),
    );
    if (index >= 0) return `${table}.${index}.${column}`;
  }
  const offerIds = records.earnings.flatMap(({ offerId }) => offerId ?? []);
  if (new Set(offerIds).size !== offerIds.length) return 'earnings.offerId';
  if (records.drives.some(({ status }) => status === 'recording')) return 'drives.status';
  const defaultVehicles = records.vehicles.filter(({ isDefault }) => isDefault);
  return defaultVehicles.length === 1 && !defaultVehicles[0]?.isArchived ? null : 'vehicles.isDefault';
}

/** Validates a whole backup file. It touches no stored data. */
export function parseBackup(text: string): Backup | BackupProblem {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that some editors add.
    json = JSON.parse(text.trim());
  } catch {
    return { cause: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { cause: 'foreign' };
  if (header.data.version > BACKUP_VERSION) return { cause: 'newerVersion' };

  const result = backupSchema.safeParse(json);
  if (!result.success) {
    return {
      cause: 'damaged',
      path: (result.error.issues[0]?.path ?? []).join('.').replace(/^tables\./, ''),
    };
  }
  const { exportedAtMs, settings, tables: records } = result.data;
  const path = findOversizedNumber({ exportedAtMs, settings, ...records }) ?? findInconsistency(records);
  return path === null ? { exportedAtMs, settings, records } : { cause: 'damaged', path };
}
