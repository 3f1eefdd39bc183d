import { z } from 'zod';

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
