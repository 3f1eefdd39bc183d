import type { LocationFix } from '@/services/location';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/units/time';
import type { Assignment, Detection, DetectorSettings, Journey } from './detector-state';
import { flushFilter, isJump, type Sample } from './fix-filter';
import { getDistanceM, getMinimumSpeedMps, METERS_PER_MILE, MIN_MOVING_SPEED_MPS } from './geometry';
import {
  confirmJourney,
  endJourney,
  extendJourney,
  hasStopDelayElapsed,
  isManualDriveOpen,
  openJourney,
} from './journey';

const MIN_QUALIFYING_DURATION_MS = 60 * MS_PER_SECOND;

/** A longer interval between two samples is a gap, which a sample's own speed does not describe. */
export const MAX_STEP_DURATION_MS = 20 * MS_PER_SECOND;
const MAX_BRIDGED_DURATION_MS = 30 * MS_PER_MINUTE;
const MAX_BRIDGED_DISTANCE_M = METERS_PER_MILE;
/** A shorter distance across a slow gap may be the walk from the car. */
const MIN_ARRIVAL_DISTANCE_M = METERS_PER_MILE / 4;

/** The interval from the previous sample to the current one. */
interface Step {
  from: LocationFix;
  durationMs: number;
  speedMps: number;
  /** It is a gap across which the device kept moving, as in a tunnel. */
  isMovingGap: boolean;
}

function createStep(from: LocationFix, sample: Sample): Step {
  const durationMs = sample.fix.timestampMs - from.timestampMs;
  const isGap = durationMs > MAX_STEP_DURATION_MS;
  const speedMps = isGap ? getMinimumSpeedMps(from, sample.fix) : sample.speedMps;
  return { from, durationMs, speedMps, isMovingGap: isGap && speedMps >= MIN_MOVING_SPEED_MPS };
}

/** Forgets the previous position if the jump from it cannot be real, so that the jump adds no distance. */
function discardJumpOrigin({ state }: Detection, sample: Sample): void {
  if (!sample.isAfterJump) return;
  const { journey } = state;
  if (journey?.lastPoint && !isJump(journey.lastPoint, sample.fix)) return;
  state.lastFix = null;
  if (journey) journey.lastPoint = null;
}

/** False if the gap before `sample` is too long, or if nothing shows that a car covered it. */
function canBridgeGap(from: LocationFix, sample: Sample, journey: Journey | null): boolean {
  const { durationMs, isMovingGap } = createStep(from, sample);
  if (durationMs > MAX_BRIDGED_DURATION_MS) return false;
  const isDriveUnderway = isManualDriveOpen(journey) || journey?.isMoving === true;
  return isDriveUnderway || isMovingGap || sample.speedMps >= MIN_MOVING_SPEED_MPS;
}

/** Ends the drive before a gap of over a mile that cannot be bridged. A manual drive continues as a new one. */
function reportInterruption(detection: Detection, sample: Sample): void {
  const { lastFix, journey } = detection.state;
  if (!lastFix) return;
  const { fix } = sample;
  const distanceM = getDistanceM(lastFix, fix);
  if (distanceM <= MAX_BRIDGED_DISTANCE_M || canBridgeGap(lastFix, sample, journey)) return;

  detection.interruptions.push({
    startAtMs: lastFix.timestampMs,
    endAtMs: fix.timestampMs,
    distanceMiles: distanceM / METERS_PER_MILE,
  });
  const shouldContinue = journey && isManualDriveOpen(journey);
  detection.state.lastFix = null;
  endJourney(detection);
  if (shouldContinue) {
    openJourney(detection, {
      assignment: journey.assignment,
      isManual: true,
      lastActivityAtMs: fix.timestampMs,
    });
  }
}

/** If fixes stopped while the car moved and resume where it parked, extends the route to that position. */
function recordArrival(detection: Detection, { from, durationMs }: Step, fix: LocationFix): void {
  const { journey } = detection.state;
  const distanceM = getDistanceM(from, fix);
  if (!journey?.isMoving || distanceM < MIN_ARRIVAL_DISTANCE_M) return;
  const speedMps = Math.max(from.speedMps ?? 0, MIN_MOVING_SPEED_MPS);
  const travelMs = Math.min(durationMs, Math.ceil((distanceM / speedMps) * MS_PER_SECOND));
  extendJourney(detection, journey, { ...fix, timestampMs: from.timestampMs + travelMs });
  journey.isMoving = false;
}

/** The parking position. If its fix is old, the departure time is estimated from the sample's speed. */
function getDeparturePoint(step: Step, { fix, speedMps, motionOrigin }: Sample): LocationFix {
  if (step.durationMs <= MAX_STEP_DURATION_MS) return motionOrigin ?? step.from;
  if (step.isMovingGap) return step.from;
  const travelMs = Math.ceil((getDistanceM(step.from, fix) / speedMps) * MS_PER_SECOND);
  const durationMs = Math.min(step.durationMs, Math.max(MS_PER_SECOND, travelMs));
  return { ...step.from, timestampMs: fix.timestampMs - durationMs };
}

function recordMovement(
  detection: Detection,
  sample: Sample,
  step: Step | null,
  assignment: Assignment,
): Journey {
  const startPoint = step ? getDeparturePoint(step, sample) : null;
  const journey =
    detection.state.journey ??
    openJourney(detection, {
      assignment,
      isManual: false,
      lastActivityAtMs: (startPoint ?? sample.fix).timestampMs,
    });
  if (startPoint && !journey.lastPoint) {
    extendJourney(detection, journey, startPoint);
  } else if (step && step.from.timestampMs > journey.lastActivityAtMs) {
    // This is the last fix of a slow section. The fixes inside the section are jitter or walking.
    extendJourney(detection, journey, step.from);
  }
  extendJourney(detection, journey, sample.fix);
  return journey;
}

/** Advances the detector by one sample, judged only by its own timestamp. Updates `detection` in place. */
export function applySample(detection: Detection, sample: Sample | null, settings: DetectorSettings): void {
  if (!sample) return;
  const { state } = detection;
  const { fix } = sample;
  discardJumpOrigin(detection, sample);
  reportInterruption(detection, sample);

  const step = state.lastFix && createStep(state.lastFix, sample);
  const isMoving = sample.speedMps >= MIN_MOVING_SPEED_MPS;
  if (step && !step.isMovingGap && !isMoving) recordArrival(detection, step, fix);

  const stationaryUntilMs = step?.isMovingGap ? step.from.timestampMs : fix.timestampMs;
  if (state.journey && hasStopDelayElapsed(state.journey, stationaryUntilMs, settings.stopDelayMs)) {
    endJourney(detection);
  }

  const assignment = state.journey?.assignment ?? (settings.isAutoTrackingEnabled ? state.assignment : null);
  if (assignment && (isMoving || step?.isMovingGap)) {
    const journey = recordMovement(detection, sample, step, assignment);
    if (step && step.speedMps > settings.startSpeedMps) journey.qualifyingDurationMs += step.durationMs;
    if (journey.qualifyingDurationMs >= MIN_QUALIFYING_DURATION_MS) confirmJourney(detection, journey);
  } else if (state.journey && (state.journey.isMoving || !state.journey.lastPoint)) {
    // This is the first fix of a slow section, where the drive ends unless movement resumes.
    extendJourney(detection, state.journey, fix);
  }
  if (state.journey) state.journey.isMoving = isMoving;
  state.lastFix = fix;
}

export function applyPendingFix(detection: Detection, settings: DetectorSettings): void {
  applySample(detection, flushFilter(detection.state.filter), settings);
}
