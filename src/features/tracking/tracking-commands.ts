import { WORK_CATEGORIES, type WorkCategory } from '@/features/drives/drive';
import { canRecordDrives } from '@/services/location';
import type { AppThunk } from '@/store/types';
import { advanceTracker } from './advance-tracker';
import { stopUnneededUpdates, syncCategoryNotification, syncDevice } from './sync-device';
import { pruneTrackingHistory } from './tracking-repository';
import { getTrackingSession } from './tracking-session';
import {
  selectTrackingMode,
  storeTrackingSettings,
  type TrackingMode,
  type TrackingSettings,
} from './tracking-slice';

/** Applies the stored settings to the active drive, location updates and the notification. Never prompts. */
export function applyTrackingSettings(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      dispatch(advanceTracker({ type: 'settings' }));
    } finally {
      await dispatch(syncDevice());
    }
  };
}

export function changeTrackingSettings(changes: Partial<TrackingSettings>): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(storeTrackingSettings(changes));
    return dispatch(applyTrackingSettings());
  };
}

export function setTrackingMode(mode: TrackingMode): AppThunk<Promise<void>> {
  return changeTrackingSettings({ mode });
}

/** It leaves location updates alone, so it also works in the background. */
export function setWorkCategory(workCategory: WorkCategory): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(storeTrackingSettings({ workCategory }));
    dispatch(advanceTracker({ type: 'settings' }));
    await dispatch(syncCategoryNotification());
  };
}

/** Idempotent. iOS removes a notification when it is tapped, so every tap posts it again. */
export function handleNotificationAction(actionId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const category = WORK_CATEGORIES.find((workCategory) => workCategory === actionId);
    const isWorkMode = selectTrackingMode(getState()) === 'work';
    return dispatch(category && isWorkMode ? setWorkCategory(category) : syncCategoryNotification());
  };
}

export function startManualDrive(): AppThunk<Promise<'started' | 'noLocation'>> {
  return async (dispatch, getState, { location }) => {
    if (!canRecordDrives(await location.getStatus())) return 'noLocation';
    if (selectTrackingMode(getState()) === 'off') dispatch(storeTrackingSettings({ mode: 'work' }));
    dispatch(advanceTracker({ type: 'start' }));
    await dispatch(syncDevice());
    return 'started';
  };
}

export function stopActiveDrive(): AppThunk<Promise<'saved' | 'dropped'>> {
  return async (dispatch) => {
    const result = dispatch(advanceTracker({ type: 'stop' }));
    await dispatch(stopUnneededUpdates());
    return result?.hasDroppedDrive ? 'dropped' : 'saved';
  };
}

/** Ends a drive for which fixes have stopped arriving, and refreshes the signal state. */
export function checkDriveTimeout(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = dispatch(advanceTracker({ type: 'clock' }));
    if (result?.hasChangedDrive) await dispatch(stopUnneededUpdates());
  };
}

/** The system can stop updates while the app is away, so each return to the foreground restarts them. */
export function handleAppResume(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await dispatch(applyTrackingSettings());
    await dispatch(checkDriveTimeout());
    pruneTrackingHistory(database, Date.now());
  };
}

/** Finishes the active drive and stops the device. Nothing is recorded until `resumeTracking`. */
export function stopAllTracking(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(advanceTracker({ type: 'reset' }));
    getTrackingSession(services).isSuspended = true;
    await dispatch(syncDevice());
  };
}

/** Ends `stopAllTracking`, ignoring every fix from before now, and applies the current settings. */
export function resumeTracking(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = getTrackingSession(services);
    if (session.isSuspended) {
      session.isSuspended = false;
      dispatch(advanceTracker({ type: 'reset' }));
    }
    await dispatch(applyTrackingSettings());
  };
}
