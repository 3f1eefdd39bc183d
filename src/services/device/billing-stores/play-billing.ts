import dayjs from 'dayjs';
import { BillingError, type Billing, type StoreEntitlement } from '../../billing';
import { isPaid, mapPurchases, requireSuccess, selectPlan, type PlayPlan } from './play-mapping';
import {
  RESPONSE_CODES,
  type PlayModule,
  type PlayPurchase,
  type PlayPurchasesResult,
  type PlayResult,
} from './play-module';
import type { StoreConfig } from './store-config';
import { applyStoreTimeout } from './store-timeout';

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

export function createPlayBilling(play: PlayModule, { productId, ...links }: StoreConfig): Billing {
  let connection: Promise<unknown> | null = null;

  /** Connects once, or again after a failed attempt. The client restores a lost connection itself. */
  async function runRequest<Result extends PlayResult>(request: () => Promise<Result>): Promise<Result> {
    connection ??= applyStoreTimeout(play.startConnection())
      .then(requireSuccess)
      .catch((error: unknown) => {
        connection = null;
        throw error;
      });
    await connection;
    return requireSuccess(await applyStoreTimeout(request()));
  }

  async function queryPlan(): Promise<PlayPlan> {
    return selectPlan((await runRequest(() => play.queryOffers(productId))).offers);
  }

  function processPurchases(allPurchases: PlayPurchase[]): StoreEntitlement {
    const purchases = allPurchases.filter((purchase) => purchase.productIds.includes(productId));
    // Play refunds a purchase that is unacknowledged after three days. Access does not wait for this
    // call, and the next query repeats it if it fails.
    void Promise.allSettled(
      purchases
        .filter((purchase) => isPaid(purchase) && !purchase.isAcknowledged)
        .map((purchase) => play.acknowledgePurchase(purchase.purchaseToken)),
    );
    return mapPurchases(purchases, productId);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    return processPurchases((await runRequest(() => play.queryPurchases())).purchases);
  }

  /** Resolves when the purchase sheet closes, or at once if it does not open. */
  async function runBillingFlow(offerToken: string): Promise<PlayPurchasesResult> {
    let subscription: { remove(): void } | undefined;
    const update = new Promise<PlayPurchasesResult>((resolve) => {
      subscription = play.addListener('onPurchasesUpdated', resolve);
    });
    try {
      const launchResult = await play.launchBillingFlow(productId, offerToken);
      return launchResult.responseCode === RESPONSE_CODES.ok
        ? await update
        : { ...launchResult, purchases: [] };
    } finally {
      subscription?.remove();
    }
  }

  async function processFlowResult(result: PlayPurchasesResult): Promise<StoreEntitlement> {
    if (result.responseCode === RESPONSE_CODES.itemAlreadyOwned) {
      const entitlement = await getEntitlement();
      if (entitlement.status !== 'none') return entitlement;
    }
    return processPurchases(requireSuccess(result).purchases);
  }

  return {
    links: { ...links, managementUrl: MANAGEMENT_URL },
    getPlan: async () => (await queryPlan()).plan,
    getEntitlement,
    restore: getEntitlement,
    subscribe: async () => processFlowResult(await runBillingFlow((await queryPlan()).baseOfferToken)),
    async startTrial() {
      const { plan, trialOfferToken } = await queryPlan();
      if (!plan.trialPeriod || !trialOfferToken)
        throw new BillingError('ineligible', `productId ${productId} has no eligible trial offer`);

      const result = await runBillingFlow(trialOfferToken);
      const entitlement = await processFlowResult(result);
      const [purchase] = result.purchases;
      if (entitlement.status !== 'active' || !purchase) return entitlement;
      const trialEnd = dayjs(purchase.purchaseTimeMs).add(plan.trialPeriod.count, plan.trialPeriod.unit);
      return { ...entitlement, status: 'trial', expiresAtMs: trialEnd.valueOf() };
    },
    addChangeListener: (listener) => play.addListener('onPurchasesUpdated', () => listener()),
  };
}
