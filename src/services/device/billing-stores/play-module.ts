/** Values of `BillingClient.BillingResponseCode`. */
export const RESPONSE_CODES = {
  serviceTimeout: -3,
  featureNotSupported: -2,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
  networkError: 12,
} as const;

/** Values of `BillingClient.OnPurchasesUpdatedSubResponseCode`. */
export const SUB_RESPONSE_CODES = { insufficientFunds: 1, userIneligible: 2 } as const;

/** Values of `Purchase.PurchaseState`. */
export const PURCHASE_STATES = { purchased: 1, pending: 2 } as const;

export interface PlayResult {
  responseCode: number;
  subResponseCode: number;
  debugMessage: string;
}

export interface PlayPricingPhase {
  formattedPrice: string;
  priceAmountMicros: number;
  /** ISO 8601, as in "P1M". */
  billingPeriod: string;
  billingCycleCount: number;
}

export interface PlayOffer {
  basePlanId: string;
  /** Null for the base plan itself. */
  offerId: string | null;
  offerToken: string;
  pricingPhases: PlayPricingPhase[];
}

export interface PlayPurchase {
  productIds: string[];
  purchaseToken: string;
  purchaseState: number;
  purchaseTimeMs: number;
  isAcknowledged: boolean;
  isSuspended: boolean;
}

export interface PlayPurchasesResult extends PlayResult {
  purchases: PlayPurchase[];
}

/** Implemented by PlayBillingModule.kt in modules/store-billing. */
export interface PlayModule {
  startConnection(): Promise<PlayResult>;
  /** Lists only the offers for which the account is eligible. */
  queryOffers(productId: string): Promise<PlayResult & { offers: PlayOffer[] }>;
  queryPurchases(): Promise<PlayPurchasesResult>;
  /** Opens the purchase sheet for an offer of the latest `queryOffers`. Its outcome is an event. */
  launchBillingFlow(productId: string, offerToken: string): Promise<PlayResult>;
  acknowledgePurchase(purchaseToken: string): Promise<PlayResult>;
  addListener(
    eventName: 'onPurchasesUpdated',
    listener: (result: PlayPurchasesResult) => void,
  ): { remove(): void };
}
