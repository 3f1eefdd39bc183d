export const GIG_PLATFORMS = ['uber', 'lyft', 'doordash', 'ubereats', 'grubhub'] as const;
export type GigPlatform = (typeof GIG_PLATFORMS)[number];

/** The key under which the Android layer starts the headless task with an `OfferReading`. */
export const OFFER_READING_TASK_KEY = 'OfferReading';

/** The numbers that the native parser found on one offer card. A value that is not shown is null. */
export interface OfferReading {
  /** Identifies this delivery in `completeReading`. A repeated delivery has the same id. */
  readingId: number;
  seenAtMs: number;
  platform: GigPlatform;
  payoutCents: number | null;
  miles: number | null;
  minutes: number | null;
  isTimeEstimated: boolean;
  isAddOn: boolean;
}

/** Translated and formatted text, which the native overlay draws unchanged. */
export interface OverlayContent {
  offerId: string;
  verdict: 'accept' | 'borderline' | 'decline' | 'incomplete';
  title: string;
  payout: string;
  distanceRate: string;
  distanceRateUnit: string;
  hourlyRate: string;
  hourlyRateUnit: string;
  summary: string;
  afterCosts: string;
  accessibilityLabel: string;
}

export interface OfferReaderStatus {
  /** The service is switched on in the system's accessibility settings. */
  isEnabled: boolean;
  /** The system has bound the service, so it receives events. */
  isConnected: boolean;
}

/** The Android accessibility service and its overlay. */
export interface OfferReader {
  getStatus(): OfferReaderStatus;
  /** Fires when the service connects or disconnects. */
  addListener(eventName: 'onStatusChange', listener: () => void): { remove(): void };
  /** Stored natively, so it applies while JavaScript is not running. No platform is enabled at first. */
  setEnabledPlatforms(platforms: GigPlatform[]): void;
  /** Clears the stored platforms and overlay position, drops undelivered readings and hides the overlay. */
  resetSettings(): void;
  /** Acknowledges a reading. `overlay` is shown only if that offer is still on screen. */
  completeReading(readingId: number, overlay: OverlayContent | null): void;
  /** Shows `overlay` with no offer on screen. It needs a connected service. */
  showTestOverlay(overlay: OverlayContent): void;
  openAccessibilitySettings(): void;
}
