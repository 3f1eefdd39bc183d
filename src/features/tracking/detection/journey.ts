// These functions update `detection` in place. `detectDrives` passes them a draft.
import type { LocationFix } from '@/services/location';
import { MS_PER_HOUR } from '@/units/time';
import type { Assignment, Detection, DriveEvent, Journey } from './detector-state';
import { getDistanceM, METERS_PER_MILE } from './geometry';

const MANUAL_STOP_DELAY_MS = 2 * MS_PER_HOUR;

function emitEvent(detection: Detection, journey: Journey, event: DriveEvent): void {
  (journey.bufferedEvents ?? detection.events).push(event);
}

function emitOpenEvent(detection: Detection, journey: Journey): void {
  emitEvent(detection, journey, {
    type: 'open',
    assignment: journey.assignment,
    origin: journey.isManual ? 'manual' : 'auto',
    startAtMs: journey.lastActivityAtMs,
    point: journey.lastPoint,
  });
}

/** A manual journey is a drive at once. Any other waits for `confirmJourney`. */
export function openJourney(
  detection: Detection,
  fields: Pick<Journey, 'assignment' | 'isManual' | 'lastActivityAtMs'>,
): Journey {
  const journey: Journey = {
    ...fields,
    bufferedEvents: fields.isManual ? null : [],
    qualifyingDurationMs: 0,
    lastPoint: null,
    isMoving: false,
    isTimedOut: false,
  };
  detection.state.journey = journey;
  emitOpenEvent(detection, journey);
  return journey;
}

export function confirmJourney(detection: Detection, journey: Journey): void {
  const origin = journey.isManual ? 'manual' : 'auto';
  for (const event of journey.bufferedEvents ?? []) {
    detection.events.push(event.type === 'open' ? { ...event, origin } : event);
  }
  journey.bufferedEvents = null;
}

export function extendJourney(detection: Detection, journey: Journey, to: LocationFix): void {
  const from = journey.lastPoint;
  const distanceMiles = from ? getDistanceM(from, to) / METERS_PER_MILE : 0;
  emitEvent(detection, journey, { type: 'extend', from, to, distanceMiles });
  journey.lastPoint = to;
  journey.lastActivityAtMs = to.timestampMs;
  journey.isTimedOut = false;
}

export function splitJourney(detection: Detection, journey: Journey, assignment: Assignment): void {
  emitEvent(detection, journey, { type: 'close', point: journey.lastPoint, isSplit: true });
  journey.assignment = assignment;
  emitOpenEvent(detection, journey);
}

/** Closes the drive at its last point, and keeps the journey in case a delayed fix continues it. */
export function timeOutJourney(detection: Detection, journey: Journey): void {
  if (journey.isTimedOut || journey.bufferedEvents) return;
  detection.events.push({ type: 'close', point: journey.lastPoint, isSplit: false });
  journey.isTimedOut = true;
}

/** Closes the drive at its last point. An unconfirmed journey is discarded. */
export function endJourney(detection: Detection): void {
  if (detection.state.journey) timeOutJourney(detection, detection.state.journey);
  detection.state.journey = null;
}

export function hasStopDelayElapsed(journey: Journey, timestampMs: number, stopDelayMs: number): boolean {
  return timestampMs - journey.lastActivityAtMs >= (journey.isManual ? MANUAL_STOP_DELAY_MS : stopDelayMs);
}

export function isManualDriveOpen(journey: Journey | null): boolean {
  return journey !== null && journey.isManual && !journey.isTimedOut;
}
