import dayjs from 'dayjs';
import {
  BILLING_FAILURES,
  BillingError,
  NO_ENTITLEMENT,
  type Billing,
  type BillingPeriod,
  type StoreEntitlement,
} from '@/services/billing';
import { createObservable, type Observable } from './observable';

export const STORE_CONNECTIONS = ['online', 'slow', 'unreachable'] as const;
export const PURCHASE_OUTCOMES = ['purchased', 'pending', ...BILLING_FAILURES] as const;
/** `mandatory` is the App Store, which has no purchase that skips an eligible trial. */
export const TRIAL_OFFERS = ['optional', 'mandatory', 'none'] as const;
export const SLOW_RESPONSE_DELAY_MS = 8000;

type StoreConnection = (typeof STORE_CONNECTIONS)[number];
type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];
type TrialOffer = (typeof TRIAL_OFFERS)[number];

const PERIOD: BillingPeriod = { count: 1, unit: 'month' };
const TRIAL_PERIOD: BillingPeriod = { count: 7, unit: 'day' };

export interface FakeBilling extends Billing {
  /** What the store account holds. Setting it notifies change listeners. */
  entitlement: Observable<StoreEntitlement>;
  connection: Observable<StoreConnection>;
  purchaseOutcome: Observable<PurchaseOutcome>;
  trialOffer: Observable<TrialOffer>;
}

/** An entitlement whose trial or paid period starts now. */
export function buildStoreEntitlement(status: StoreEntitlement['status']): StoreEntitlement {
  if (status === 'none') return NO_ENTITLEMENT;
  const period = status === 'trial' ? TRIAL_PERIOD : status === 'active' ? PERIOD : null;
  const expiresAtMs = period && dayjs().add(period.count, period.unit).valueOf();
  return { status, expiresAtMs, productId: 'premium' };
}

export function createFakeBilling(): FakeBilling {
  const entitlement = createObservable(NO_ENTITLEMENT);
  const connection = createObservable<StoreConnection>('online');
  const purchaseOutcome = createObservable<PurchaseOutcome>('purchased');
  const trialOffer = createObservable<TrialOffer>('optional');

  async function sendResponse<Value>(value: Value): Promise<Value> {
    if (connection.get() === 'unreachable')
      throw new BillingError('unreachable', 'connection is unreachable');
    if (connection.get() === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    return value;
  }

  async function purchase(status: 'trial' | 'active'): Promise<StoreEntitlement> {
    const outcome = await sendResponse(purchaseOutcome.get());
    if (outcome !== 'purchased' && outcome !== 'pending')
      throw new BillingError(outcome, `purchaseOutcome is ${outcome}`);
    entitlement.set(buildStoreEntitlement(outcome === 'pending' ? 'pending' : status));
    return entitlement.get();
  }

  return {
    entitlement,
    connection,
    purchaseOutcome,
    trialOffer,
    links: {
      managementUrl: 'https://store.example/subscriptions',
      termsUrl: 'https://worthmile.example/terms',
      privacyUrl: 'https://worthmile.example/privacy',
    },
    getPlan: () =>
      sendResponse({
        price: '$4.99',
        period: PERIOD,
        trialPeriod: trialOffer.get() === 'none' ? null : TRIAL_PERIOD,
        canSkipTrial: trialOffer.get() === 'optional',
      }),
    getEntitlement: () => sendResponse(entitlement.get()),
    restore: () => sendResponse(entitlement.get()),
    startTrial: () => purchase('trial'),
    subscribe: () => purchase('active'),
    addChangeListener: (listener) => ({ remove: entitlement.subscribe(listener) }),
  };
}
