import { createNextState } from '@reduxjs/toolkit';
import type { LocationFix } from '@/services/location';
import { applyPendingFix, applySample } from './apply-sample';
import { applyChangesBefore, applyChangesForFix, updateAssignment } from './assignment-changes';
import {
  createDetectorState,
  type Assignment,
  type Detection,
  type DetectorSettings,
  type DetectorState,
} from './detector-state';
import { filterFix } from './fix-filter';
import {
  confirmJourney,
  endJourney,
  hasStopDelayElapsed,
  isManualDriveOpen,
  openJourney,
  timeOutJourney,
} from './journey';
import { isAccurateFix, MAX_CLOCK_SKEW_MS } from './normalize-fixes';

export type DetectorInput =
  /** `fixes` come from `normalizeFixes`. */
  | { type: 'fixes'; fixes: LocationFix[] }
  /** Only applies the settings, as every other input also does first. */
  | { type: 'settings' }
  /** Closes a drive whose stop delay has elapsed by the device's clock. */
  | { type: 'clock' }
  | { type: 'start' }
  | { type: 'stop' }
  /** Closes the drive and forgets every position. */
  | { type: 'reset' };

function stopDrive(detection: Detection, settings: DetectorSettings): void {
  applyPendingFix(detection, settings);
  endJourney(detection);
}

function resetDetector(detection: Detection, settings: DetectorSettings, nowMs: number): void {
  stopDrive(detection, settings);
  detection.state = createDetectorState(nowMs);
}

/** After the clock is set back, every new fix would look out of order. An open drive continues as a new one. */
function restartAtEarlierTime(detection: Detection, settings: DetectorSettings, timestampMs: number): void {
  applyPendingFix(detection, settings);
  applyChangesBefore(detection, settings, Infinity);
  const { journey } = detection.state;
  const isDriveOpen = journey !== null && !journey.isTimedOut && !journey.bufferedEvents;
  resetDetector(detection, settings, timestampMs);
  if (!isDriveOpen) return;
  const { assignment, isManual } = journey;
  confirmJourney(detection, openJourney(detection, { assignment, isManual, lastActivityAtMs: timestampMs }));
}

/** Pausing and resuming both reset the detector, so no distance covered in between can count. */
function applyPause(
  detection: Detection,
  settings: DetectorSettings,
  nowMs: number,
  isStarting = false,
): void {
  const isEnabled =
    settings.isAutoTrackingEnabled || isStarting || isManualDriveOpen(detection.state.journey);
  const isPaused = !settings.assignment || !isEnabled;
  if (isPaused === detection.state.isPaused) return;
  resetDetector(detection, settings, nowMs);
  detection.state.isPaused = isPaused;
}

function checkTimeout(detection: Detection, settings: DetectorSettings, timestampMs: number): void {
  const isOverdue = ({ journey }: DetectorState): boolean =>
    journey !== null && hasStopDelayElapsed(journey, timestampMs, settings.stopDelayMs);
  if (!isOverdue(detection.state) || detection.state.journey?.isTimedOut) return;
  applyPendingFix(detection, settings);
  if (detection.state.journey && isOverdue(detection.state))
    timeOutJourney(detection, detection.state.journey);
}

function startDrive(
  detection: Detection,
  settings: DetectorSettings,
  assignment: Assignment,
  nowMs: number,
): void {
  applyPendingFix(detection, settings);
  applyChangesBefore(detection, settings, Infinity);
  const { journey } = detection.state;
  if (journey && !journey.isTimedOut && !hasStopDelayElapsed(journey, nowMs, settings.stopDelayMs)) {
    journey.isManual = true;
    confirmJourney(detection, journey);
    return;
  }
  endJourney(detection);
  openJourney(detection, { assignment, isManual: true, lastActivityAtMs: nowMs });
}

function applyFixes(detection: Detection, settings: DetectorSettings, fixes: LocationFix[]): void {
  for (const fix of fixes) {
    if (isAccurateFix(fix)) {
      applyChangesForFix(detection, settings, fix);
      applySample(detection, filterFix(detection.state.filter, fix), settings);
    } else {
      // Indoors every fix can be inaccurate, and it still tells the time.
      checkTimeout(detection, settings, fix.timestampMs);
    }
  }
}

/** The whole of drive detection, as a pure function. */
export function detectDrives(
  state: DetectorState,
  input: DetectorInput,
  settings: DetectorSettings,
  nowMs: number,
): Detection {
  return createNextState<Detection>({ state, events: [], interruptions: [] }, (detection) => {
    applyPause(detection, settings, nowMs, input.type === 'start');
    const { assignment } = settings;
    if (detection.state.isPaused || !assignment) return;

    if (input.type === 'reset') {
      resetDetector(detection, settings, nowMs);
    } else if (detection.state.filter.minTimestampMs > nowMs + 2 * MAX_CLOCK_SKEW_MS) {
      const firstFix = input.type === 'fixes' ? input.fixes[0] : undefined;
      restartAtEarlierTime(detection, settings, firstFix?.timestampMs ?? nowMs);
    }
    updateAssignment(detection, settings, assignment, nowMs);

    if (input.type === 'fixes') applyFixes(detection, settings, input.fixes);
    else if (input.type === 'clock') checkTimeout(detection, settings, nowMs);
    else if (input.type === 'start') startDrive(detection, settings, assignment, nowMs);
    else if (input.type === 'stop') stopDrive(detection, settings);
    applyPause(detection, settings, nowMs);
  });
}
