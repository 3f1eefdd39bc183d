import type { GigPlatform, OfferReading } from '@/services/offer-reader';
import { removeFloatError } from '@/units/money';
import { MS_PER_SECOND } from '@/units/time';
import { evaluateOffer } from './evaluate-offer';
import type { Offer } from './offer';

export const MERGE_WINDOW_MS = 20 * MS_PER_SECOND;

const NO_DRIFT = { payoutCents: 0, miles: 0 };
const DRIFT = { payoutCents: 5, miles: 0.2 };

/** Uber and Lyft recompute a card's values while the car moves. `OverlayController.kt` must allow as much. */
const TOLERANCES: Record<GigPlatform, typeof DRIFT> = {
  uber: DRIFT,
  ubereats: DRIFT,
  lyft: DRIFT,
  doordash: NO_DRIFT,
  grubhub: NO_DRIFT,
};

/** A value that either side lacks is not compared, but at least one value must be. */
function hasMatchingValues(offer: Offer, reading: OfferReading): boolean {
  const comparisons = (['payoutCents', 'miles'] as const).flatMap((field) => {
    const [stored, read] = [offer[field], reading[field]];
    if (stored === null || read === null) return [];
    return [removeFloatError(Math.abs(stored - read)) <= TOLERANCES[reading.platform][field]];
  });
  return comparisons.length > 0 && comparisons.every(Boolean);
}

/** True if `reading` shows the card that `offer` was stored from. */
export function isSameOffer(offer: Offer, reading: OfferReading): boolean {
  return (
    offer.platform === reading.platform &&
    reading.seenAtMs >= offer.receivedAtMs - MERGE_WINDOW_MS &&
    reading.seenAtMs <= offer.lastSeenAtMs + MERGE_WINDOW_MS &&
    hasMatchingValues(offer, reading)
  );
}

/** The values seen last win, even if they are delivered first. A missing value never erases a known one. */
export function mergeOfferReading(offer: Offer, reading: OfferReading): Offer {
  const [newer, older] = reading.seenAtMs >= offer.lastSeenAtMs ? [reading, offer] : [offer, reading];
  const { minutes, isTimeEstimated } = newer.minutes === null ? older : newer;
  const values = {
    payoutCents: newer.payoutCents ?? older.payoutCents,
    miles: newer.miles ?? older.miles,
    minutes,
  };
  return {
    ...offer,
    ...values,
    isTimeEstimated,
    isAddOn: offer.isAddOn || reading.isAddOn,
    lastSeenAtMs: Math.max(offer.lastSeenAtMs, reading.seenAtMs),
    verdict: evaluateOffer(values, offer).verdict,
  };
}
