/** A position as the receiver reported it. An unknown accuracy or speed is null, 0 or negative. */
export interface LocationFix {
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export const LOCATION_ACCESS_LEVELS = ['undetermined', 'denied', 'whileUsing', 'always'] as const;
export type LocationAccess = (typeof LOCATION_ACCESS_LEVELS)[number];

export interface LocationStatus {
  access: LocationAccess;
  /** False if only the system's settings can raise `access`. */
  canPrompt: boolean;
  isPrecise: boolean;
  /** The device-wide location switch. */
  isServiceEnabled: boolean;
}

/** The text of the notification that Android shows while updates run. */
export interface ServiceNotification {
  title: string;
  body: string;
}

export interface LocationService {
  /** Never prompts. */
  getStatus(): Promise<LocationStatus>;
  requestForegroundAccess(): Promise<void>;
  requestBackgroundAccess(): Promise<void>;
  /** Starts or restarts the delivery of fixes to the background task. Android rejects it in the background. */
  startUpdates(notification: ServiceNotification): Promise<void>;
  stopUpdates(): Promise<void>;
  openAppSettings(): Promise<void>;
  openServiceSettings(): Promise<void>;
}

export function hasLocationAccess({ access }: LocationStatus): boolean {
  return access === 'whileUsing' || access === 'always';
}

/** False if the device cannot deliver a fix that is accurate enough to record. */
export function canRecordDrives(status: LocationStatus): boolean {
  return hasLocationAccess(status) && status.isPrecise && status.isServiceEnabled;
}
