import { z } from 'zod';
import { getLocalDate } from '@/units/time';

export const WORK_CATEGORIES = ['pickup', 'trip', 'otherBusiness'] as const;
export type WorkCategory = (typeof WORK_CATEGORIES)[number];

export const DRIVE_CATEGORIES = [...WORK_CATEGORIES, 'personal'] as const;
export type DriveCategory = (typeof DRIVE_CATEGORIES)[number];

export type DriveMode = 'work' | 'personal';

export const driveSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  category: z.enum(DRIVE_CATEGORIES),
  /** The date on which the drive started. */
  localDate: z.iso.date(),
  startAtMs: z.int(),
  endAtMs: z.int().nullable(),
  status: z.enum(['recording', 'finished', 'edited']),
  origin: z.enum(['auto', 'manual']),
  distanceMiles: z.number().nonnegative(),
  startLat: z.number().nullable(),
  startLon: z.number().nullable(),
  endLat: z.number().nullable(),
  endLon: z.number().nullable(),
  startAddress: z.string().nullable(),
  endAddress: z.string().nullable(),
  odoStart: z.number().nonnegative().nullable(),
  odoEnd: z.number().nonnegative().nullable(),
  /** A typed odometer value is never recalculated. */
  isOdoStartTyped: z.boolean(),
  isOdoEndTyped: z.boolean(),
  note: z.string().nullable(),
  earningId: z.string().nullable(),
});
export type Drive = z.infer<typeof driveSchema>;

export interface TrackPoint {
  driveId: string;
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
}

/** The mode is derived rather than stored, so it cannot contradict the category. */
export function getDriveMode(category: DriveCategory): DriveMode {
  return category === 'personal' ? 'personal' : 'work';
}

/** The starting point of a manual drive. */
export function createBlankDrive(id: string, vehicleId: string, nowMs: number): Drive {
  return {
    id,
    vehicleId,
    category: 'otherBusiness',
    localDate: getLocalDate(nowMs),
    startAtMs: nowMs,
    endAtMs: nowMs,
    status: 'finished',
    origin: 'manual',
    distanceMiles: 0,
    startLat: null,
    startLon: null,
    endLat: null,
    endLon: null,
    startAddress: null,
    endAddress: null,
    odoStart: null,
    odoEnd: null,
    isOdoStartTyped: false,
    isOdoEndTyped: false,
    note: null,
    earningId: null,
  };
}

/** Zero while the drive is recording. */
export function getDriveDurationMs({ startAtMs, endAtMs }: Drive): number {
  return (endAtMs ?? startAtMs) - startAtMs;
}
