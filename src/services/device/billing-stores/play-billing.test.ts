import { createPlayBilling } from './play-billing';
import type { PlayOffer, PlayPurchase, PlayPurchasesResult } from './play-module';

const OK = { responseCode: 0, subResponseCode: 0, debugMessage: '' };
const MONTHLY_PHASE = {
  formattedPrice: '$4.99',
  priceAmountMicros: 4_990_000,
  billingPeriod: 'P1M',
  billingCycleCount: 0,
};
const FREE_PHASE = {
  formattedPrice: 'Free',
  priceAmountMicros: 0,
  billingPeriod: 'P1W',
  billingCycleCount: 1,
};
const BASE_OFFER: PlayOffer = {
  basePlanId: 'monthly',
  offerId: null,
  offerToken: 'base-token',
  pricingPhases: [MONTHLY_PHASE],
};
const TRIAL_OFFER: PlayOffer = {
  ...BASE_OFFER,
  offerId: 'trial',
  offerToken: 'trial-token',
  pricingPhases: [FREE_PHASE, MONTHLY_PHASE],
};

function buildPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: ['premium'],
    purchaseToken: 'purchase-token',
    purchaseState: 1,
    purchaseTimeMs: Date.now(),
    isAcknowledged: false,
    isSuspended: false,
    ...overrides,
  };
}

interface PlayState {
  offers?: PlayOffer[];
  purchases?: PlayPurchase[];
  /** The event that closes the purchase sheet. */
  flowResult?: Partial<PlayPurchasesResult>;
}

function createBilling({ offers = [TRIAL_OFFER, BASE_OFFER], purchases = [], flowResult }: PlayState = {}) {
  const listeners = new Set<(result: PlayPurchasesResult) => void>();
  const emitUpdate = () => listeners.forEach((listener) => listener({ ...OK, purchases: [], ...flowResult }));
  const play = {
    startConnection: jest.fn(async () => OK),
    queryOffers: jest.fn(async () => ({ ...OK, offers })),
    queryPurchases: jest.fn(async () => ({ ...OK, purchases })),
    acknowledgePurchase: jest.fn(async () => OK),
    launchBillingFlow: jest.fn(async () => {
      setImmediate(emitUpdate);
      return OK;
    }),
    addListener(_eventName: string, listener: (result: PlayPurchasesResult) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const billing = createPlayBilling(play, { productId: 'premium', termsUrl: null, privacyUrl: null });
  return { play, billing, listeners, emitUpdate };
}

describe('getPlan', () => {
  test('takes the price and the trial from the store', async () => {
    expect(await createBilling().billing.getPlan()).toEqual({
      price: '$4.99',
      period: { count: 1, unit: 'month' },
      trialPeriod: { count: 1, unit: 'week' },
      canSkipTrial: true,
    });
  });

  test.each([
    ['P3D', 1, { count: 3, unit: 'day' }],
    ['P4W2D', 1, { count: 30, unit: 'day' }],
    ['P1M', 2, { count: 2, unit: 'month' }],
    ['P1Y', 1, { count: 1, unit: 'year' }],
  ])('reads a trial of %s with %d cycles', async (billingPeriod, billingCycleCount, expected) => {
    const pricingPhases = [{ ...FREE_PHASE, billingPeriod, billingCycleCount }, MONTHLY_PHASE];
    const { billing } = createBilling({ offers: [{ ...TRIAL_OFFER, pricingPhases }, BASE_OFFER] });

    expect((await billing.getPlan()).trialPeriod).toEqual(expected);
  });

  test.each([
    ['a discount', { pricingPhases: [{ ...FREE_PHASE, priceAmountMicros: 990_000 }, MONTHLY_PHASE] }],
    ['a trial of another base plan', { basePlanId: 'yearly' }],
    ['a trial with two paid phases', { pricingPhases: [FREE_PHASE, MONTHLY_PHASE, MONTHLY_PHASE] }],
  ])('does not present %s as the trial', async (_description, overrides) => {
    const { billing } = createBilling({ offers: [{ ...TRIAL_OFFER, ...overrides }, BASE_OFFER] });

    expect((await billing.getPlan()).trialPeriod).toBeNull();
  });

  test('rejects a product that the store does not list', async () => {
    const { billing } = createBilling({ offers: [] });

    await expect(billing.getPlan()).rejects.toMatchObject({ failure: 'productUnavailable' });
  });
});

describe('getEntitlement', () => {
  test.each([
    ['no purchase', [], 'none'],
    ['a paid purchase', [{}], 'active'],
    ['a pending purchase', [{ purchaseState: 2 }], 'pending'],
    ['a purchase in an unspecified state', [{ purchaseState: 0 }], 'none'],
    ['a suspended purchase', [{ isSuspended: true }], 'suspended'],
    ['a suspended and a paid purchase', [{ isSuspended: true }, {}], 'active'],
    ['another product', [{ productIds: ['other'] }], 'none'],
  ])('maps %s', async (_description, overrides, expected) => {
    const { billing } = createBilling({ purchases: overrides.map(buildPurchase) });

    expect((await billing.getEntitlement()).status).toBe(expected);
  });

  test('rejects a failed query instead of reporting no purchase', async () => {
    const { play, billing } = createBilling();
    play.queryPurchases.mockResolvedValue({ ...OK, responseCode: 12, purchases: [] });

    await expect(billing.getEntitlement()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  test.each(['startConnection', 'queryPurchases'] as const)(
    'rejects if %s takes 15 seconds',
    async (name) => {
      const { play, billing } = createBilling();
      play[name].mockReturnValue(new Promise<never>(() => {}));
      const rejection = billing.getEntitlement().catch((error: unknown) => error);

      await jest.advanceTimersByTimeAsync(15_000);

      expect(await rejection).toMatchObject({ failure: 'unreachable' });
    },
  );
});

describe('connection', () => {
  test('is shared by concurrent requests', async () => {
    const { play, billing } = createBilling();

    await Promise.all([billing.getPlan(), billing.getEntitlement()]);

    expect(play.startConnection).toHaveBeenCalledTimes(1);
  });

  test('is attempted again after a failure', async () => {
    const { play, billing } = createBilling({ purchases: [buildPurchase()] });
    play.startConnection.mockResolvedValueOnce({ ...OK, responseCode: 3 });
    await expect(billing.getEntitlement()).rejects.toMatchObject({ failure: 'notAllowed' });

    expect((await billing.getEntitlement()).status).toBe('active');
  });
});

describe('acknowledgement', () => {
  test('follows a purchase', async () => {
    const { play, billing } = createBilling({ flowResult: { purchases: [buildPurchase()] } });

    await billing.subscribe();

    expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
  });

  test.each([
    ['a pending purchase', { purchaseState: 2 }],
    ['an acknowledged purchase', { isAcknowledged: true }],
  ])('skips %s', async (_description, overrides) => {
    const { play, billing } = createBilling({ purchases: [buildPurchase(overrides)] });

    await billing.getEntitlement();

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not withhold access when it fails', async () => {
    const { play, billing } = createBilling({ purchases: [buildPurchase()] });
    play.acknowledgePurchase.mockRejectedValue(new Error('The React context is lost'));

    expect((await billing.getEntitlement()).status).toBe('active');
  });

  test('is repeated by the next query after a failure', async () => {
    const { play, billing } = createBilling({ purchases: [buildPurchase()] });
    play.acknowledgePurchase.mockResolvedValueOnce({ ...OK, responseCode: 12 });

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('purchase', () => {
  test.each([
    ['startTrial', 'trial-token'],
    ['subscribe', 'base-token'],
  ] as const)('%s buys the offer %s', async (action, offerToken) => {
    const { play, billing } = createBilling({ flowResult: { purchases: [buildPurchase()] } });

    await billing[action]();

    expect(play.launchBillingFlow).toHaveBeenCalledWith('premium', offerToken);
  });

  test('dates the end of a trial from the purchase', async () => {
    const { billing } = createBilling({ flowResult: { purchases: [buildPurchase()] } });

    expect(await billing.startTrial()).toEqual({
      status: 'trial',
      expiresAtMs: new Date(2027, 0, 17, 12).getTime(),
      productId: 'premium',
    });
  });

  test('does not sell the paid plan in place of an unavailable trial', async () => {
    const { play, billing } = createBilling({ offers: [BASE_OFFER] });

    await expect(billing.startTrial()).rejects.toMatchObject({ failure: 'ineligible' });
    expect(play.launchBillingFlow).not.toHaveBeenCalled();
  });

  test('starts no trial while the payment is pending', async () => {
    const { billing } = createBilling({ flowResult: { purchases: [buildPurchase({ purchaseState: 2 })] } });

    expect((await billing.startTrial()).status).toBe('pending');
  });

  test('returns the existing subscription if it is already owned', async () => {
    const { billing } = createBilling({ purchases: [buildPurchase()], flowResult: { responseCode: 7 } });

    expect((await billing.startTrial()).status).toBe('active');
  });

  test.each([
    [1, 0, 'cancelled'],
    [-1, 0, 'unreachable'],
    [2, 0, 'unreachable'],
    [3, 0, 'notAllowed'],
    [3, 1, 'paymentDeclined'],
    [6, 2, 'ineligible'],
    [4, 0, 'productUnavailable'],
    [7, 0, 'alreadyOwned'],
    [6, 0, 'unknown'],
  ])('maps responseCode %d with subResponseCode %d to %s', async (responseCode, subResponseCode, failure) => {
    const { billing } = createBilling({ flowResult: { responseCode, subResponseCode } });

    await expect(billing.subscribe()).rejects.toMatchObject({ failure });
  });

  test('rejects and removes its listener if the sheet does not open', async () => {
    const { play, billing, listeners } = createBilling();
    play.launchBillingFlow.mockResolvedValue({ ...OK, responseCode: 2 });

    await expect(billing.subscribe()).rejects.toMatchObject({ failure: 'unreachable' });
    expect(listeners.size).toBe(0);
  });
});

test('notifies change listeners of a purchase made outside the app', () => {
  const { billing, emitUpdate } = createBilling();
  const listener = jest.fn();
  billing.addChangeListener(listener);

  emitUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
