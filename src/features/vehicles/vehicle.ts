import { z } from 'zod';
import { getLocalDate } from '@/units/time';

export const vehicleSchema = z.object({
  id: z.string(),
  name: z.string(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  year: z.int().nullable(),
  plate: z.string().nullable(),
  isDefault: z.boolean(),
  isArchived: z.boolean(),
  createdAtMs: z.int(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** A reading that the driver entered. The readings at a drive's start and end are stored on the drive. */
export const odometerReadingSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  localDate: z.iso.date(),
  recordedAtMs: z.int(),
  miles: z.number().nonnegative(),
  note: z.string().nullable(),
});
export type OdometerReading = z.infer<typeof odometerReadingSchema>;

export function createBlankReading(id: string, vehicleId: string, nowMs: number): OdometerReading {
  return { id, vehicleId, localDate: getLocalDate(nowMs), recordedAtMs: nowMs, miles: 0, note: null };
}

/** The fields that describe a vehicle. */
export type VehicleDetails = Pick<Vehicle, 'name' | 'make' | 'model' | 'year' | 'plate'>;

/** As in "2019 Toyota Prius · 7ABC123". Empty if the vehicle has only a name. */
export function formatVehicleDescription({ year, make, model, plate }: Vehicle): string {
  return [[year, make, model].filter(Boolean).join(' '), plate].filter(Boolean).join(' · ');
}

/** Options for a picker. A repeated name gets a number, as in "Prius (2)", so that every label is distinct. */
export function createVehicleOptions(vehicles: Vehicle[]): { value: string; label: string }[] {
  return vehicles.map(({ id, name, createdAtMs }) => {
    const olderCount = vehicles.filter(
      (other) => other.name === name && other.createdAtMs < createdAtMs,
    ).length;
    return { value: id, label: olderCount === 0 ? name : `${name} (${olderCount + 1})` };
  });
}
