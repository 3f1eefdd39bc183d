import type { TFunction } from 'i18next';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/units/time';
import type { Drive } from './drive';
import { formatCoordinates } from './format-coordinates';

export type DriveBadge = 'recording' | 'locating' | 'edited' | Drive['origin'];

/** One end of a drive. */
export interface DriveStop {
  address: string | null;
  coordinates: string | null;
}

function createStop(address: string | null, lat: number | null, lon: number | null): DriveStop {
  return { address, coordinates: lat === null || lon === null ? null : formatCoordinates(lat, lon) };
}

export function getDriveStops(drive: Drive): [start: DriveStop, end: DriveStop] {
  return [
    createStop(drive.startAddress, drive.startLat, drive.startLon),
    createStop(drive.endAddress, drive.endLat, drive.endLon),
  ];
}

export function formatDriveStops(drive: Drive, t: TFunction): [start: string, end: string] {
  const [start, end] = getDriveStops(drive);
  const formatStop = (stop: DriveStop): string => stop.address ?? stop.coordinates ?? t('drives.noAddress');
  return [formatStop(start), drive.status === 'recording' ? t('drives.inProgress') : formatStop(end)];
}

export function getDriveBadge(drive: Drive, hasGeocoder: boolean): DriveBadge {
  if (drive.status === 'recording') return 'recording';
  const hasUnresolvedStop = getDriveStops(drive).some((stop) => stop.coordinates && !stop.address);
  if (hasGeocoder && hasUnresolvedStop) return 'locating';
  return drive.status === 'edited' ? 'edited' : drive.origin;
}

/** An address at known coordinates came from a lookup, unless the driver replaced it. */
export function hasLookedUpAddress(drive: Drive): boolean {
  return getDriveStops(drive).some((stop) => stop.coordinates && stop.address);
}

export function formatDuration(durationMs: number, t: TFunction): string {
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts = [
    hours > 0 && t('units.hours', { hours }),
    (minutes > 0 || hours === 0) && t('units.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}
