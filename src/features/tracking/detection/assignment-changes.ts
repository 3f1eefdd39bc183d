// A change of mode, category or vehicle takes effect at its own time in the stream of fixes, so fixes that are
// delivered after it keep the assignment under which they were taken. These functions update `detection` in place.
import { shallowEqual } from 'react-redux';
import type { LocationFix } from '@/services/location';
import { applyPendingFix, MAX_STEP_DURATION_MS } from './apply-sample';
import type { Assignment, Detection, DetectorSettings } from './detector-state';
import { getLatestFix } from './fix-filter';
import { getMinimumSpeedMps, MIN_MOVING_SPEED_MPS } from './geometry';
import { endJourney, splitJourney } from './journey';

/** Applies the queued changes from before `timestampMs`. Each one splits the journey at its last point. */
export function applyChangesBefore(
  detection: Detection,
  settings: DetectorSettings,
  timestampMs: number,
): void {
  const { state } = detection;
  const dueChanges = state.queuedChanges.filter(({ atMs }) => atMs < timestampMs);
  if (dueChanges.length === 0) return;
  applyPendingFix(detection, settings);
  state.queuedChanges = state.queuedChanges.slice(dueChanges.length);
  for (const { assignment } of dueChanges) {
    state.assignment = assignment;
    if (state.journey?.isTimedOut) endJourney(detection);
    else if (state.journey) splitJourney(detection, state.journey, assignment);
  }
}

/** Movement since the previous fix goes to the assignment that held for most of that time. */
export function applyChangesForFix(detection: Detection, settings: DetectorSettings, fix: LocationFix): void {
  if (detection.state.queuedChanges.length === 0) return;
  const previousFix = getLatestFix(detection.state.filter);
  const hasMoved = previousFix && getMinimumSpeedMps(previousFix, fix) >= MIN_MOVING_SPEED_MPS;
  const timestampMs = hasMoved ? (previousFix.timestampMs + fix.timestampMs) / 2 : fix.timestampMs;
  applyChangesBefore(detection, settings, timestampMs);
}

/** Queues `assignment` if it is a change, and applies it at once if no earlier fix can be outstanding. */
export function updateAssignment(
  detection: Detection,
  settings: DetectorSettings,
  assignment: Assignment,
  nowMs: number,
): void {
  const { state } = detection;
  state.assignment ??= assignment;
  if (shallowEqual(state.queuedChanges.at(-1)?.assignment ?? state.assignment, assignment)) return;
  state.queuedChanges.push({ atMs: nowMs, assignment });
  const latestFix = getLatestFix(state.filter);
  if (!latestFix || nowMs - latestFix.timestampMs <= MAX_STEP_DURATION_MS) {
    applyChangesBefore(detection, settings, Infinity);
  }
}
