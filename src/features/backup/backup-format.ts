import { z } from 'zod';
import { deductionSettingsSchema } from '@/features/deduction/deduction-slice';
import { driveSchema } from '@/features/drives/drive';
import { earningSchema } from '@/features/earnings/earning';
import { expenseSchema } from '@/features/expenses/expense';
import { offerSchema } from '@/features/offers/offer';
import { offerSettingsSchema } from '@/features/offers/offer-settings-slice';
import { trackingSettingsSchema } from '@/features/tracking/tracking-slice';
import { odometerReadingSchema, vehicleSchema } from '@/features/vehicles/vehicle';
import { preferencesSchema } from '@/store/preferences-slice';

export const BACKUP_FORMAT = 'worthmile-backup';
export const BACKUP_VERSION = 1;

/** About twice a full-time driver's export after five years. */
export const MAX_BACKUP_MEGABYTES = 55;
export const BYTES_PER_MEGABYTE = 1_000_000;

/** The exported tables. Each comes after the tables that it refers to. */
export const RECORD_SCHEMAS = {
  vehicles: vehicleSchema,
  odometerReadings: odometerReadingSchema,
  offers: offerSchema,
  earnings: earningSchema,
  expenses: expenseSchema,
  drives: driveSchema,
};
export type TableName = keyof typeof RECORD_SCHEMAS;
export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

export type Records = { [Name in TableName]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[] };

/** Consent to offer reading is given on each phone, so a backup does not carry it. */
export const backupSettingsSchema = z.object({
  preferences: preferencesSchema,
  offerSettings: offerSettingsSchema.omit({ hasReaderConsent: true }),
  deduction: deductionSettingsSchema,
  tracking: trackingSettingsSchema,
});
export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export interface Backup {
  exportedAtMs: number;
  settings: BackupSettings;
  records: Records;
}

export function getColumns(tableName: TableName): string[] {
  return Object.keys(RECORD_SCHEMAS[tableName].shape);
}

/** Each table names its columns once, which halves the file and the memory that a phone needs for it. */
export function serializeBackup({ exportedAtMs, settings, records }: Backup): string {
  const tables = TABLE_NAMES.map((name) => {
    const columns = getColumns(name);
    const rows = records[name].map((record: Record<string, unknown>) =>
      columns.map((column) => record[column]),
    );
    return [name, { columns, rows }];
  });
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAtMs,
    settings,
    tables: Object.fromEntries(tables),
  });
}
