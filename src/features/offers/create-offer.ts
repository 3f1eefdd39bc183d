import { getLocalDate } from '@/units/time';
import { evaluateOffer } from './evaluate-offer';
import type { Offer, OfferCriteria, OfferValues } from './offer';

type OfferSource = OfferValues &
  Pick<Offer, 'platform' | 'isTimeEstimated' | 'isAddOn'> & { seenAtMs: number };

export function createOffer(id: string, source: OfferSource, criteria: OfferCriteria): Offer {
  const { platform, payoutCents, miles, minutes, isTimeEstimated, isAddOn, seenAtMs } = source;
  return {
    id,
    platform,
    localDate: getLocalDate(seenAtMs),
    receivedAtMs: seenAtMs,
    lastSeenAtMs: seenAtMs,
    payoutCents,
    miles,
    minutes,
    isTimeEstimated,
    isAddOn,
    ...criteria,
    verdict: evaluateOffer(source, criteria).verdict,
    decision: 'unknown',
  };
}

export function createManualOffer(
  id: string,
  values: OfferValues,
  criteria: OfferCriteria,
  nowMs: number,
): Offer {
  return createOffer(
    id,
    { ...values, platform: 'manual', isTimeEstimated: false, isAddOn: false, seenAtMs: nowMs },
    criteria,
  );
}
