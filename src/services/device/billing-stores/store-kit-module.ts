import type { BillingPeriod } from '../../billing';

export interface StoreKitProduct {
  displayPrice: string;
  period: BillingPeriod | null;
  introductoryOffer: { isFreeTrial: boolean; period: BillingPeriod | null; periodCount: number } | null;
  isEligibleForIntroOffer: boolean;
}

export interface StoreKitTransaction {
  id: string;
  productId: string;
  isVerified: boolean;
  isIntroductoryOffer: boolean;
  expiresAtMs: number | null;
}

export type StoreKitPurchaseResult =
  { kind: 'success'; transaction: StoreKitTransaction } | { kind: 'pending' | 'userCancelled' | 'unknown' };

/**
 * Implemented by StoreKitBillingModule.swift in modules/store-billing. A rejection's `code` is the case
 * name of the `StoreKitError` or `Product.PurchaseError`.
 */
export interface StoreKitModule {
  getProduct(productId: string): Promise<StoreKitProduct>;
  purchase(productId: string): Promise<StoreKitPurchaseResult>;
  /** Includes a subscription in its grace period, and excludes an expired or refunded one. */
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  getUnfinishedTransactions(): Promise<StoreKitTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Asks the driver to sign in, then reloads the account's transactions. */
  sync(): Promise<void>;
  addListener(eventName: 'onTransactionUpdate', listener: () => void): { remove(): void };
}
