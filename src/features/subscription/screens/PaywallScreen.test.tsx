import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BillingError } from '@/services/billing';
import { buildStoreEntitlement, SLOW_RESPONSE_DELAY_MS } from '@dev/fakes/fake-billing';
import { pressButton, renderApp, resumeApp, runAndSettle } from '@tests/support/render-app';
import { setPremiumStatus, startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { selectEntitlementStatus } from '../entitlement-slice';

let app: TestRuntime;

beforeEach(async () => {
  app = await startRuntime();
});

async function openPaywall() {
  await renderApp(app);
  await pressButton('Settings');
  await pressButton(/^Premium/);
}

function getStatus() {
  return selectEntitlementStatus(app.store.getState());
}

describe('the offer', () => {
  test('states the store’s price, trial and renewal', async () => {
    await openPaywall();

    expect(screen.getByText(/^Free for 7 days, then \$4\.99 per month\. Renews automatically/)).toBeVisible();
  });

  test('mentions no trial to an ineligible account', async () => {
    app.services.billing.trialOffer.set('none');

    await openPaywall();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(screen.queryByText(/trial|days free/)).toBeNull();
  });

  test('has no button to skip a trial that the store always applies', async () => {
    app.services.billing.trialOffer.set('mandatory');

    await openPaywall();

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('states Uber’s limit on Android', async () => {
    await openPaywall();

    expect(screen.getByText(/Uber may hide its offers/)).toBeVisible();
  });

  test('mentions no overlay on iOS', async () => {
    app = await startRuntime({ offerReader: null });

    await openPaywall();

    expect(screen.getByText('PDF mileage reports')).toBeVisible();
    expect(screen.queryByText(/overlay|Uber/i)).toBeNull();
  });

  test('has no purchase button until a slow store sends the price', async () => {
    app.services.billing.connection.set('slow');

    await openPaywall();

    expect(screen.getByText('Getting the price…')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
  });

  test('is replaced by an error if the store is unreachable', async () => {
    app.services.billing.connection.set('unreachable');

    await openPaywall();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t reach the store/);
  });

  test('loads on a retry after the store was unreachable', async () => {
    app.services.billing.connection.set('unreachable');
    await openPaywall();
    app.services.billing.connection.set('online');

    await pressButton('Try again');

    expect(screen.getByText('$4.99')).toBeVisible();
  });

  test('is replaced by the way to fix a suspended subscription', async () => {
    setPremiumStatus(app, 'suspended');

    await openPaywall();

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
  });
});

describe('a purchase', () => {
  test.each([
    ['Start free trial', /Free trial/],
    ['Subscribe without a trial', /Premium is active/],
  ])('with "%s" returns to the previous screen', async (buttonName, rowName) => {
    await openPaywall();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: rowName })).toBeVisible();
    expect(screen.queryByText('Worthmile Premium')).toBeNull();
  });

  test('that is refused shows the reason and keeps the status', async () => {
    setPremiumStatus(app, 'expired');
    app.services.billing.purchaseOutcome.set('paymentDeclined');
    await openPaywall();

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your payment was declined/);
    expect(getStatus()).toBe('expired');
  });

  test('that is cancelled shows no message', async () => {
    app.services.billing.purchaseOutcome.set('cancelled');
    await openPaywall();

    await pressButton('Start free trial');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  test('that is pending says what it waits for', async () => {
    app.services.billing.purchaseOutcome.set('pending');
    await openPaywall();

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for payment or approval/);
  });

  test('that is pending gives access when the store completes it', async () => {
    app.services.billing.purchaseOutcome.set('pending');
    await openPaywall();
    await pressButton('Start free trial');

    await runAndSettle(() => app.services.billing.entitlement.set(buildStoreEntitlement('active')));

    expect(screen.getByRole('button', { name: /Premium is active/ })).toBeVisible();
  });

  test('starts once on a double tap', async () => {
    const startTrial = jest.spyOn(app.services.billing, 'startTrial');
    await openPaywall();
    app.services.billing.connection.set('slow');

    await pressButton('Start free trial');
    await pressButton('Start free trial');
    await runAndSettle(() => jest.advanceTimersByTime(SLOW_RESPONSE_DELAY_MS));

    expect(startTrial).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test('gives access to a subscription that the store finds', async () => {
    jest.spyOn(app.services.billing, 'restore').mockResolvedValue(buildStoreEntitlement('active'));
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByText('Your subscription is restored')).toBeVisible();
    expect(getStatus()).toBe('active');
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/No active subscription/);
  });

  test('says that it did not finish if the store reports a cancellation', async () => {
    jest
      .spyOn(app.services.billing, 'restore')
      .mockRejectedValue(new BillingError('cancelled', 'No network'));
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/Restore didn’t finish/);
  });

  test('keeps the cached subscription if the store is unreachable', async () => {
    setPremiumStatus(app, 'active');
    app.services.billing.connection.set('unreachable');
    await openPaywall();

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t reach the store/);
    expect(getStatus()).toBe('active');
  });
});

describe('the status', () => {
  test.each([
    ['trial', 'Trial ends Jan 17, 2027'],
    ['active', 'Paid through Feb 10, 2027'],
    ['earlyAccess', 'Early access — premium free'],
  ] as const)('%s reads "%s"', async (status, expected) => {
    setPremiumStatus(app, status);

    await openPaywall();

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('omits a cached end date that has passed', async () => {
    setPremiumStatus(app, 'active');
    app.services.billing.connection.set('unreachable');
    jest.setSystemTime(new Date(2027, 2, 1));

    await openPaywall();

    expect(screen.getByText('Premium is active')).toBeVisible();
    expect(screen.queryByText(/Paid through/)).toBeNull();
  });

  test('links to the store’s subscription page', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    setPremiumStatus(app, 'active');
    await openPaywall();

    await pressButton('Manage subscription');

    expect(openUrl).toHaveBeenCalledWith('https://store.example/subscriptions');
  });

  test('becomes the offer on resume after early access has ended', async () => {
    setPremiumStatus(app, 'earlyAccess');
    await openPaywall();
    app.services.earlyAccessFlag.response.set('off');

    await resumeApp();

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeVisible();
  });
});
