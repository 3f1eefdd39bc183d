import { shallowEqual } from 'react-redux';
import { WORK_CATEGORIES } from '@/features/drives/drive';
import { hasLocationAccess } from '@/services/location';
import type { Services } from '@/services/services';
import { selectFormatter } from '@/store/preferences-slice';
import type { AppThunk, RootState } from '@/store/types';
import { advanceTracker } from './advance-tracker';
import { trackingApi } from './tracking-api';
import { getTrackerState } from './tracking-repository';
import { enqueueDeviceOperation, getTrackingSession } from './tracking-session';
import { selectTrackingMode, selectTrackingSettings } from './tracking-slice';

function areUpdatesNeeded(services: Services, state: RootState): boolean {
  // On a full disk, the stored detector does not know that the mode is Off.
  if (selectTrackingMode(state) === 'off' || getTrackingSession(services).isSuspended) return false;
  return !getTrackerState(services.database).detector.isPaused;
}

/** Unlike `syncLocationUpdates`, this is safe in the background. */
export function stopUnneededUpdates(): AppThunk<Promise<void>> {
  return (_dispatch, getState, services) =>
    enqueueDeviceOperation(services, async () => {
      if (!areUpdatesNeeded(services, getState())) await services.location.stopUpdates();
    });
}

/** Restarts or stops location updates to match the tracker and the permissions. Never prompts. */
function syncLocationUpdates(): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    enqueueDeviceOperation(services, async () => {
      const { location } = services;
      const session = getTrackingSession(services);
      const status = await location.getStatus();
      session.locationStatus = status;
      if (!hasLocationAccess(status)) dispatch(advanceTracker({ type: 'reset' }));

      // While the location switch is off, updates stay registered, so they continue when it is on again.
      if (!hasLocationAccess(status) || !areUpdatesNeeded(services, getState())) {
        await location.stopUpdates();
        session.updatesStartedAtMs = null;
      } else if (status.isServiceEnabled) {
        const { t } = selectFormatter(getState());
        session.hasStartFailed = await location
          .startUpdates({ title: t('tracking.service.title'), body: t('tracking.service.body') })
          .then(
            () => false,
            () => true,
          );
        session.updatesStartedAtMs = Date.now();
      }
      dispatch(trackingApi.util.invalidateTags(['Tracking', 'Permissions']));
    });
}

/** Android's quick settings can switch location while the app stays in the foreground, with no event. */
export function checkLocationStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const status = await services.location.getStatus();
    if (!shallowEqual(status, getTrackingSession(services).locationStatus))
      await dispatch(syncLocationUpdates());
  };
}

/** Shows the category buttons throughout Work mode, and dismisses them otherwise. */
export function syncCategoryNotification(): AppThunk<Promise<void>> {
  return (_dispatch, getState, services) =>
    enqueueDeviceOperation(services, async () => {
      const { notifications } = services;
      const { isGranted } = await notifications.getPermission();
      const { mode, workCategory } = selectTrackingSettings(getState());
      const { hasBatchFailed, isSuspended } = getTrackingSession(services);
      if (!isGranted || mode !== 'work' || isSuspended) return notifications.dismissOngoing();
      const { t } = selectFormatter(getState());
      await notifications.showOngoing({
        channelName: t('tracking.notification.channel'),
        title: hasBatchFailed
          ? t('tracking.statusTitles.cannotSave')
          : t('tracking.notification.title', { category: t(`driveCategories.${workCategory}`) }),
        body: t(hasBatchFailed ? 'tracking.banners.cannotSave.message' : 'tracking.notification.body'),
        actions: WORK_CATEGORIES.map((category) => ({
          id: category,
          label: t(`driveCategories.${category}`),
        })),
      });
    });
}

/** Applies the current settings, permissions and language to location updates and the notification. */
export function syncDevice(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([dispatch(syncLocationUpdates()), dispatch(syncCategoryNotification())]);
  };
}
