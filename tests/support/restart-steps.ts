import { screen } from '@testing-library/react-native';
import { createRuntime } from '@/app/runtime';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import type { FakeServices } from '@dev/fakes/create-fake-services';
import { storeEarning } from './money-records';
import { launchApp } from './render-app';
import { startRuntime, type TestRuntime } from './start-runtime';

/** A phone on which the driver has finished onboarding and earned $80 today. */
export async function startRuntimeWithEarning() {
  const app = await startRuntime();
  app.store.dispatch(completeOnboarding());
  storeEarning(app.services.database, { amountCents: 8000 });
  return app;
}

/** Renders the app on a runtime that has not started, so that a start-up failure reaches the screen. */
export function launchProcess(services: FakeServices) {
  return launchApp({ services, runtime: createRuntime(services) } as TestRuntime);
}

export function expectProfitUnchanged() {
  expect(screen.getByLabelText('Profit: $80.00')).toBeVisible();
}
