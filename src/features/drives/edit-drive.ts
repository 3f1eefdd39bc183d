import type { Database } from '@/database/database';
import { findOdometerDecrease, type LowerReading } from '@/features/vehicles/lower-reading';
import { getLocalDate } from '@/units/time';
import type { Drive } from './drive';
import { getDrive, saveDrive } from './drive-repository';

/** The fields that the driver changed. A null odometer value goes back to being calculated. */
export type DriveChanges = Partial<
  Pick<
    Drive,
    | 'distanceMiles'
    | 'category'
    | 'vehicleId'
    | 'startAtMs'
    | 'endAtMs'
    | 'startAddress'
    | 'endAddress'
    | 'odoStart'
    | 'odoEnd'
    | 'note'
  >
>;

export function applyDriveChanges(drive: Drive, changes: DriveChanges): Drive {
  return {
    ...drive,
    ...changes,
    localDate: changes.startAtMs === undefined ? drive.localDate : getLocalDate(changes.startAtMs),
    isOdoStartTyped: changes.odoStart === undefined ? drive.isOdoStartTyped : changes.odoStart !== null,
    isOdoEndTyped: changes.odoEnd === undefined ? drive.isOdoEndTyped : changes.odoEnd !== null,
  };
}

/** Only the tracker writes a drive that is recording. */
export function assertDriveIsFinished(drive: Drive | null): void {
  if (drive?.status === 'recording') throw new RangeError(`Drive ${drive.id} is still recording`);
}

export function requireFinishedDrive(database: Database, id: string): Drive {
  const drive = getDrive(database, id);
  if (!drive) throw new RangeError(`Drive ${id} does not exist`);
  assertDriveIsFinished(drive);
  return drive;
}

function getFirstTypedOdometer(drive: Drive): number | null {
  if (drive.isOdoStartTyped) return drive.odoStart;
  return drive.isOdoEndTyped ? drive.odoEnd : null;
}

/**
 * Applies `changes` to the stored version of `drive`, which may have gained an address since it was read, or
 * stores it if it is new. Reports if they put a typed value below the one before. Call it inside a transaction.
 */
export function saveDriveChanges(
  database: Database,
  drive: Drive,
  changes: DriveChanges,
): LowerReading | null {
  const stored = getDrive(database, drive.id);
  assertDriveIsFinished(stored);
  if (stored && Object.keys(changes).length === 0) return null;

  const changed = applyDriveChanges(stored ? { ...stored, status: 'edited' } : drive, changes);
  saveDrive(database, changed);

  const typedMiles = getFirstTypedOdometer(changed);
  const isSameReading =
    stored?.vehicleId === changed.vehicleId &&
    stored.startAtMs === changed.startAtMs &&
    getFirstTypedOdometer(stored) === typedMiles;
  return typedMiles === null || isSameReading
    ? null
    : findOdometerDecrease(database, changed, changed.id, typedMiles);
}

/** A link says nothing about the drive itself, so its status stays. Call it inside a transaction. */
export function linkEarning(database: Database, driveId: string, earningId: string | null): void {
  saveDrive(database, { ...requireFinishedDrive(database, driveId), earningId });
}
