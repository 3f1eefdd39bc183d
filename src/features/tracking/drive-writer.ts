import { createBlankDrive, type Drive } from '@/features/drives/drive';
import { deleteDrive, getDrive, saveDrive } from '@/features/drives/drive-repository';
import { getLastReadingTimeMs } from '@/features/vehicles/odometer-repository';
import { getDefaultVehicle, getVehicle } from '@/features/vehicles/vehicle-repository';
import type { LocationFix } from '@/services/location';
import type { Services } from '@/services/services';
import { getLocalDate } from '@/units/time';
import type { DriveEvent } from './detection/detector-state';
import { insertTrackPoint, type CurrentDrive } from './tracking-repository';

export const MIN_DRIVE_MILES = 0.1;

type EventOf<Type> = Extract<DriveEvent, { type: Type }>;

/** Applies one batch's events to the drives and their points. Use it inside a transaction. */
export class DriveWriter {
  /** A whole drive was deleted for being under the minimum distance. */
  hasDroppedDrive = false;
  /** The current drive with this batch's changes, so that a batch saves it once. */
  private unsavedDrive: Drive | null = null;
  private isNextDriveSplitPart = false;
  private readonly lastReadingTimesMs = new Map<string, number>();

  constructor(
    private readonly services: Pick<Services, 'database' | 'createId'>,
    public currentDrive: CurrentDrive | null,
  ) {}

  writeEvents(events: readonly DriveEvent[]): void {
    for (const event of events) {
      if (event.type === 'open') this.openDrive(event);
      else if (event.type === 'extend') this.extendDrive(event);
      else this.closeDrive(event);
    }
    if (this.unsavedDrive) saveDrive(this.services.database, this.unsavedDrive);
    this.unsavedDrive = null;
  }

  private loadDrive(): Drive | null {
    return this.unsavedDrive ?? (this.currentDrive && getDrive(this.services.database, this.currentDrive.id));
  }

  private openDrive({ assignment, origin, startAtMs, point }: Omit<EventOf<'open'>, 'type'>): Drive {
    const { database, createId } = this.services;
    // A vehicle with no records can be deleted while its first drive is still unconfirmed.
    const vehicle = getVehicle(database, assignment.vehicleId) ?? getDefaultVehicle(database);
    const drive: Drive = {
      ...createBlankDrive(createId(), vehicle.id, startAtMs),
      category: assignment.category,
      endAtMs: null,
      status: 'recording',
      origin,
      startLat: point?.lat ?? null,
      startLon: point?.lon ?? null,
    };
    saveDrive(database, drive);
    if (point) insertTrackPoint(database, drive.id, point);
    this.currentDrive = { id: drive.id, assignment, origin, isSplitPart: this.isNextDriveSplitPart };
    this.isNextDriveSplitPart = false;
    return drive;
  }

  /** Reopens a drive that timed out. If the driver has since edited or deleted it, a new one continues. */
  private getRecordingDrive({ from, to }: EventOf<'extend'>): Drive {
    const drive = this.loadDrive();
    if (drive?.status === 'recording') return drive;
    if (drive?.status === 'finished') {
      return { ...drive, status: 'recording', endAtMs: null, endLat: null, endLon: null, endAddress: null };
    }
    if (!this.currentDrive) throw new Error(`The point at ${to.timestampMs} precedes its drive's open event`);
    return this.openDrive({ ...this.currentDrive, startAtMs: (from ?? to).timestampMs, point: from });
  }

  /** Queries once per vehicle, since no reading changes during the transaction. -Infinity if there is none. */
  private loadLastReadingTimeMs(vehicleId: string): number {
    const timeMs =
      this.lastReadingTimesMs.get(vehicleId) ??
      getLastReadingTimeMs(this.services.database, vehicleId) ??
      -Infinity;
    this.lastReadingTimesMs.set(vehicleId, timeMs);
    return timeMs;
  }

  /** The odometer log orders a drive by its start, so the miles after a reading need a drive of their own. */
  private splitAtReading(drive: Drive, { from, to }: EventOf<'extend'>): Drive {
    const readingAtMs = this.loadLastReadingTimeMs(drive.vehicleId);
    if (!from || readingAtMs <= drive.startAtMs || readingAtMs >= to.timestampMs) return drive;
    this.unsavedDrive = drive;
    this.closeDrive({ point: from, isSplit: true });
    return this.openDrive({
      ...this.currentDrive!,
      startAtMs: Math.max(readingAtMs, from.timestampMs),
      point: from,
    });
  }

  private extendDrive(event: EventOf<'extend'>): void {
    const drive = this.splitAtReading(this.getRecordingDrive(event), event);
    const start = drive.startLat === null && getStartFields(drive, event.to);
    insertTrackPoint(this.services.database, drive.id, event.to);
    this.unsavedDrive = { ...drive, ...start, distanceMiles: drive.distanceMiles + event.distanceMiles };
  }

  private closeDrive({ point, isSplit }: Omit<EventOf<'close'>, 'type'>): void {
    const { database } = this.services;
    const drive = this.loadDrive();
    this.unsavedDrive = null;
    if (drive?.status !== 'recording') return;

    const hasEarlierPart = this.currentDrive?.isSplitPart ?? false;
    const isKept =
      isSplit || hasEarlierPart ? drive.distanceMiles > 0 : drive.distanceMiles >= MIN_DRIVE_MILES;
    if (isKept) saveDrive(database, finishDrive(drive, point));
    else deleteDrive(database, drive.id);
    this.isNextDriveSplitPart = isSplit && (isKept || hasEarlierPart);
    this.hasDroppedDrive ||= !isKept && !isSplit && !hasEarlierPart;
  }
}

/** A manual drive's first point can be slightly older than the tap that started it. */
function getStartFields(drive: Drive, point: LocationFix): Partial<Drive> {
  const startAtMs = Math.min(drive.startAtMs, point.timestampMs);
  return { startAtMs, localDate: getLocalDate(startAtMs), startLat: point.lat, startLon: point.lon };
}

function finishDrive(drive: Drive, endPoint: LocationFix | null): Drive {
  return {
    ...drive,
    status: 'finished',
    endAtMs: Math.max(drive.startAtMs, endPoint?.timestampMs ?? 0),
    endLat: endPoint?.lat ?? null,
    endLon: endPoint?.lon ?? null,
  };
}
