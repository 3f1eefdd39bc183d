import { shallowEqual } from 'react-redux';
import type { Database } from '@/database/database';
import { selectHasPremium } from '@/features/subscription/entitlement-slice';
import type { OfferReading } from '@/services/offer-reader';
import { selectFormatter } from '@/store/preferences-slice';
import type { AppThunk } from '@/store/types';
import { createOffer } from './create-offer';
import { formatOverlayContent, formatUnsavedOverlay } from './format-overlay-content';
import { isSameOffer, MERGE_WINDOW_MS, mergeOfferReading } from './merge-offer-reading';
import type { Offer } from './offer';
import { offerApi } from './offer-api';
import { listOffersSeenSince, saveOffer } from './offer-repository';
import { selectCriteria, selectReadablePlatforms } from './offer-settings-slice';

/** Lets the readings of an offer that could not be stored merge, so that its overlay keeps one ID. */
const lastUnsavedOffers = new WeakMap<Database, Offer>();

/** The headless task: stores `reading` as a new or merged offer, then answers with its overlay. Idempotent. */
export function recordOfferReading(reading: OfferReading): AppThunk {
  return (dispatch, getState, { database, offerReader, createId }) => {
    const state = getState();
    // A reading can still be in flight when the driver switches its platform off.
    if (!selectReadablePlatforms(state).includes(reading.platform)) {
      offerReader?.completeReading(reading.readingId, null);
      return;
    }

    const storedOffer = listOffersSeenSince(
      database,
      reading.platform,
      reading.seenAtMs - MERGE_WINDOW_MS,
    ).find((candidate) => isSameOffer(candidate, reading));
    const unsavedOffer = lastUnsavedOffers.get(database);
    const earlierOffer =
      storedOffer ?? (unsavedOffer && isSameOffer(unsavedOffer, reading) ? unsavedOffer : null);
    const offer = earlierOffer
      ? mergeOfferReading(earlierOffer, reading)
      : createOffer(createId(), reading, selectCriteria(state));

    function completeReading(formatOverlay: typeof formatOverlayContent): void {
      const overlay = selectHasPremium(state) ? formatOverlay(offer, selectFormatter(state)) : null;
      offerReader?.completeReading(reading.readingId, overlay);
    }

    try {
      saveOffer(database, offer);
    } catch (error) {
      // The driver needs the verdict even if storage is full.
      completeReading(storedOffer ? formatOverlayContent : formatUnsavedOverlay);
      lastUnsavedOffers.set(database, offer);
      throw error;
    }
    lastUnsavedOffers.delete(database);
    completeReading(formatOverlayContent);

    // A visible card is read every second, and most of those readings only move lastSeenAtMs.
    const isUnchanged =
      storedOffer && shallowEqual(offer, { ...storedOffer, lastSeenAtMs: offer.lastSeenAtMs });
    dispatch(offerApi.util.invalidateTags([isUnchanged ? 'LastReadTime' : 'Offer']));
  };
}
