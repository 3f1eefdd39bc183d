import { useWatch } from 'react-hook-form';
import { useGetOdometerBeforeQuery } from '@/features/vehicles/odometer-api';
import { computeDriveOdometer } from '@/features/vehicles/odometer-chain';
import { createOdometerSchema } from '@/features/vehicles/vehicle-form-schemas';
import { createDistanceSchema } from '@/forms/field-schemas';
import { useFormatter } from '@/hooks/use-formatter';
import type { Drive } from '../drive';
import type { DriveFormControl } from './use-drive-form';

/** The distance and odometer values that saving the form would give. A value is null if it is not known yet. */
export function useCalculatedOdometer(
  control: DriveFormControl,
  drive: Drive,
): Pick<Drive, 'odoStart' | 'odoEnd'> & { distanceMiles: number | null } {
  const formatter = useFormatter();
  const [vehicleId, startAtMs, distanceText, startText, endText] = useWatch({
    control,
    name: ['vehicleId', 'startAtMs', 'distanceMiles', 'odoStart', 'odoEnd'],
  });
  const { currentData: storedBaseMiles = null } = useGetOdometerBeforeQuery({
    vehicleId,
    startAtMs,
    id: drive.id,
  });
  // Until a move to a later time is saved, the values before that time still include this drive's miles.
  const isMovedLater = drive.odoEnd !== null && vehicleId === drive.vehicleId && startAtMs > drive.startAtMs;
  const distanceMiles = createDistanceSchema(formatter).safeParse(distanceText).data ?? null;
  const typedStart = createOdometerSchema(formatter).safeParse(startText).data ?? null;
  const typedEnd = createOdometerSchema(formatter).safeParse(endText).data ?? null;
  const { odoStart, odoEnd } = computeDriveOdometer(
    {
      distanceMiles: distanceMiles ?? 0,
      odoStart: typedStart,
      odoEnd: typedEnd,
      isOdoStartTyped: typedStart !== null,
      isOdoEndTyped: typedEnd !== null,
    },
    isMovedLater ? null : storedBaseMiles,
  );
  return { distanceMiles, odoStart, odoEnd: distanceMiles === null ? null : odoEnd };
}
