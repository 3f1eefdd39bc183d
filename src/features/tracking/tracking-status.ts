import { canRecordDrives, type LocationStatus } from '@/services/location';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/units/time';
import type { TrackerState } from './tracking-repository';
import type { SignalState, TrackingSession } from './tracking-session';
import type { TrackingSettings } from './tracking-slice';

const FIRST_FIX_TIMEOUT_MS = 30 * MS_PER_SECOND;
const ACCURATE_FIX_TIMEOUT_MS = MS_PER_MINUTE;
const DELIVERY_TIMEOUT_MS = 3 * MS_PER_MINUTE;

export type TrackingStatus =
  'recording' | 'waiting' | 'off' | 'manualOnly' | 'noLocation' | Exclude<SignalState, 'receiving'>;

/** Judged by the last fix, because a registered task does not prove that fixes arrive. */
export function getSignalState(tracker: TrackerState, session: TrackingSession, nowMs: number): SignalState {
  if (session.hasBatchFailed) return 'cannotSave';
  const startedAtMs = session.updatesStartedAtMs ?? nowMs;
  // A refused restart leaves earlier updates running, so a later fix overrides it.
  if (session.isSuspended || (session.hasStartFailed && tracker.lastFixAtMs <= startedAtMs)) return 'stopped';
  // A timestamp is in the future after the clock is set back.
  const getAgeMs = (timestampMs: number): number => Math.abs(nowMs - timestampMs);
  if (getAgeMs(tracker.lastAccurateFixAtMs) < ACCURATE_FIX_TIMEOUT_MS) return 'receiving';
  if (getAgeMs(startedAtMs) < FIRST_FIX_TIMEOUT_MS) return 'receiving';
  return Math.min(getAgeMs(tracker.lastFixAtMs), getAgeMs(startedAtMs)) < DELIVERY_TIMEOUT_MS
    ? 'noSignal'
    : 'stopped';
}

export function getTrackingStatus(
  settings: TrackingSettings,
  location: LocationStatus,
  signal: SignalState,
  isRecording: boolean,
): TrackingStatus {
  if (settings.mode === 'off') return 'off';
  if (!canRecordDrives(location)) return 'noLocation';
  if (!settings.isAutoTrackingEnabled && !isRecording) return 'manualOnly';
  if (signal !== 'receiving') return signal;
  return isRecording ? 'recording' : 'waiting';
}
