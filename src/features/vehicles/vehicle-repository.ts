import { upsertRow, type Database, type SqlRow } from '@/database/database';
import type { Vehicle } from './vehicle';

function convertRow(row: SqlRow<Vehicle>): Vehicle {
  return { ...row, isDefault: row.isDefault === 1, isArchived: row.isArchived === 1 };
}

/** Returns the default vehicle first and archived vehicles last. */
export function listVehicles(database: Database): Vehicle[] {
  return database
    .getAllSync<SqlRow<Vehicle>>(
      'SELECT * FROM vehicles ORDER BY isDefault DESC, isArchived, createdAtMs',
      [],
    )
    .map(convertRow);
}

/** The vehicle that new drives use. `ensureDefaultVehicle` runs at start-up, so one always exists. */
export function getDefaultVehicle(database: Database): Vehicle {
  const row = database.getFirstSync<SqlRow<Vehicle>>('SELECT * FROM vehicles WHERE isDefault', []);
  if (!row) throw new Error('The vehicles table has no default vehicle');
  return convertRow(row);
}

export function ensureDefaultVehicle(
  database: Database,
  fields: Pick<Vehicle, 'id' | 'name' | 'createdAtMs'>,
): void {
  if (database.getFirstSync('SELECT id FROM vehicles WHERE isDefault', [])) return;
  upsertRow(database, 'vehicles', { ...fields, isDefault: true, isArchived: false });
}
