import type { LocationFix } from '@/services/location';
import type { AppThunk } from '@/store/types';
import { advanceTracker } from './advance-tracker';
import { normalizeFixes } from './detection/normalize-fixes';
import { stopUnneededUpdates, syncCategoryNotification } from './sync-device';

/** The background task. `fixes` can be late, repeated or out of order. */
export function recordLocationBatch(fixes: readonly LocationFix[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = dispatch(advanceTracker({ type: 'fixes', fixes: normalizeFixes(fixes, Date.now()) }));
    if (result?.tracker.detector.isPaused) await dispatch(stopUnneededUpdates());
    // The driver or a reboot may have removed the category buttons.
    if (result?.hasOpenedDrive) await dispatch(syncCategoryNotification());
  };
}
