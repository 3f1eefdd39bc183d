import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationFix, LocationService, LocationStatus } from '../location';

const TASK_NAME = 'LocationUpdates';
const SAMPLE_INTERVAL_MS = 5000;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: SAMPLE_INTERVAL_MS,
  // Above 0, a parked device is silent, which looks the same as updates that the system has stopped.
  distanceInterval: 0,
  // iOS ignores timeInterval, so this batches its fixes in the background.
  deferredUpdatesInterval: SAMPLE_INTERVAL_MS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // iOS never resumes updates that it has paused.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function convertLocation({ timestamp, coords }: Location.LocationObject): LocationFix {
  return {
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

/** Call it at module scope: the task manager unregisters a task that is not defined when a batch arrives. */
export function defineLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
    handleFixes(data?.locations?.map(convertLocation) ?? []),
  );
}

function getAccess(
  foreground: Location.PermissionResponse,
  background: Location.PermissionResponse,
): LocationAccess {
  if (foreground.granted) return background.granted ? 'always' : 'whileUsing';
  return foreground.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function getStatus(): Promise<LocationStatus> {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  // iOS shows its "Always" prompt once, but reports `canAskAgain` after every launch.
  const canPromptForBackground = Platform.OS === 'android' && background.canAskAgain;
  return {
    access: getAccess(foreground, background),
    canPrompt: foreground.granted ? canPromptForBackground : foreground.canAskAgain,
    isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
    isServiceEnabled,
  };
}

export function createDeviceLocation(): LocationService {
  return {
    getStatus,
    async requestForegroundAccess() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundAccess() {
      await Location.requestBackgroundPermissionsAsync();
    },
    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        ...UPDATE_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
      }),
    async stopUpdates() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
    openAppSettings: () => Linking.openSettings(),
    openServiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
