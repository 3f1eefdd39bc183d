import { screen } from '@testing-library/react-native';
import { createFakeNotifications } from '@dev/fakes/fake-notifications';
import { storeEarning } from '@tests/support/money-records';
import { sendReading } from '@tests/support/offer-readings';
import {
  pressButton,
  renderApp,
  resumeApp,
  runAndSettle,
  selectRadio,
  typeText,
} from '@tests/support/render-app';
import { startReaderRuntime, startRuntime } from '@tests/support/start-runtime';

async function renderWithEarning(earnedAtMs: number) {
  const app = await startRuntime();
  storeEarning(app.services.database, { earnedAtMs, amountCents: 5000 });
  await renderApp(app);
}

test('switches from today to this week', async () => {
  await renderWithEarning(new Date(2027, 0, 4).getTime());
  expect(screen.getByLabelText('Earnings: $0.00')).toBeVisible();

  await selectRadio('This week');

  expect(screen.getByLabelText('Earnings: $50.00')).toBeVisible();
});

test('resets today’s totals when the date changes', async () => {
  await renderWithEarning(Date.now());
  expect(screen.getByLabelText('Profit: $50.00')).toBeVisible();

  jest.setSystemTime(new Date(2027, 0, 11, 6));
  await resumeApp();

  expect(screen.getByLabelText('Profit: $0.00')).toBeVisible();
});

test('shows the last five offers as a background task records them', async () => {
  const app = await renderApp(await startReaderRuntime());

  for (const dollars of [1, 2, 3, 4, 5, 6])
    await runAndSettle(() => sendReading(app, { payoutCents: dollars * 100 }));

  expect(screen.getAllByText(/· DoorDash$/).map((element) => element.props.children.slice(0, 2))).toEqual([
    '$6',
    '$5',
    '$4',
    '$3',
    '$2',
  ]);
});

test('hides every banner after the first', async () => {
  await renderApp();

  expect(screen.getByText('Set up offer reading')).toBeVisible();
  expect(screen.queryByText('Add a reading')).toBeNull();
});

test('shows the other banners on request', async () => {
  await renderApp();

  await pressButton('1 more notice');

  expect(screen.getByText('Add a reading')).toBeVisible();
});

test('the notifications banner can be dismissed', async () => {
  await renderApp(await startRuntime({ notifications: createFakeNotifications({ isGranted: false }) }));
  expect(screen.getByText('2 more notices')).toBeVisible();

  await pressButton('Dismiss');

  expect(screen.getByText('1 more notice')).toBeVisible();
});

test('a dismissed set-up banner stays hidden after a restart', async () => {
  const { services } = await renderApp();
  await pressButton('Dismiss');
  screen.unmount();

  await renderApp(await startRuntime(services));

  expect(screen.queryByText('Set up offer reading')).toBeNull();
});

test('saving a reading from the odometer banner removes the banner', async () => {
  await renderApp();
  await pressButton('1 more notice');
  await pressButton(/Add a reading/);

  await typeText(/^Odometer/, '45210');
  await pressButton(/^Save/);

  expect(screen.getByText('Set up offer reading')).toBeVisible();
  expect(screen.queryByText(/Add a reading|more notice/)).toBeNull();
});

test('opens the manual check from the header', async () => {
  await renderApp();

  await pressButton('Check an offer');

  expect(screen.getByLabelText('Payout')).toBeVisible();
});

test('opens every offer from the recent ones', async () => {
  const app = await startReaderRuntime();
  await sendReading(app);
  await renderApp(app);

  await pressButton('See all');

  expect(screen.getByText('1 offer · 1 met both targets')).toBeVisible();
});
