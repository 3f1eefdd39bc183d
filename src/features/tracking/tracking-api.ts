import type { Drive } from '@/features/drives/drive';
import { getDrive } from '@/features/drives/drive-repository';
import type { LocationStatus } from '@/services/location';
import type { NotificationPermission } from '@/services/notifications';
import type { Services } from '@/services/services';
import { recordsApi, runQuery } from '@/store/records-api';
import type { Interruption } from './detection/detector-state';
import { deleteInterruption, getOpenInterruption, getTrackerState } from './tracking-repository';
import { getTrackingSession, type SignalState } from './tracking-session';
import { getSignalState } from './tracking-status';

export interface TrackingSnapshot {
  activeDrive: Drive | null;
  signal: SignalState;
  interruption: Interruption | null;
}

export interface Permissions {
  location: LocationStatus;
  notifications: NotificationPermission;
}

function getTrackingSnapshot(services: Services): TrackingSnapshot {
  const { database } = services;
  const tracker = getTrackerState(database);
  const drive = tracker.currentDrive && getDrive(database, tracker.currentDrive.id);
  const session = getTrackingSession(services);
  session.displayedSignal = getSignalState(tracker, session, Date.now());
  return {
    activeDrive: drive?.status === 'recording' ? drive : null,
    signal: session.displayedSignal,
    interruption: getOpenInterruption(database),
  };
}

export const trackingApi = recordsApi
  .enhanceEndpoints({ addTagTypes: ['Tracking', 'Permissions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getTrackingSnapshot: build.query<TrackingSnapshot, void>({
        queryFn: (_argument, api) => runQuery(api, getTrackingSnapshot),
        providesTags: ['Tracking', 'Drive'],
      }),
      getPermissions: build.query<Permissions, void>({
        async queryFn(_argument, api) {
          const services = api.extra as Services;
          const [location, notifications] = await Promise.all([
            services.location.getStatus(),
            services.notifications.getPermission(),
          ]);
          return { data: { location, notifications } };
        },
        providesTags: ['Permissions'],
      }),
      dismissInterruption: build.mutation<void, number>({
        queryFn: (startAtMs, api) => runQuery(api, ({ database }) => deleteInterruption(database, startAtMs)),
        invalidatesTags: ['Tracking'],
      }),
    }),
  });

export const { useGetTrackingSnapshotQuery, useGetPermissionsQuery, useDismissInterruptionMutation } =
  trackingApi;
