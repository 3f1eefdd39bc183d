import { upsertRow, type Database, type SqlRow } from '@/database/database';
import type { Vehicle, VehicleDetails } from './vehicle';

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

export function getVehicle(database: Database, id: string): Vehicle | null {
  const row = database.getFirstSync<SqlRow<Vehicle>>('SELECT * FROM vehicles WHERE id = ?', [id]);
  return row && convertRow(row);
}

function requireVehicle(database: Database, id: string): Vehicle {
  const vehicle = getVehicle(database, id);
  if (!vehicle) throw new RangeError(`Vehicle ${id} does not exist`);
  return vehicle;
}

export function addVehicle(database: Database, id: string, details: VehicleDetails, nowMs: number): void {
  upsertRow(database, 'vehicles', {
    id,
    ...details,
    isDefault: false,
    isArchived: false,
    createdAtMs: nowMs,
  });
}

/** Only `removeVehicle` archives, because it also keeps a default vehicle. */
export type VehicleChanges = Partial<VehicleDetails & { isArchived: false }>;

export function updateVehicle(database: Database, id: string, changes: VehicleChanges): void {
  upsertRow(database, 'vehicles', { ...requireVehicle(database, id), ...changes });
}

/** Call it inside a transaction. */
export function setDefaultVehicle(database: Database, id: string): void {
  const vehicle = requireVehicle(database, id);
  database.runSync('UPDATE vehicles SET isDefault = FALSE WHERE isDefault', []);
  upsertRow(database, 'vehicles', { ...vehicle, isDefault: true, isArchived: false });
}

/** What removing a vehicle would do. */
export type VehicleRemoval =
  | { action: 'delete' | 'archive'; nextDefault: Vehicle | null }
  | { action: 'none'; reason: 'recording' | 'onlyVehicle' | 'archived' };

export function planVehicleRemoval(database: Database, vehicle: Vehicle): VehicleRemoval {
  const hasRow = (source: string): boolean =>
    database.getFirstSync(`SELECT 1 FROM ${source}`, [vehicle.id]) !== null;
  if (hasRow("drives WHERE vehicleId = ? AND status = 'recording'"))
    return { action: 'none', reason: 'recording' };

  const otherVehicle = listVehicles(database).find(({ id, isArchived }) => id !== vehicle.id && !isArchived);
  if (!otherVehicle) return { action: 'none', reason: 'onlyVehicle' };

  const hasRecords = ['drives', 'expenses', 'odometerReadings'].some((table) =>
    hasRow(`${table} WHERE vehicleId = ?`),
  );
  if (hasRecords && vehicle.isArchived) return { action: 'none', reason: 'archived' };
  return { action: hasRecords ? 'archive' : 'delete', nextDefault: vehicle.isDefault ? otherVehicle : null };
}

/** Deletes a vehicle, or archives it if it has records. Call it inside a transaction. */
export function removeVehicle(database: Database, id: string): void {
  const removal = planVehicleRemoval(database, requireVehicle(database, id));
  if (removal.action === 'none') throw new RangeError(`Vehicle ${id} cannot be removed: ${removal.reason}`);
  if (removal.nextDefault) setDefaultVehicle(database, removal.nextDefault.id);
  database.runSync(
    removal.action === 'archive'
      ? 'UPDATE vehicles SET isArchived = TRUE WHERE id = ?'
      : 'DELETE FROM vehicles WHERE id = ?',
    [id],
  );
}
