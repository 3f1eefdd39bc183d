import { z } from 'zod';
import {
  createDistanceSchema,
  createPastTimestampSchema,
  createTextSchema,
  requireValue,
  type NumberFieldSchema,
} from '@/forms/field-schemas';
import { omitUntouched, skipIfUntouched } from '@/forms/skip-if-untouched';
import type { Formatter } from '@/i18n/formatter';
import type { ReadingChanges } from './odometer-repository';
import type { Vehicle, VehicleDetails } from './vehicle';
import type { NewVehicle } from './vehicle-api';

const MAX_ODOMETER_MILES = 2_000_000;
const MAX_NAME_LENGTH = 40;
const MAX_PLATE_LENGTH = 12;
const MIN_MODEL_YEAR = 1900;

export type VehicleInput = Record<keyof VehicleDetails | 'odometerMiles', string> & { isDefault: boolean };

export interface ReadingInput {
  miles: string;
  recordedAtMs: number;
  note: string;
}

/** An odometer value in the display unit, to miles. An empty field is null. */
export function createOdometerSchema(formatter: Formatter): NumberFieldSchema {
  return createDistanceSchema(formatter, MAX_ODOMETER_MILES);
}

export function formatOdometerInput(miles: number | null, { formatInput, unitsPerMile }: Formatter): string {
  return formatInput(miles && miles * unitsPerMile, [0, 1]);
}

export function createVehicleNameSchema(formatter: Formatter): z.ZodType<string, string> {
  return createTextSchema(formatter, MAX_NAME_LENGTH).pipe(
    z.string({ error: formatter.t('vehicles.form.nameRequired') }),
  );
}

function createModelYearSchema({ t }: Formatter): NumberFieldSchema {
  // A model year goes on sale during the year before it.
  const maxYear = new Date().getFullYear() + 1;
  return z
    .string()
    .trim()
    .refine(
      (text) =>
        text === '' || (/^\d{4}$/.test(text) && Number(text) >= MIN_MODEL_YEAR && Number(text) <= maxYear),
      t('vehicles.form.yearRange', { minYear: MIN_MODEL_YEAR, maxYear }),
    )
    .transform((text) => (text === '' ? null : Number(text)));
}

export function formatVehicleInput(vehicle: Vehicle | null): VehicleInput {
  return {
    name: vehicle?.name ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: String(vehicle?.year ?? ''),
    plate: vehicle?.plate ?? '',
    odometerMiles: '',
    isDefault: false,
  };
}

export function createVehicleFormSchema(formatter: Formatter): z.ZodType<NewVehicle, VehicleInput> {
  return z.object({
    name: createVehicleNameSchema(formatter),
    make: createTextSchema(formatter, MAX_NAME_LENGTH),
    model: createTextSchema(formatter, MAX_NAME_LENGTH),
    year: createModelYearSchema(formatter),
    plate: createTextSchema(formatter, MAX_PLATE_LENGTH),
    odometerMiles: createOdometerSchema(formatter),
    isDefault: z.boolean(),
  });
}

/** Outputs only the fields that differ from `initial`. */
export function createReadingFormSchema(
  formatter: Formatter,
  initial: ReadingInput,
): z.ZodType<ReadingChanges, ReadingInput> {
  const miles = requireValue(createOdometerSchema(formatter), formatter.t('vehicles.reading.required'));
  return z
    .object({
      miles: initial.miles === '' ? miles : skipIfUntouched(miles, initial.miles),
      recordedAtMs: skipIfUntouched(createPastTimestampSchema(formatter), initial.recordedAtMs),
      note: skipIfUntouched(createTextSchema(formatter), initial.note),
    })
    .transform(omitUntouched);
}
