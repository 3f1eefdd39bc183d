import { createAppStoreBilling } from './app-store-billing';
import type { StoreKitProduct, StoreKitPurchaseResult, StoreKitTransaction } from './store-kit-module';

const PERIOD_END_MS = Date.UTC(2027, 1, 10);
const PAST_PERIOD_END_MS = Date.UTC(2027, 0, 9);
const FREE_TRIAL = { isFreeTrial: true, period: { count: 1, unit: 'week' }, periodCount: 2 } as const;
const TRANSACTION: StoreKitTransaction = {
  id: '2000000001',
  productId: 'premium',
  isVerified: true,
  isIntroductoryOffer: false,
  expiresAtMs: PERIOD_END_MS,
};

interface StoreKitState {
  product?: Partial<StoreKitProduct>;
  /** Both current and unfinished. */
  transactions?: StoreKitTransaction[];
  purchaseResult?: StoreKitPurchaseResult;
}

function createBilling({
  product,
  transactions = [],
  purchaseResult = { kind: 'unknown' },
}: StoreKitState = {}) {
  const storeKit = {
    getProduct: jest.fn(async () => ({
      displayPrice: '$4.99',
      period: { count: 1, unit: 'month' } as const,
      introductoryOffer: FREE_TRIAL,
      isEligibleForIntroOffer: true,
      ...product,
    })),
    purchase: jest.fn(async () => purchaseResult),
    getCurrentEntitlements: jest.fn(async () => transactions),
    getUnfinishedTransactions: jest.fn(async () => transactions),
    finishTransaction: jest.fn(async () => {}),
    sync: jest.fn(async () => {}),
    addListener: jest.fn(),
  };
  const billing = createAppStoreBilling(storeKit, { productId: 'premium', termsUrl: null, privacyUrl: null });
  return { storeKit, billing };
}

function buildNativeError(code: string) {
  return Object.assign(new Error('The native call failed'), { code });
}

describe('getPlan', () => {
  test('takes the price and the trial from the store', async () => {
    expect(await createBilling().billing.getPlan()).toEqual({
      price: '$4.99',
      period: { count: 1, unit: 'month' },
      trialPeriod: { count: 2, unit: 'week' },
      canSkipTrial: false,
    });
  });

  test.each([
    ['an ineligible account', { isEligibleForIntroOffer: false }],
    ['a product with no offer', { introductoryOffer: null }],
    ['a paid introductory offer', { introductoryOffer: { ...FREE_TRIAL, isFreeTrial: false } }],
  ])('has no trial for %s', async (_description, product) => {
    expect((await createBilling({ product }).billing.getPlan()).trialPeriod).toBeNull();
  });

  test('rejects a product that is not a subscription', async () => {
    const { billing } = createBilling({ product: { period: null } });

    await expect(billing.getPlan()).rejects.toMatchObject({ failure: 'productUnavailable' });
  });

  test('rejects after 15 seconds without a response', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.getProduct.mockReturnValue(new Promise(() => {}));
    const rejection = billing.getPlan().catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await rejection).toMatchObject({ failure: 'unreachable' });
  });
});

describe('getEntitlement', () => {
  test.each([
    ['a paid period', {}, 'active'],
    ['an introductory offer', { isIntroductoryOffer: true }, 'trial'],
    ['a grace period', { expiresAtMs: PAST_PERIOD_END_MS }, 'active'],
    ['an unverified transaction', { isVerified: false }, 'none'],
    ['another product', { productId: 'other' }, 'none'],
  ])('maps %s', async (_description, overrides, expected) => {
    const { billing } = createBilling({ transactions: [{ ...TRANSACTION, ...overrides }] });

    expect((await billing.getEntitlement()).status).toBe(expected);
  });

  test('finishes only verified transactions', async () => {
    const transactions = [{ ...TRANSACTION, id: '1', isVerified: false }, TRANSACTION];
    const { storeKit, billing } = createBilling({ transactions });

    await billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(0);

    expect(storeKit.finishTransaction.mock.calls).toEqual([['2000000001']]);
  });

  test('does not withhold access when finishing fails', async () => {
    const { storeKit, billing } = createBilling({ transactions: [TRANSACTION] });
    storeKit.finishTransaction.mockRejectedValue(buildNativeError('unknown'));

    expect((await billing.getEntitlement()).status).toBe('active');
  });
});

describe('purchase', () => {
  const purchaseResult = { kind: 'success', transaction: TRANSACTION } as const;

  test('returns the entitlement of its transaction', async () => {
    expect(await createBilling({ purchaseResult }).billing.subscribe()).toEqual({
      status: 'active',
      expiresAtMs: PERIOD_END_MS,
      productId: 'premium',
    });
  });

  test('finishes its transaction', async () => {
    const { storeKit, billing } = createBilling({ purchaseResult, transactions: [TRANSACTION] });

    await billing.subscribe();
    await jest.advanceTimersByTimeAsync(0);

    expect(storeKit.finishTransaction.mock.calls).toEqual([['2000000001']]);
  });

  test('is pending while it awaits approval', async () => {
    const { billing } = createBilling({ purchaseResult: { kind: 'pending' } });

    expect((await billing.startTrial()).status).toBe('pending');
  });

  test.each<[string, StoreKitPurchaseResult, string]>([
    ['a cancellation', { kind: 'userCancelled' }, 'cancelled'],
    ['an unknown result', { kind: 'unknown' }, 'unknown'],
    [
      'an unverified transaction',
      { kind: 'success', transaction: { ...TRANSACTION, isVerified: false } },
      'unverified',
    ],
    [
      'an expired transaction',
      { kind: 'success', transaction: { ...TRANSACTION, expiresAtMs: PAST_PERIOD_END_MS } },
      'unknown',
    ],
  ])('rejects %s', async (_description, result, failure) => {
    await expect(createBilling({ purchaseResult: result }).billing.subscribe()).rejects.toMatchObject({
      failure,
    });
  });

  test.each([
    ['networkError', 'unreachable'],
    ['purchaseNotAllowed', 'notAllowed'],
    ['notAvailableInStorefront', 'productUnavailable'],
    ['productUnavailable', 'productUnavailable'],
    ['ineligibleForOffer', 'ineligible'],
    ['ERR_UNEXPECTED', 'unknown'],
  ])('maps error code %s to %s', async (code, failure) => {
    const { storeKit, billing } = createBilling();
    storeKit.purchase.mockRejectedValue(buildNativeError(code));

    await expect(billing.subscribe()).rejects.toMatchObject({ failure });
  });
});

describe('restore', () => {
  test('returns a subscription that synchronization finds', async () => {
    const transactions: StoreKitTransaction[] = [];
    const { storeKit, billing } = createBilling({ transactions });
    storeKit.sync.mockImplementation(async () => void transactions.push(TRANSACTION));

    expect((await billing.restore()).status).toBe('active');
  });

  test('returns none if there is nothing to restore', async () => {
    expect((await createBilling().billing.restore()).status).toBe('none');
  });

  test('is cancelled when the driver dismisses the sign-in', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.sync.mockRejectedValue(buildNativeError('userCancelled'));

    await expect(billing.restore()).rejects.toMatchObject({ failure: 'cancelled' });
  });
});
