import { buildStoreEntitlement, SLOW_RESPONSE_DELAY_MS } from '@dev/fakes/fake-billing';
import { setPremiumStatus, startRuntime, type TestRuntime } from '@tests/support/start-runtime';
import { selectEntitlementStatus, selectHasPremium } from './entitlement-slice';
import { cacheStoreEntitlement, refreshEntitlement } from './refresh-entitlement';

let app: TestRuntime;

beforeEach(async () => {
  app = await startRuntime();
});

function getStatus() {
  return selectEntitlementStatus(app.store.getState());
}

function runRefresh() {
  return app.runtime.runTask(refreshEntitlement());
}

test.each([
  ['none', false],
  ['pending', false],
  ['trial', true],
  ['active', true],
  ['suspended', false],
  ['expired', false],
  ['earlyAccess', true],
] as const)('access with status %s is %s', async (status, expected) => {
  setPremiumStatus(app, status);

  await runRefresh();

  expect(selectHasPremium(app.store.getState())).toBe(expected);
});

test('a subscription that the store no longer lists is expired', async () => {
  setPremiumStatus(app, 'active');
  app.services.billing.entitlement.set(buildStoreEntitlement('none'));

  await runRefresh();

  expect(getStatus()).toBe('expired');
});

test.each(['active', 'earlyAccess'] as const)('%s survives a restart with no network', async (status) => {
  setPremiumStatus(app, status);
  await runRefresh();
  app = await startRuntime({ stateStorage: app.services.stateStorage });
  app.services.billing.connection.set('unreachable');
  app.services.earlyAccessFlag.response.set('timeout');

  await runRefresh();

  expect(getStatus()).toBe(status);
});

test('early access is off if the flag request has never succeeded', async () => {
  app.services.earlyAccessFlag.response.set('timeout');

  await runRefresh();

  expect(getStatus()).toBe('none');
});

test.each(['slow', 'unreachable'] as const)(
  'a %s store does not hide a change of the flag',
  async (connection) => {
    app.services.billing.connection.set(connection);
    app.services.earlyAccessFlag.response.set('on');

    void runRefresh();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('earlyAccess');
  },
);

test('a flag timeout does not hide a change in the store', async () => {
  app.services.earlyAccessFlag.response.set('timeout');
  app.services.billing.entitlement.set(buildStoreEntitlement('active'));

  await runRefresh();

  expect(getStatus()).toBe('active');
});

test('the end of early access removes access', async () => {
  setPremiumStatus(app, 'earlyAccess');
  app.services.earlyAccessFlag.response.set('off');

  await runRefresh();

  expect(getStatus()).toBe('none');
});

test('the end of early access keeps a subscription while the store is unreachable', async () => {
  setPremiumStatus(app, 'active');
  app.services.earlyAccessFlag.response.set('on');
  await runRefresh();
  app.services.billing.connection.set('unreachable');
  app.services.earlyAccessFlag.response.set('off');

  await runRefresh();

  expect(getStatus()).toBe('active');
});

test('a subscriber sees the subscription during early access', async () => {
  setPremiumStatus(app, 'active');
  app.services.earlyAccessFlag.response.set('on');

  await runRefresh();

  expect(getStatus()).toBe('active');
});

test('a slow response from before a purchase does not undo it', async () => {
  const { billing } = app.services;
  billing.connection.set('slow');
  void runRefresh();
  await jest.advanceTimersByTimeAsync(0);
  billing.connection.set('online');
  app.store.dispatch(cacheStoreEntitlement(await billing.subscribe()));

  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_DELAY_MS);

  expect(getStatus()).toBe('active');
});
