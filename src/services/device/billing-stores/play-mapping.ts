import {
  BillingError,
  NO_ENTITLEMENT,
  type BillingFailure,
  type BillingPeriod,
  type Plan,
  type StoreEntitlement,
} from '../../billing';
import {
  PURCHASE_STATES,
  RESPONSE_CODES,
  SUB_RESPONSE_CODES,
  type PlayOffer,
  type PlayPurchase,
  type PlayResult,
} from './play-module';

const DAYS_PER_WEEK = 7;

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const FAILURES_BY_RESPONSE_CODE: Record<number, BillingFailure> = {
  [RESPONSE_CODES.userCanceled]: 'cancelled',
  [RESPONSE_CODES.serviceTimeout]: 'unreachable',
  [RESPONSE_CODES.serviceDisconnected]: 'unreachable',
  [RESPONSE_CODES.serviceUnavailable]: 'unreachable',
  [RESPONSE_CODES.networkError]: 'unreachable',
  [RESPONSE_CODES.featureNotSupported]: 'notAllowed',
  [RESPONSE_CODES.billingUnavailable]: 'notAllowed',
  [RESPONSE_CODES.itemUnavailable]: 'productUnavailable',
  [RESPONSE_CODES.itemAlreadyOwned]: 'alreadyOwned',
};

const FAILURES_BY_SUB_RESPONSE_CODE: Record<number, BillingFailure> = {
  [SUB_RESPONSE_CODES.insufficientFunds]: 'paymentDeclined',
  [SUB_RESPONSE_CODES.userIneligible]: 'ineligible',
};

/** Returns `result` if it succeeded, and throws its `BillingError` otherwise. */
export function requireSuccess<Result extends PlayResult>(result: Result): Result {
  const { responseCode, subResponseCode, debugMessage } = result;
  if (responseCode === RESPONSE_CODES.ok) return result;
  throw new BillingError(
    FAILURES_BY_SUB_RESPONSE_CODE[subResponseCode] ?? FAILURES_BY_RESPONSE_CODE[responseCode] ?? 'unknown',
    `Play returned responseCode ${responseCode}, subResponseCode ${subResponseCode}: ${debugMessage}`,
  );
}

function parsePeriod(isoPeriod: string, cycleCount = 1): BillingPeriod {
  // Play can write 30 days as "P4W2D".
  const [, weeks, days] = /^P(\d+)W(\d+)D$/.exec(isoPeriod) ?? [];
  if (weeks) return { count: (Number(weeks) * DAYS_PER_WEEK + Number(days)) * cycleCount, unit: 'day' };

  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(isoPeriod) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) throw new RangeError(`billingPeriod ${isoPeriod} is not a supported ISO 8601 period`);
  return { count: Number(count) * cycleCount, unit };
}

export interface PlayPlan {
  plan: Plan;
  baseOfferToken: string;
  trialOfferToken: string | null;
}

/** Selects the first base plan and its free trial. An offer with any other phase has terms that `Plan` lacks. */
export function selectPlan(offers: PlayOffer[]): PlayPlan {
  const baseOffer = offers.find((offer) => offer.offerId === null);
  const basePhase = baseOffer?.pricingPhases[0];
  if (!basePhase) throw new BillingError('productUnavailable', 'offers has no base plan');

  const trialOffer = offers.find(
    ({ basePlanId, pricingPhases }) =>
      basePlanId === baseOffer.basePlanId &&
      pricingPhases.length === 2 &&
      pricingPhases[0]?.priceAmountMicros === 0,
  );
  const trialPhase = trialOffer?.pricingPhases[0];
  return {
    plan: {
      price: basePhase.formattedPrice,
      period: parsePeriod(basePhase.billingPeriod),
      trialPeriod: trialPhase ? parsePeriod(trialPhase.billingPeriod, trialPhase.billingCycleCount) : null,
      canSkipTrial: true,
    },
    baseOfferToken: baseOffer.offerToken,
    trialOfferToken: trialOffer?.offerToken ?? null,
  };
}

export function isPaid(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PURCHASE_STATES.purchased;
}

/** A Play purchase has no expiry date or trial flag, so a trial maps to `active`. */
export function mapPurchases(purchases: PlayPurchase[], productId: string): StoreEntitlement {
  const entitlement = { expiresAtMs: null, productId };
  const paidPurchases = purchases.filter(isPaid);
  if (paidPurchases.some((purchase) => !purchase.isSuspended)) return { ...entitlement, status: 'active' };
  if (purchases.some((purchase) => purchase.purchaseState === PURCHASE_STATES.pending))
    return { ...entitlement, status: 'pending' };
  return paidPurchases.length > 0 ? { ...entitlement, status: 'suspended' } : NO_ENTITLEMENT;
}
