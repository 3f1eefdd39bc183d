import { removeFloatError, roundCents } from '@/units/money';
import { MINUTES_PER_HOUR } from '@/units/time';
import type { OfferCriteria, OfferValues, Verdict } from './offer';

export interface Rate {
  /** Cents per mile or per hour, unrounded. */
  cents: number;
  thresholdCents: number;
  /** The smallest payout that meets the threshold. */
  requiredPayoutCents: number;
  isMet: boolean;
}

export interface OfferEvaluation {
  verdict: Verdict;
  perMile: Rate | null;
  perHour: Rate | null;
  /** The smallest payout that meets both thresholds. */
  requiredPayoutCents: number | null;
  afterCostsCents: number | null;
}

/** Compares whole cents instead of rates, so a payout exactly at the threshold meets it. */
function computeRate(
  payoutCents: number | null,
  quantity: number | null,
  thresholdCents: number,
): Rate | null {
  if (payoutCents === null || !quantity) return null;
  const requiredPayoutCents = Math.ceil(removeFloatError(thresholdCents * quantity));
  return {
    cents: payoutCents / quantity,
    thresholdCents,
    requiredPayoutCents,
    isMet: payoutCents >= requiredPayoutCents,
  };
}

function decideVerdict(perMile: Rate | null, perHour: Rate | null): Verdict {
  if (!perMile || !perHour) return 'incomplete';
  if (perMile.isMet && perHour.isMet) return 'accept';
  return perMile.isMet || perHour.isMet ? 'borderline' : 'decline';
}

export function evaluateOffer(
  { payoutCents, miles, minutes }: OfferValues,
  criteria: OfferCriteria,
): OfferEvaluation {
  const hours = minutes === null ? null : minutes / MINUTES_PER_HOUR;
  const perMile = computeRate(payoutCents, miles, criteria.minPerMileCents);
  const perHour = computeRate(payoutCents, hours, criteria.minPerHourCents);
  return {
    verdict: decideVerdict(perMile, perHour),
    perMile,
    perHour,
    requiredPayoutCents:
      perMile && perHour && Math.max(perMile.requiredPayoutCents, perHour.requiredPayoutCents),
    afterCostsCents:
      payoutCents === null || miles === null
        ? null
        : payoutCents - roundCents(miles * criteria.carCostPerMileCents),
  };
}
