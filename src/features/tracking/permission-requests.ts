// Each of these can show a system prompt or leave the app, so dispatch it only from a tap.
import { hasLocationAccess } from '@/services/location';
import type { Services } from '@/services/services';
import type { AppThunk } from '@/store/types';
import { applyTrackingSettings } from './tracking-commands';

function createRequest(request: (services: Services) => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await request(services);
    await dispatch(applyTrackingSettings());
  };
}

/**
 * Asks for foreground and then background access.
 * If the system will not prompt, it opens the app's settings unless `canOpenSettings` is false.
 */
export function requestLocationPermission({ canOpenSettings = true } = {}): AppThunk<Promise<void>> {
  return createRequest(async ({ location }) => {
    const status = await location.getStatus();
    if (status.access === 'always') return;
    if (!status.canPrompt) return canOpenSettings ? location.openAppSettings() : undefined;
    if (!hasLocationAccess(status)) await location.requestForegroundAccess();
    if ((await location.getStatus()).access === 'whileUsing') await location.requestBackgroundAccess();
  });
}

/** Opens the app's settings if the system will not prompt. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return createRequest(async ({ notifications }) => {
    const { isGranted, canPrompt } = await notifications.getPermission();
    if (isGranted) return;
    await (canPrompt ? notifications.requestPermission() : notifications.openSettings());
  });
}

export function requestPreciseLocation(): AppThunk<Promise<void>> {
  return createRequest(({ location }) => location.openAppSettings());
}

export function requestLocationServices(): AppThunk<Promise<void>> {
  return createRequest(({ location }) => location.openServiceSettings());
}
