import type { Database, SqlRow } from '@/database/database';

export interface SetupProgress {
  defaultVehicleId: string;
  hasDrives: boolean;
  /** The default vehicle has a reading from which new drives can continue. */
  hasOdometer: boolean;
}

export function getSetupProgress(database: Database): SetupProgress {
  const row = database.getFirstSync<SqlRow<SetupProgress>>(
    `SELECT id AS defaultVehicleId, EXISTS (SELECT 1 FROM drives) AS hasDrives,
       EXISTS (SELECT 1 FROM odometerReadings WHERE vehicleId = vehicles.id)
       OR (SELECT odoStart FROM drives WHERE vehicleId = vehicles.id ORDER BY startAtMs DESC LIMIT 1) IS NOT NULL AS hasOdometer
     FROM vehicles WHERE isDefault`,
    [],
  )!;
  return { ...row, hasDrives: row.hasDrives === 1, hasOdometer: row.hasOdometer === 1 };
}
