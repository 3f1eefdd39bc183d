import { createRuntime } from '@/app/runtime';
import { grantReaderConsent } from '@/features/offers/offer-settings-slice';
import type { EntitlementStatus } from '@/features/subscription/entitlement-slice';
import { applyPremiumStatus } from '@dev/fakes/apply-premium-status';
import { createFakeServices, type FakeServices } from '@dev/fakes/create-fake-services';

/** Starts the app with no screen, as a background task does. Passing earlier `services` simulates a restart. */
export async function startRuntime(overrides: Partial<FakeServices> = {}) {
  const services = await createFakeServices(overrides);
  const runtime = createRuntime(services);
  return { services, runtime, store: await runtime.start() };
}

export type TestRuntime = Awaited<ReturnType<typeof startRuntime>>;

export function setPremiumStatus({ services, store }: TestRuntime, status: EntitlementStatus) {
  applyPremiumStatus(services, store.dispatch, status);
}

/** Starts the app for a premium driver who has set up offer reading. */
export async function startReaderRuntime(overrides: Partial<FakeServices> = {}) {
  const app = await startRuntime(overrides);
  app.store.dispatch(grantReaderConsent());
  app.services.offerReader?.status.set({ isEnabled: true, isConnected: true });
  setPremiumStatus(app, 'active');
  return app;
}
