import { z } from 'zod';
import { createOdometerSchema, formatOdometerInput } from '@/features/vehicles/vehicle-form-schemas';
import {
  createDistanceSchema,
  createPastTimestampSchema,
  createTextSchema,
  requireValue,
} from '@/forms/field-schemas';
import { omitUntouched, skipIfUntouched } from '@/forms/skip-if-untouched';
import type { Formatter } from '@/i18n/formatter';
import { DRIVE_CATEGORIES, type Drive, type DriveCategory } from './drive';
import { applyDriveChanges, type DriveChanges } from './edit-drive';
import { hasMilesOnBothSides, isTimeInsideDrive } from './split-drive';

const MAX_ADDRESS_LENGTH = 200;

export interface DriveInput {
  distanceMiles: string;
  category: DriveCategory;
  vehicleId: string;
  startAtMs: number;
  endAtMs: number;
  startAddress: string;
  endAddress: string;
  /** The odometer fields hold only typed values. An empty one is calculated. */
  odoStart: string;
  odoEnd: string;
  note: string;
}

export function formatDriveInput(drive: Drive, formatter: Formatter): DriveInput {
  const { formatInput, unitsPerMile } = formatter;
  return {
    distanceMiles: drive.distanceMiles > 0 ? formatInput(drive.distanceMiles * unitsPerMile, [0, 2]) : '',
    category: drive.category,
    vehicleId: drive.vehicleId,
    startAtMs: drive.startAtMs,
    endAtMs: drive.endAtMs ?? drive.startAtMs,
    startAddress: drive.startAddress ?? '',
    endAddress: drive.endAddress ?? '',
    odoStart: formatOdometerInput(drive.isOdoStartTyped ? drive.odoStart : null, formatter),
    odoEnd: formatOdometerInput(drive.isOdoEndTyped ? drive.odoEnd : null, formatter),
    note: drive.note ?? '',
  };
}

function hasEndBeforeStart({ startAtMs, endAtMs }: Drive): boolean {
  return endAtMs !== null && endAtMs < startAtMs;
}

function hasReversedOdometer({ isOdoStartTyped, isOdoEndTyped, odoStart, odoEnd }: Drive): boolean {
  return isOdoStartTyped && isOdoEndTyped && odoStart !== null && odoEnd !== null && odoEnd < odoStart;
}

/** Outputs only the fields that differ from `drive`'s. */
export function createDriveFormSchema(
  formatter: Formatter,
  drive: Drive,
): z.ZodType<DriveChanges, DriveInput> {
  const { t } = formatter;
  const initial = formatDriveInput(drive, formatter);
  const distance = requireValue(createDistanceSchema(formatter), t('drives.form.distanceRequired')).refine(
    (miles) => miles > 0,
    t('drives.form.distanceRequired'),
  );
  return z
    .object({
      distanceMiles:
        initial.distanceMiles === '' ? distance : skipIfUntouched(distance, initial.distanceMiles),
      category: skipIfUntouched(z.enum(DRIVE_CATEGORIES), initial.category),
      vehicleId: skipIfUntouched(z.string(), initial.vehicleId),
      startAtMs: skipIfUntouched(createPastTimestampSchema(formatter), initial.startAtMs),
      endAtMs: skipIfUntouched(createPastTimestampSchema(formatter), initial.endAtMs),
      startAddress: skipIfUntouched(createTextSchema(formatter, MAX_ADDRESS_LENGTH), initial.startAddress),
      endAddress: skipIfUntouched(createTextSchema(formatter, MAX_ADDRESS_LENGTH), initial.endAddress),
      odoStart: skipIfUntouched(createOdometerSchema(formatter), initial.odoStart),
      odoEnd: skipIfUntouched(createOdometerSchema(formatter), initial.odoEnd),
      note: skipIfUntouched(createTextSchema(formatter), initial.note),
    })
    .transform(omitUntouched)
    .refine((changes) => !hasEndBeforeStart(applyDriveChanges(drive, changes)), {
      path: ['endAtMs'],
      error: t('drives.form.endBeforeStart'),
    })
    .refine((changes) => !hasReversedOdometer(applyDriveChanges(drive, changes)), {
      path: ['odoEnd'],
      error: t('drives.form.odometerReversed'),
    });
}

export interface SplitInput {
  splitAtMs: number;
  firstMiles: string;
  firstCategory: DriveCategory;
  secondCategory: DriveCategory;
}

export type SplitValues = Omit<SplitInput, 'firstMiles'> & { firstMiles: number | null };

/** `firstMiles` is required only if the drive has no route to measure it on. */
export function createSplitFormSchema(
  formatter: Formatter,
  drive: Drive,
  hasRoute: boolean,
): z.ZodType<SplitValues, SplitInput> {
  const { t, formatDistance, formatTime } = formatter;
  const timeRange = { start: formatTime(drive.startAtMs), end: formatTime(drive.endAtMs ?? drive.startAtMs) };
  return z.object({
    splitAtMs: z
      .number()
      .refine((timestampMs) => isTimeInsideDrive(drive, timestampMs), t('drives.split.timeRange', timeRange)),
    firstMiles: createDistanceSchema(formatter).refine(
      (miles) => hasRoute || hasMilesOnBothSides(drive, miles ?? 0),
      t('drives.split.distanceRange', { total: formatDistance(drive.distanceMiles, [1, 2]) }),
    ),
    firstCategory: z.enum(DRIVE_CATEGORIES),
    secondCategory: z.enum(DRIVE_CATEGORIES),
  });
}
