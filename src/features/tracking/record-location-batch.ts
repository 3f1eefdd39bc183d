import type { LocationFix } from '@/services/location';
import type { AppThunk } from '@/store/types';
import { advanceTracker, type TrackerResult } from './advance-tracker';
import { normalizeFixes } from './detection/normalize-fixes';
import { stopUnneededUpdates, syncCategoryNotification } from './sync-device';
import { trackingApi } from './tracking-api';
import { getTrackingSession } from './tracking-session';

/** Shows or removes the storage warning, on screen and in the notification. */
function reportBatchOutcome(hasBatchFailed: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = getTrackingSession(services);
    if (session.hasBatchFailed === hasBatchFailed) return;
    session.hasBatchFailed = hasBatchFailed;
    dispatch(trackingApi.util.invalidateTags(['Tracking']));
    await dispatch(syncCategoryNotification());
  };
}

/** The background task. `fixes` can be late, repeated or out of order. */
export function recordLocationBatch(fixes: readonly LocationFix[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let result: TrackerResult | null;
    try {
      result = dispatch(advanceTracker({ type: 'fixes', fixes: normalizeFixes(fixes, Date.now()) }));
    } catch (error) {
      await dispatch(reportBatchOutcome(true));
      throw error;
    }
    await dispatch(reportBatchOutcome(false));
    if (result?.tracker.detector.isPaused) await dispatch(stopUnneededUpdates());
    // The driver or a reboot may have removed the category buttons.
    if (result?.hasOpenedDrive) await dispatch(syncCategoryNotification());
  };
}
