import type { OfferReaderStatus } from '@/services/offer-reader';

export type ReaderState =
  /** The system has no way to read another app. */
  | 'unsupported'
  /** The driver has not consented, or the service is off in system settings. */
  | 'off'
  /** The service is enabled, but the system has not bound it. */
  | 'disconnected'
  /** Every platform is switched off. */
  | 'paused'
  /** Offers are logged, but the overlay needs premium. */
  | 'locked'
  | 'on';

interface ReaderConditions extends OfferReaderStatus {
  hasConsent: boolean;
  hasEnabledPlatform: boolean;
  hasPremium: boolean;
}

/** Returns the state for the first unmet condition. */
export function getReaderState(conditions: ReaderConditions): ReaderState {
  if (!conditions.hasConsent || !conditions.isEnabled) return 'off';
  if (!conditions.isConnected) return 'disconnected';
  if (!conditions.hasEnabledPlatform) return 'paused';
  return conditions.hasPremium ? 'on' : 'locked';
}
