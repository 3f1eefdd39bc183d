export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** The subscription as the store sells it to this account. */
export interface Plan {
  /** Formatted by the store, in the account's currency. */
  price: string;
  period: BillingPeriod;
  /** Null if the account is not eligible for a free trial. */
  trialPeriod: BillingPeriod | null;
  /** False if the store applies an eligible trial to every purchase. */
  canSkipTrial: boolean;
}

/** `pending` awaits its first payment. `suspended` is paused, or on hold after a failed renewal. */
export const STORE_STATUSES = ['none', 'pending', 'trial', 'active', 'suspended', 'expired'] as const;

export interface StoreEntitlement {
  status: (typeof STORE_STATUSES)[number];
  /** The end of the trial or the paid period. Null if the store does not report it. */
  expiresAtMs: number | null;
  productId: string | null;
}

export const NO_ENTITLEMENT: StoreEntitlement = { status: 'none', expiresAtMs: null, productId: null };

export const BILLING_FAILURES = [
  'cancelled',
  'unreachable',
  'paymentDeclined',
  'notAllowed',
  'productUnavailable',
  'ineligible',
  'alreadyOwned',
  'unverified',
  'unknown',
] as const;
export type BillingFailure = (typeof BILLING_FAILURES)[number];

export class BillingError extends Error {
  constructor(
    readonly failure: BillingFailure,
    message: string,
  ) {
    super(message);
  }
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'unknown';
}

/** Both stores require these links beside a subscription. A build without the setting has null. */
export interface BillingLinks {
  managementUrl: string;
  termsUrl: string | null;
  privacyUrl: string | null;
}

/** The app store. A call that the store refuses or does not answer rejects with a `BillingError`. */
export interface Billing {
  links: BillingLinks;
  getPlan(): Promise<Plan>;
  /** Also confirms new purchases to the store. The stores report an ended subscription as `none`. */
  getEntitlement(): Promise<StoreEntitlement>;
  startTrial(): Promise<StoreEntitlement>;
  subscribe(): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  /** Fires when the store reports a change, as when a pending payment completes. */
  addChangeListener(listener: () => void): { remove(): void };
}
