import type { LocationStatus } from '@/services/location';
import type { Services } from '@/services/services';

export type SignalState = 'receiving' | 'noSignal' | 'stopped' | 'cannotSave';

/** State that ends with the process. It is outside the store and the database, which a restore replaces. */
export interface TrackingSession {
  /** Nothing is recorded between `stopAllTracking` and `resumeTracking`. */
  isSuspended: boolean;
  /** When this process last started location updates, or null if it has not. */
  updatesStartedAtMs: number | null;
  /** The system rejected the last attempt to start updates. */
  hasStartFailed: boolean;
  /** The latest batch could not be written, as on a full disk. */
  hasBatchFailed: boolean;
  /** A change of mode or a reset could not be written, so the stored position must not be bridged from. */
  isResetPending: boolean;
  /** The status that location updates were last matched to. */
  locationStatus: LocationStatus | null;
  /** The signal state that screens last read, or null if none has. */
  displayedSignal: SignalState | null;
  /** Settles when the device calls that are queued so far have ended. */
  deviceQueue: Promise<unknown>;
}

const sessions = new WeakMap<Services, TrackingSession>();

export function getTrackingSession(services: Services): TrackingSession {
  const session = sessions.get(services) ?? {
    isSuspended: false,
    updatesStartedAtMs: null,
    hasStartFailed: false,
    hasBatchFailed: false,
    isResetPending: false,
    locationStatus: null,
    displayedSignal: null,
    deviceQueue: Promise.resolve(),
  };
  sessions.set(services, session);
  return session;
}

/** Runs `operation` after every earlier one, so that a slow start cannot undo a later stop. */
export function enqueueDeviceOperation(services: Services, operation: () => Promise<void>): Promise<void> {
  const session = getTrackingSession(services);
  const result = session.deviceQueue.then(operation);
  session.deviceQueue = result.catch(() => {});
  return result;
}
