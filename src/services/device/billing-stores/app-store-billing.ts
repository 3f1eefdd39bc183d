import {
  BillingError,
  NO_ENTITLEMENT,
  type Billing,
  type BillingFailure,
  type Plan,
  type StoreEntitlement,
} from '../../billing';
import type { StoreConfig } from './store-config';
import type { StoreKitModule, StoreKitProduct, StoreKitTransaction } from './store-kit-module';
import { applyStoreTimeout } from './store-timeout';

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

const FAILURES_BY_ERROR_CODE: Record<string, BillingFailure> = {
  userCancelled: 'cancelled',
  networkError: 'unreachable',
  purchaseNotAllowed: 'notAllowed',
  notAvailableInStorefront: 'productUnavailable',
  productUnavailable: 'productUnavailable',
  ineligibleForOffer: 'ineligible',
};

function throwBillingError({ code = '', message }: Error & { code?: string }): never {
  throw new BillingError(FAILURES_BY_ERROR_CODE[code] ?? 'unknown', `StoreKit code ${code}: ${message}`);
}

function mapProduct(product: StoreKitProduct): Plan {
  const { displayPrice, period, introductoryOffer: offer, isEligibleForIntroOffer } = product;
  if (!period) throw new BillingError('productUnavailable', 'The product has no subscription period');
  const trialPeriod =
    isEligibleForIntroOffer && offer?.isFreeTrial && offer.period
      ? { count: offer.period.count * offer.periodCount, unit: offer.period.unit }
      : null;
  return { price: displayPrice, period, trialPeriod, canSkipTrial: false };
}

function mapTransaction(transaction: StoreKitTransaction): StoreEntitlement {
  const { id, isVerified, isIntroductoryOffer, expiresAtMs, productId } = transaction;
  if (!isVerified) throw new BillingError('unverified', `Transaction ${id} failed verification`);
  return { status: isIntroductoryOffer ? 'trial' : 'active', expiresAtMs, productId };
}

export function createAppStoreBilling(storeKit: StoreKitModule, config: StoreConfig): Billing {
  const { productId, ...links } = config;

  async function finishTransactions(): Promise<void> {
    try {
      for (const { id, isVerified } of await storeKit.getUnfinishedTransactions()) {
        if (isVerified) await storeKit.finishTransaction(id);
      }
    } catch {
      // The transaction stays unfinished, so the next call retries it.
    }
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const transactions = await applyStoreTimeout(storeKit.getCurrentEntitlements().catch(throwBillingError));
    void finishTransactions();
    const transaction = transactions.find((candidate) => candidate.productId === productId);
    return transaction?.isVerified ? mapTransaction(transaction) : NO_ENTITLEMENT;
  }

  async function purchase(): Promise<StoreEntitlement> {
    const result = await storeKit.purchase(productId).catch(throwBillingError);
    if (result.kind === 'pending') return { status: 'pending', expiresAtMs: null, productId };
    if (result.kind !== 'success') {
      const failure = result.kind === 'userCancelled' ? 'cancelled' : 'unknown';
      throw new BillingError(failure, `The purchase result is ${result.kind}`);
    }

    void finishTransactions();
    const entitlement = mapTransaction(result.transaction);
    // StoreKit can return an earlier unfinished transaction instead of starting a purchase.
    if (entitlement.expiresAtMs !== null && entitlement.expiresAtMs <= Date.now())
      throw new BillingError('unknown', `The purchase returned expiresAtMs ${entitlement.expiresAtMs}`);
    return entitlement;
  }

  return {
    links: { ...links, managementUrl: MANAGEMENT_URL },
    getPlan: () => applyStoreTimeout(storeKit.getProduct(productId).then(mapProduct, throwBillingError)),
    getEntitlement,
    // The App Store applies the trial to any purchase by an eligible account.
    startTrial: purchase,
    subscribe: purchase,
    restore: () => storeKit.sync().then(getEntitlement, throwBillingError),
    addChangeListener: (listener) => storeKit.addListener('onTransactionUpdate', () => listener()),
  };
}
