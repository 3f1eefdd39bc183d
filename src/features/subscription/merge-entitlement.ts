import type { StoreEntitlement } from '@/services/billing';

/** Adds to the store's answer what only the cache knows: that a subscription existed, or is in its trial. */
export function mergeEntitlement(
  cached: StoreEntitlement,
  reported: StoreEntitlement,
  nowMs: number,
): StoreEntitlement {
  const hadSubscription = cached.status !== 'none' && cached.status !== 'pending';
  if (reported.status === 'none' && hadSubscription)
    return { status: 'expired', expiresAtMs: null, productId: cached.productId };

  // Play reports a trial as active with no date. Its end was estimated at the purchase.
  const isUndated = reported.status === 'active' && reported.expiresAtMs === null;
  const isInTrial = cached.status === 'trial' && cached.expiresAtMs !== null && cached.expiresAtMs > nowMs;
  return isUndated && isInTrial
    ? { ...reported, status: 'trial', expiresAtMs: cached.expiresAtMs }
    : reported;
}
