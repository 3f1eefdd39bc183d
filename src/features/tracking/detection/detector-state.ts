import type { Drive } from '@/features/drives/drive';
import type { LocationFix } from '@/services/location';
import { createFilterState, type FilterState } from './fix-filter';

/** What a drive is recorded under. A change splits the drive. */
export type Assignment = Pick<Drive, 'category' | 'vehicleId'>;

export interface DetectorSettings {
  /** Null in Off mode. */
  assignment: Assignment | null;
  isAutoTrackingEnabled: boolean;
  startSpeedMps: number;
  stopDelayMs: number;
}

/** A gap too long to bridge. `distanceMiles` is the straight line across it. */
export interface Interruption {
  startAtMs: number;
  endAtMs: number;
  distanceMiles: number;
}

export type DriveEvent =
  | {
      type: 'open';
      assignment: Assignment;
      origin: Drive['origin'];
      startAtMs: number;
      point: LocationFix | null;
    }
  | { type: 'extend'; from: LocationFix | null; to: LocationFix; distanceMiles: number }
  | { type: 'close'; point: LocationFix | null; isSplit: boolean };

/** Movement from one parking position to the next. Splits record it as several drives. */
export interface Journey {
  assignment: Assignment;
  isManual: boolean;
  /** The events that wait for the journey to be confirmed as a drive. Null once it is. */
  bufferedEvents: DriveEvent[] | null;
  /** The cumulative time above the start speed. */
  qualifyingDurationMs: number;
  /** The last point of the route. Null until a manual start has its first fix. */
  lastPoint: LocationFix | null;
  /** The stop delay counts from here. */
  lastActivityAtMs: number;
  isMoving: boolean;
  /** The clock has closed the drive, but a delayed fix can still show that it continued. */
  isTimedOut: boolean;
}

/** Plain JSON, whose size does not grow during a drive. */
export interface DetectorState {
  /** Fixes are ignored: the mode is Off, or auto-tracking is off and no manual drive is open. */
  isPaused: boolean;
  filter: FilterState;
  /** The assignment at the time of the latest sample. */
  assignment: Assignment | null;
  /** Later changes, oldest first, which wait for the fixes from before them. */
  queuedChanges: { atMs: number; assignment: Assignment }[];
  /** The latest sample's fix. While there is no journey, it is the parking position. */
  lastFix: LocationFix | null;
  journey: Journey | null;
}

/** The detector's state, and the output that led to it. */
export interface Detection {
  state: DetectorState;
  events: DriveEvent[];
  interruptions: Interruption[];
}

export function createDetectorState(minTimestampMs = 0): DetectorState {
  return {
    isPaused: false,
    filter: createFilterState(minTimestampMs),
    assignment: null,
    queuedChanges: [],
    lastFix: null,
    journey: null,
  };
}
