import type { Database } from '@/database/database';
import { resolvePendingAddresses } from '@/features/addresses/resolve-pending-addresses';
import { getDefaultVehicle } from '@/features/vehicles/vehicle-repository';
import type { Services } from '@/services/services';
import type { AppThunk } from '@/store/types';
import { MS_PER_MINUTE } from '@/units/time';
import { detectDrives, type DetectorInput } from './detection/detect-drives';
import type { DetectorSettings } from './detection/detector-state';
import { MPS_PER_MPH } from './detection/geometry';
import { isAccurateFix } from './detection/normalize-fixes';
import { DriveWriter } from './drive-writer';
import { trackingApi } from './tracking-api';
import {
  getTrackerState,
  insertInterruption,
  pruneTrackingHistory,
  saveTrackerState,
  type TrackerState,
} from './tracking-repository';
import { getTrackingSession } from './tracking-session';
import { selectTrackingSettings, type TrackingSettings } from './tracking-slice';
import { getSignalState } from './tracking-status';

export interface TrackerResult {
  tracker: TrackerState;
  hasChangedDrive: boolean;
  hasOpenedDrive: boolean;
  hasDroppedDrive: boolean;
  hasNewInterruption: boolean;
}

function getDetectorSettings(database: Database, settings: TrackingSettings): DetectorSettings {
  const category = settings.mode === 'personal' ? 'personal' : settings.workCategory;
  return {
    assignment: settings.mode === 'off' ? null : { category, vehicleId: getDefaultVehicle(database).id },
    isAutoTrackingEnabled: settings.isAutoTrackingEnabled,
    startSpeedMps: settings.startSpeedMph * MPS_PER_MPH,
    stopDelayMs: settings.stopDelayMinutes * MS_PER_MINUTE,
  };
}

function writeInput(services: Services, input: DetectorInput, settings: TrackingSettings): TrackerResult {
  const { database } = services;
  const nowMs = Date.now();
  const stored = getTrackerState(database);
  const detectorSettings = getDetectorSettings(database, settings);
  const { state, events, interruptions } = detectDrives(stored.detector, input, detectorSettings, nowMs);

  const writer = new DriveWriter(services, stored.currentDrive);
  writer.writeEvents(events);
  for (const interruption of interruptions) insertInterruption(database, interruption);
  if (events.some(({ type }) => type === 'close')) pruneTrackingHistory(database, nowMs);

  const fixes = input.type === 'fixes' && !state.isPaused ? input.fixes : [];
  const tracker: TrackerState = {
    detector: state,
    currentDrive: writer.currentDrive,
    lastFixAtMs: fixes.at(-1)?.timestampMs ?? stored.lastFixAtMs,
    lastAccurateFixAtMs: fixes.findLast(isAccurateFix)?.timestampMs ?? stored.lastAccurateFixAtMs,
  };
  saveTrackerState(database, tracker);
  return {
    tracker,
    hasChangedDrive: events.length > 0,
    hasOpenedDrive: events.some(({ type }) => type === 'open'),
    hasDroppedDrive: writer.hasDroppedDrive,
    hasNewInterruption: interruptions.length > 0,
  };
}

/**
 * Applies `input` and the current settings in one synchronous transaction, so inputs never interleave.
 * Returns null, having written nothing, while tracking is suspended.
 */
export function advanceTracker(input: DetectorInput): AppThunk<TrackerResult | null> {
  return (dispatch, getState, services) => {
    const session = getTrackingSession(services);
    if (session.isSuspended) return null;

    if (session.isResetPending && input.type !== 'reset') dispatch(advanceTracker({ type: 'reset' }));

    let result!: TrackerResult;
    // The flag stays set if the transaction throws.
    session.isResetPending = input.type === 'settings' || input.type === 'reset';
    services.database.withTransactionSync(() => {
      result = writeInput(services, input, selectTrackingSettings(getState()));
    });
    session.isResetPending = false;

    const signal = getSignalState(result.tracker, session, Date.now());
    if (result.hasChangedDrive) {
      dispatch(trackingApi.util.invalidateTags(['Drive']));
    } else if (result.hasNewInterruption || signal !== (session.displayedSignal ?? signal)) {
      dispatch(trackingApi.util.invalidateTags(['Tracking']));
    }

    // Lookups have their own retry queue, and must never delay recording.
    if (input.type === 'fixes' || result.hasChangedDrive) void dispatch(resolvePendingAddresses());
    return result;
  };
}
